import type { KeyValueStorage } from '@basswood/sync/storage';

/** AsyncStorage in memory, with the total and row limits that browsers and Android impose. */
export class MemoryStorage implements KeyValueStorage {
  readonly items = new Map<string, string>();
  capacity = 5 * 1024 * 1024;
  private readonly maxRowLength = 2 * 1024 * 1024;
  private usedLength = 0;

  async getItem(key: string) {
    return this.items.get(key) ?? null;
  }

  async setItem(key: string, value: string) {
    const usedLength = this.usedLength + value.length - (this.items.get(key)?.length ?? 0);
    if (usedLength > this.capacity || value.length > this.maxRowLength) throw new Error('QuotaExceededError');
    this.usedLength = usedLength;
    this.items.set(key, value);
  }

  async multiRemove(keys: readonly string[]) {
    for (const key of keys) {
      this.usedLength -= this.items.get(key)?.length ?? 0;
      this.items.delete(key);
    }
  }

  async getAllKeys() {
    return [...this.items.keys()];
  }
}
