import type { KeyValueStore } from '../../src/services/services';

export class FakeKeyValueStore implements KeyValueStore {
  readonly values: Map<string, string>;
  isWriteFailing = false;
  isReadFailing = false;

  constructor(values: Record<string, string> = {}) {
    this.values = new Map(Object.entries(values));
  }

  async getItem(key: string): Promise<string | null> {
    if (this.isReadFailing) throw new Error(`cannot read key "${key}"`);
    return this.values.get(key) ?? null;
  }

  async setItem(key: string, value: string): Promise<void> {
    if (this.isWriteFailing) throw new Error(`cannot write key "${key}"`);
    this.values.set(key, value);
  }
}
