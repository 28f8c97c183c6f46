import { createContext, use, useMemo, type PropsWithChildren } from 'react';

import { loadRecentIds, saveRecentIds } from '../services/preferences';
import { requireValue } from '../utils/requireValue';
import { TaskQueue } from '../utils/TaskQueue';
import { useServices } from './ServicesContext';

const MAX_RECENT_COUNT = 12;

interface Recents {
  /** Newest first. */
  listRecentIds(): Promise<string[]>;
  addRecentId(id: string): Promise<void>;
  clearRecentIds(): Promise<void>;
}

const RecentsContext = createContext<Recents | undefined>(undefined);

export function RecentsProvider({ children }: PropsWithChildren) {
  const { keyValueStore } = useServices();

  const recents = useMemo((): Recents => {
    const queue = new TaskQueue();
    return {
      listRecentIds: () => queue.addTask(() => loadRecentIds(keyValueStore)),
      clearRecentIds: () => queue.addTask(() => saveRecentIds(keyValueStore, [])),
      addRecentId: (id) =>
        queue.addTask(async () => {
          const otherIds = (await loadRecentIds(keyValueStore)).filter((recentId) => recentId !== id);
          await saveRecentIds(keyValueStore, [id, ...otherIds].slice(0, MAX_RECENT_COUNT));
        }),
    };
  }, [keyValueStore]);

  return <RecentsContext value={recents}>{children}</RecentsContext>;
}

export function useRecents(): Recents {
  return requireValue(use(RecentsContext), 'RecentsContext');
}
