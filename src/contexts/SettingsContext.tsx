import { createContext, use, useEffect, useMemo, useState, type PropsWithChildren } from 'react';

import { loadSettings, saveSettings } from '../services/preferences';
import type { Settings } from '../types/userData';
import { requireValue } from '../utils/requireValue';
import { TaskQueue } from '../utils/TaskQueue';
import { useServices } from './ServicesContext';

interface SettingsValue {
  settings: Settings;
  /** Rejects, and keeps the current settings, when the write fails. */
  updateSettings(change: Partial<Settings>): Promise<void>;
}

const SettingsContext = createContext<SettingsValue | undefined>(undefined);

/** Renders nothing until the settings are read, so that the first frame has the saved theme. */
export function SettingsProvider({ children }: PropsWithChildren) {
  const { keyValueStore } = useServices();
  const [settings, setSettings] = useState<Settings>();
  const [queue] = useState(() => new TaskQueue());

  useEffect(() => {
    void loadSettings(keyValueStore).then(setSettings);
  }, [keyValueStore]);

  const value = useMemo(() => {
    // Each change applies to the stored settings, which may be ahead of the rendered ones.
    const updateSettings = (change: Partial<Settings>) =>
      queue.addTask(async () => {
        const nextSettings = { ...(await loadSettings(keyValueStore)), ...change };
        await saveSettings(keyValueStore, nextSettings);
        setSettings(nextSettings);
      });
    return settings && { settings, updateSettings };
  }, [keyValueStore, queue, settings]);

  return value ? <SettingsContext value={value}>{children}</SettingsContext> : null;
}

export function useSettings(): SettingsValue {
  return requireValue(use(SettingsContext), 'SettingsContext');
}
