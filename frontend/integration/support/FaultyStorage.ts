import { setTimeout as sleep } from 'node:timers/promises';

import { WRITE_RETRY_DELAY_MS } from '../../src/config/live';
import type { KeyValueStore } from '../../src/types/services';

/** One launch's access to the phone's storage. */
export class FaultyStorage implements KeyValueStore {
  delayMs = 0;
  isFull = false;
  failedWriteCount = 0;
  private isKilled = false;
  private pendingCount = 0;
  private lastFailureTime = -Infinity;

  constructor(private readonly store: KeyValueStore) {}

  /** True if the app has neither a write in progress nor one to retry. */
  get isSettled(): boolean {
    const hasRetried = performance.now() - this.lastFailureTime > 2 * WRITE_RETRY_DELAY_MS;
    return this.pendingCount === 0 && hasRetried;
  }

  /** No call settles from now on. A write in progress may or may not have been applied. */
  kill(): void {
    this.isKilled = true;
  }

  getItem: KeyValueStore['getItem'] = (key) => this.run(() => this.store.getItem(key));
  multiGet: KeyValueStore['multiGet'] = (keys) => this.run(() => this.store.multiGet(keys));
  getAllKeys: KeyValueStore['getAllKeys'] = () => this.run(() => this.store.getAllKeys());
  multiRemove: KeyValueStore['multiRemove'] = (keys) =>
    this.run(() => this.store.multiRemove(keys));
  setItem: KeyValueStore['setItem'] = (key, value) => this.multiSet([[key, value]]);
  multiSet: KeyValueStore['multiSet'] = (entries) =>
    this.run(async () => {
      if (!this.isFull) return this.store.multiSet(entries);
      this.failedWriteCount += 1;
      this.lastFailureTime = performance.now();
      throw new Error('database or disk is full');
    });

  private async run<Result>(operation: () => Promise<Result>): Promise<Result> {
    this.pendingCount += 1;
    try {
      await this.waitHalfOfDelay();
      return await operation();
    } finally {
      await this.waitHalfOfDelay();
      this.pendingCount -= 1;
    }
  }

  private async waitHalfOfDelay(): Promise<void> {
    if (this.delayMs > 0) await sleep(this.delayMs / 2);
    if (this.isKilled) await new Promise(() => undefined);
  }
}
