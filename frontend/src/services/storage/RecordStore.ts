import type { z } from 'zod';

import type { KeyValueStore } from '../../types/services';
import { AppError } from '../api/errors';
import { getUnreadableCopyKey, REMOVAL_PREFIX } from './keys';
import { type DecodedRecord, decodeRecord, encodeRecord } from './recordFormat';
import { prefixListSchema } from './schemas';

export type StorageProblem = 'saveFailed' | 'recordUnreadable' | 'newerFormat';

export type ReadResult<Data> = DecodedRecord<Data> | { kind: 'readFailed' };

/**
 * Versioned, validated records over a key-value store. Operations run one at a time, in call
 * order. Each failure is passed to `reportProblem`; a method that rejects does so with
 * `storage_failed`.
 */
export class RecordStore {
  private lastOperation: Promise<unknown> = Promise.resolve();
  /** Keys under these prefixes are neither listed nor written. */
  private readonly removedPrefixes: string[] = [];

  constructor(
    private readonly store: KeyValueStore,
    private readonly reportProblem: (problem: StorageProblem) => void,
  ) {}

  listKeys(prefix: string): Promise<string[]> {
    return this.enqueue('recordUnreadable', async () =>
      (await this.findKeys([prefix])).filter((key) => !this.isRemoved(key)),
    );
  }

  /** Resolves to one result per key, so that an unreadable record affects no other. */
  async readMany<Data>(keys: string[], schema: z.ZodType<Data>): Promise<ReadResult<Data>[]> {
    const values = await this.enqueue('recordUnreadable', () => this.readValues(keys));
    return keys.map((key) => {
      const value = values.get(key);
      if (value !== undefined) return this.decodeAndReport(value, schema);
      this.reportProblem('recordUnreadable');
      return { kind: 'readFailed' };
    });
  }

  /** Resolves to null if the record is missing or unreadable. */
  async read<Data>(key: string, schema: z.ZodType<Data>): Promise<Data | null> {
    const [result] = await this.readMany([key], schema);
    return result?.kind === 'valid' ? result.data : null;
  }

  /**
   * Atomically replaces a record with the result of `updateData`, which receives null for a
   * missing or corrupt record and returns null to write nothing. A corrupt value is first copied
   * to another key; a record in a newer format, or one that cannot be read, is never replaced.
   * Resolves to the data written, or null.
   */
  update<Data>(
    key: string,
    schema: z.ZodType<Data>,
    updateData: (current: Data | null) => Data | null,
  ): Promise<Data | null> {
    return this.enqueue('saveFailed', async () => {
      if (this.isRemoved(key)) return null;
      const value = await this.store.getItem(key);
      const record = this.decodeAndReport(value, schema);
      if (record.kind === 'newerFormat') {
        throw new AppError('storage_failed', `Record ${key} has a newer format version`);
      }
      const data = updateData(record.kind === 'valid' ? record.data : null);
      if (data === null) return null;
      if (record.kind === 'corrupt' && value !== null) {
        await this.store.setItem(getUnreadableCopyKey(key, Date.now()), value);
      }
      await this.store.setItem(key, encodeRecord(data));
      return data;
    });
  }

  async write<Data>(key: string, schema: z.ZodType<Data>, data: Data): Promise<void> {
    await this.update(key, schema, () => data);
  }

  remove(key: string): Promise<void> {
    return this.enqueue('saveFailed', () => this.store.multiRemove([key]));
  }

  /**
   * Removes every key under `prefix` and `otherPrefixes`, and ignores later writes under `prefix`.
   * A marker is written first, so that `finishRemovals` can complete an interrupted removal.
   */
  removeTree(prefix: string, otherPrefixes: string[] = []): Promise<void> {
    const prefixes = [prefix, ...otherPrefixes];
    const markerKey = REMOVAL_PREFIX + prefix;
    return this.enqueue('saveFailed', async () => {
      // Deleting is how the user frees a full disk, so it must work without the marker.
      const hasMarker = await this.store.setItem(markerKey, encodeRecord(prefixes)).then(
        () => true,
        () => false,
      );
      try {
        await this.removeMarkedKeys(markerKey, prefixes);
      } catch (error) {
        if (!hasMarker) throw error;
        this.reportProblem('saveFailed');
      }
      this.removedPrefixes.push(prefix);
    });
  }

