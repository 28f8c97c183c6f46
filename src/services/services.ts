import type { Database } from './database/database';

export interface KeyValueStore {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
}

export type LinkResult = 'opened' | 'offline' | 'refused';

export interface LinkOpener {
  openUrl(url: string): Promise<LinkResult>;
}

export interface Clipboard {
  /** Rejects when the text was not copied. */
  copyText(text: string): Promise<void>;
}

export interface Haptics {
  playFeedback(kind: 'selection' | 'success' | 'error'): void;
}

export interface Clock {
  getNow(): Date;
}

export interface RandomSource {
  /** A number in [0, 1). */
  getNumber(): number;
  createId(): string;
}

export interface SystemUi {
  /** Makes native dialogs and the keyboard follow the theme setting. */
  setColorScheme(theme: 'system' | 'light' | 'dark'): void;
  setBackgroundColor(color: string): void;
  hideSplashScreen(): void;
}

/** Everything that the app takes from the device. The entry point passes it to AppRoot. */
export interface Services {
  openDatabase(): Promise<Database>;
  keyValueStore: KeyValueStore;
  linkOpener: LinkOpener;
  clipboard: Clipboard;
  haptics: Haptics;
  clock: Clock;
  random: RandomSource;
  systemUi: SystemUi;
}
