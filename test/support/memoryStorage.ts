import type { KeyValueStorage } from '../../src/utils/platform/services';

type Method = keyof KeyValueStorage;

/** An in-memory storage that records its calls and can fail on demand. */
export class MemoryStorage implements KeyValueStorage {
  entries: Map<string, string>;
  calls: { method: Method; keys: string[] }[] = [];
  shouldFail: (method: Method, keys: string[]) => boolean = () => false;

  constructor(entries: Record<string, string> = {}) {
    this.entries = new Map(Object.entries(entries));
  }

  async getItem(key: string) {
    await this.recordCall('getItem', [key]);
    return this.entries.get(key) ?? null;
  }

  async getAllKeys() {
    await this.recordCall('getAllKeys', []);
    return [...this.entries.keys()];
  }

  async setItem(key: string, value: string) {
    await this.recordCall('setItem', [key]);
    this.entries.set(key, value);
  }

  async setMany(entries: Record<string, string>) {
    await this.recordCall('setMany', Object.keys(entries));
    for (const [key, value] of Object.entries(entries)) {
      this.entries.set(key, value);
    }
  }

  async removeItem(key: string) {
    await this.recordCall('removeItem', [key]);
    this.entries.delete(key);
  }

  private async recordCall(method: Method, keys: string[]) {
    this.calls.push({ method, keys });
    if (this.shouldFail(method, keys)) {
      throw new Error(`Injected failure in ${method}(${keys.join(', ')})`);
    }
  }
}