  finishRemovals(): Promise<void> {
    return this.enqueue('saveFailed', async () => {
      for (const markerKey of await this.findKeys([REMOVAL_PREFIX])) {
        this.removedPrefixes.push(markerKey.slice(REMOVAL_PREFIX.length));
        const marker = decodeRecord(await this.store.getItem(markerKey), prefixListSchema);
        if (marker.kind === 'valid') await this.removeMarkedKeys(markerKey, marker.data);
      }
    });
  }

  /** Returns raw access to the keys under `prefix`, with this store's ordering and reporting. */
  openScope(prefix: string): KeyValueStore {
    const toFullKey = (key: string): string => prefix + key;
    const toScopedKey = (key: string): string => key.slice(prefix.length);
    const multiSet: KeyValueStore['multiSet'] = (entries) =>
      this.enqueue('saveFailed', async () => {
        if (this.isRemoved(prefix)) return;
        await this.store.multiSet(entries.map(([key, value]) => [toFullKey(key), value]));
      });
    return {
      getAllKeys: async () => (await this.listKeys(prefix)).map(toScopedKey),
      getItem: (key) => this.enqueue('recordUnreadable', () => this.store.getItem(toFullKey(key))),
      multiGet: (keys) =>
        this.enqueue('recordUnreadable', async () => {
          const entries = await this.store.multiGet(keys.map(toFullKey));
          return entries.map(([key, value]) => [toScopedKey(key), value] as const);
        }),
      setItem: (key, value) => multiSet([[key, value]]),
      multiSet,
      multiRemove: (keys) =>
        this.enqueue('saveFailed', () => this.store.multiRemove(keys.map(toFullKey))),
    };
  }

  private enqueue<Result>(
    problem: StorageProblem,
    operation: () => Promise<Result>,
  ): Promise<Result> {
    const result = this.lastOperation.then(operation).catch((cause: unknown) => {
      if (cause instanceof AppError) throw cause;
      this.reportProblem(problem);
      throw new AppError('storage_failed', `Storage operation failed: ${String(cause)}`, { cause });
    });
    this.lastOperation = result.catch(() => undefined);
    return result;
  }

  private decodeAndReport<Data>(
    value: string | null,
    schema: z.ZodType<Data>,
  ): DecodedRecord<Data> {
    const record = decodeRecord(value, schema);
    if (record.kind === 'corrupt') this.reportProblem('recordUnreadable');
    if (record.kind === 'newerFormat') this.reportProblem('newerFormat');
    return record;
  }

  /** The result omits each key that cannot be read. */
  private async readValues(keys: string[]): Promise<Map<string, string | null>> {
    if (keys.length === 0) return new Map();
    try {
      return new Map(await this.store.multiGet(keys));
    } catch {
      // One bad row fails a whole multiGet.
      const values = new Map<string, string | null>();
      await Promise.allSettled(
        keys.map(async (key) => values.set(key, await this.store.getItem(key))),
      );
      return values;
    }
  }

  private async findKeys(prefixes: string[]): Promise<string[]> {
    const keys = await this.store.getAllKeys();
    return keys.filter((key) => prefixes.some((prefix) => key.startsWith(prefix)));
  }

  private async removeMarkedKeys(markerKey: string, prefixes: string[]): Promise<void> {
    const keys = await this.findKeys(prefixes);
    if (keys.length > 0) await this.store.multiRemove(keys);
    await this.store.multiRemove([markerKey]);
  }

  private isRemoved(key: string): boolean {
    return this.removedPrefixes.some((prefix) => key.startsWith(prefix));
  }
}
