import { setTimeout as sleep } from 'node:timers/promises';

import type { KeyValueStore } from '../../src/types/services';

/** Kills the storage at the first write or removal whose keys match. */
export interface KillRule {
  matches(keys: readonly string[]): boolean;
  /** Whether that change still reaches the disk. */
  isApplied: boolean;
}

/** One launch's access to the phone's storage. */
export class FaultyStorage implements KeyValueStore {
  delayMs = 0;
  isFull = false;
  failedWriteCount = 0;
  killRule: KillRule | null = null;
  /** While true, no call settles and nothing more reaches the disk. */
  isKilled = false;
  private pendingCount = 0;

  constructor(private readonly store: KeyValueStore) {}

  get isIdle(): boolean {
    return this.pendingCount === 0;
  }

  getItem: KeyValueStore['getItem'] = (key) => this.run(() => this.store.getItem(key));
  multiGet: KeyValueStore['multiGet'] = (keys) => this.run(() => this.store.multiGet(keys));
  getAllKeys: KeyValueStore['getAllKeys'] = () => this.run(() => this.store.getAllKeys());
  multiRemove: KeyValueStore['multiRemove'] = (keys) =>
    this.runChange(keys, () => this.store.multiRemove(keys));
  setItem: KeyValueStore['setItem'] = (key, value) => this.multiSet([[key, value]]);
  multiSet: KeyValueStore['multiSet'] = (entries) =>
    this.runChange(
      entries.map(([key]) => key),
      async () => {
        if (!this.isFull) return this.store.multiSet(entries);
        this.failedWriteCount += 1;
        throw new Error('database or disk is full');
      },
    );

  private runChange(keys: readonly string[], applyChange: () => Promise<void>): Promise<void> {
    return this.run(async () => {
      const rule = this.killRule?.matches(keys) ? this.killRule : null;
      if (!rule || rule.isApplied) await applyChange();
      if (rule) this.isKilled = true;
    });
  }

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
