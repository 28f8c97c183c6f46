import AsyncStorage from '@react-native-async-storage/async-storage';
import { setStringAsync } from 'expo-clipboard';
import { randomUUID } from 'expo-crypto';
import { NotificationFeedbackType, notificationAsync, selectionAsync } from 'expo-haptics';
import { hide, preventAutoHideAsync } from 'expo-splash-screen';
import { openDatabaseAsync, type SQLiteDatabase } from 'expo-sqlite';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { Appearance } from 'react-native';

import { deviceLinkOpener } from './deviceLinkOpener';
import type { Haptics, Services } from './services';

const DATABASE_NAME = 'postovoy.db';

const haptics: Haptics = {
  playFeedback(kind) {
    const type = kind === 'success' ? NotificationFeedbackType.Success : NotificationFeedbackType.Error;
    const feedback = kind === 'selection' ? selectionAsync() : notificationAsync(type);
    // A device without a vibration motor rejects the call, and the action itself is unaffected.
    feedback.catch(() => undefined);
  },
};

async function copyText(text: string): Promise<void> {
  const isCopied = await setStringAsync(text);
  if (!isCopied) throw new Error('setStringAsync returned false');
}

/** Creates the device's services and keeps the splash screen up until `hideSplashScreen`. */
export function createDeviceServices(): Services {
  void preventAutoHideAsync();
  // Android remounts the app when it recreates the activity. A second handle would share the native connection,
  // which expo-sqlite closes as soon as the first handle is garbage-collected.
  let database: Promise<SQLiteDatabase> | undefined;
  return {
    openDatabase: () => (database ??= openDatabaseAsync(DATABASE_NAME)),
    keyValueStore: AsyncStorage,
    linkOpener: deviceLinkOpener,
    clipboard: { copyText },
    haptics,
    clock: { getNow: () => new Date() },
    random: { getNumber: Math.random, createId: randomUUID },
    systemUi: {
      setColorScheme: (theme) => Appearance.setColorScheme(theme === 'system' ? 'unspecified' : theme),
      setBackgroundColor: (color) => void setBackgroundColorAsync(color),
      hideSplashScreen: hide,
    },
  };
}
