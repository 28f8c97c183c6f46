import { useCallback, useState } from 'react';

import { useStorage } from '../contexts/StorageContext';
import type { UserData } from '../services/database/openUserData';
import type { Loadable } from '../types/userData';
import { useAppNavigation } from './useAppNavigation';

/** The props of `LoadState` other than its status. */
export function useLoadStateProps(onRetry: () => void) {
  const { unavailableMessage } = useStorage();
  const navigation = useAppNavigation();
  return { unavailableMessage, onRetry, onOpenHome: () => navigation.popTo('Tabs', { screen: 'Home' }) };
}

/** Holds what the memoized `readValue` returns. The caller runs `load` in an effect, once or on every focus. */
export function useStoredValue<Value>(readValue: (userData: UserData) => Promise<Value>) {
  const { userData } = useStorage();
  const [stored, setStored] = useState<Loadable<Value>>({ status: 'loading' });

  const load = useCallback(() => {
    userData.then(readValue).then(
      (value) => setStored({ status: 'ready', value }),
      () => setStored({ status: 'failed' }),
    );
  }, [readValue, userData]);

  return { stored, load, loadStateProps: useLoadStateProps(load) };
}
