import { createContext, use, useEffect, useMemo, useState, type PropsWithChildren } from 'react';

import { loadSettings, saveSettings } from '../services/preferences';
import type { Settings } from '../types/userData';
import { requireValue } from '../utils/requireValue';
import { useServices } from './ServicesContext';

interface SettingsValue {
  settings: Settings;
  /** Rejects, and keeps the current settings, when the write fails. */
  replaceSettings(settings: Settings): Promise<void>;
}

const SettingsContext = createContext<SettingsValue | undefined>(undefined);

/** Renders nothing until the settings are read, so that the first frame has the saved theme. */
export function SettingsProvider({ children }: PropsWithChildren) {
  const { keyValueStore } = useServices();
  const [settings, setSettings] = useState<Settings>();

  useEffect(() => {
    void loadSettings(keyValueStore).then(setSettings);
  }, [keyValueStore]);

  const value = useMemo(() => {
    async function replaceSettings(nextSettings: Settings) {
      await saveSettings(keyValueStore, nextSettings);
      setSettings(nextSettings);
    }
    return settings && { settings, replaceSettings };
  }, [keyValueStore, settings]);

  return value ? <SettingsContext value={value}>{children}</SettingsContext> : null;
}

export function useSettings(): SettingsValue {
  return requireValue(use(SettingsContext), 'SettingsContext');
}
