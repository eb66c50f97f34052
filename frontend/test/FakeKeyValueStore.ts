import type { KeyValueStore } from '../src/types/services';

export class FakeKeyValueStore implements KeyValueStore {
  readonly values = new Map<string, string>();
  /** Every key that was read, in order. */
  readonly readKeys: string[] = [];
  /** While true, writes reject as they do on a full disk. */
  isFull = false;
  /** While true, reads reject. */
  isUnreadable = false;
  readDelayMs = 0;

  async getItem(key: string): Promise<string | null> {
    const [entry] = await this.multiGet([key]);
    return entry?.[1] ?? null;
  }

  setItem(key: string, value: string): Promise<void> {
    return this.multiSet([[key, value]]);
  }

  async multiGet(keys: readonly string[]): Promise<[string, string | null][]> {
    if (this.readDelayMs > 0) await new Promise((resolve) => setTimeout(resolve, this.readDelayMs));
    if (this.isUnreadable) throw new Error('disk I/O error');
    this.readKeys.push(...keys);
    return keys.map((key) => [key, this.values.get(key) ?? null]);
  }

  async multiSet(entries: [string, string][]): Promise<void> {
    if (this.isFull) throw new Error('database or disk is full');
    entries.forEach(([key, value]) => this.values.set(key, value));
  }

  async multiRemove(keys: readonly string[]): Promise<void> {
    keys.forEach((key) => this.values.delete(key));
  }

  async getAllKeys(): Promise<string[]> {
    if (this.isUnreadable) throw new Error('disk I/O error');
    return [...this.values.keys()];
  }
}
