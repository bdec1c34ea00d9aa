import type {KeyValueStorage} from '../../src/platform/types';

const ANDROID_READ_LIMIT_BYTES = 2 * 1024 * 1024;

/** Behaves as storage on Android does: values are UTF-8, and one above 2 MB cannot be read. */
export class InMemoryStorage implements KeyValueStorage {
  readonly values = new Map<string, string>();
  failsReads = false;
  failsWrites = false;

  async getMany(keys: string[]) {
    const isTooLarge = (key: string) =>
      Buffer.byteLength(this.values.get(key) ?? '') > ANDROID_READ_LIMIT_BYTES;
    if (this.failsReads || keys.some(isTooLarge)) {
      throw new Error('Storage read failed');
    }
    return Object.fromEntries(keys.map(key => [key, this.values.get(key) ?? null]));
  }

  async setMany(entries: Record<string, string>) {
    if (this.failsWrites) {
      throw new Error('Storage write failed');
    }
    Object.entries(entries).forEach(([key, value]) =>
      this.values.set(key, Buffer.from(value).toString()),
    );
  }

  async removeMany(keys: string[]) {
    keys.forEach(key => this.values.delete(key));
  }

  async getAllKeys() {
    return [...this.values.keys()];
  }

  async clear() {
    this.values.clear();
  }
}
