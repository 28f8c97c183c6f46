import { act } from '@testing-library/react-native';
import { BackHandler } from 'react-native';

import { flushUpdates } from './actions';

/** Call it before the app renders. Returns the function that presses the Android back button. */
export function mockBackButton(): () => Promise<void> {
  const listeners = new Set<() => boolean | null | undefined>();
  jest.spyOn(BackHandler, 'addEventListener').mockImplementation((_eventName, listener) => {
    listeners.add(listener as () => boolean);
    return { remove: () => listeners.delete(listener as () => boolean) };
  });

  return async () => {
    // As on Android, the newest listener goes first and the first one that returns true consumes the press.
    await act(async () => [...listeners].reverse().some((listener) => listener()));
    await flushUpdates();
  };
}
