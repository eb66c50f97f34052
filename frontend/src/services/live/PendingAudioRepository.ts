import { z } from 'zod';

import { LANGS } from '../../types/language';
import type { KeyValueStore } from '../../types/services';
import { decodeRecord, encodeRecord } from '../storage/recordFormat';
import type { AudioChunk, SeqRange } from './audioChunk';

const KEY_PREFIX = 'audio/';
const ACKED_SEQ_KEY = `${KEY_PREFIX}ackedSeq`;
/** The range is in the key, so that the extent of an unreadable row is known. */
const ROW_KEY_PATTERN = /^audio\/(\d+)-(\d+)$/;
/** Base64 of 3,200 bytes. The server would refuse anything else on every connection. */
const PCM_PATTERN = /^[A-Za-z0-9+/]{4267}=$/;

const ackedSeqSchema = z.int().min(-1);
const rowSchema = z.array(
  z.object({
    seq: z.int().min(0),
    pcm: z.string().regex(PCM_PATTERN),
    sourceLang: z.enum(LANGS),
    targetLang: z.enum(LANGS),
    followsPause: z.boolean(),
  }),
);

export interface StoredAudio {
  ackedSeq: number;
  /** In seq order. Unreadable rows are listed, but add no chunks. */
  rows: SeqRange[];
  chunks: AudioChunk[];
  hasUnreadableRows: boolean;
}

function getRowKey({ firstSeq, lastSeq }: SeqRange): string {
  return `${KEY_PREFIX}${firstSeq}-${lastSeq}`;
}

/** One meeting's unacknowledged audio, in rows of a few seconds, and its last ack. */
export class PendingAudioRepository {
  /** The keys of `store` are relative to the meeting. */
  constructor(private readonly store: KeyValueStore) {}

  async loadAudio(): Promise<StoredAudio> {
    const rows = await this.listRows();
    const chunksByRow = await Promise.all(
      rows.map((row) => this.readRecord(getRowKey(row), rowSchema)),
    );
    return {
      ackedSeq: (await this.readRecord(ACKED_SEQ_KEY, ackedSeqSchema)) ?? -1,
      rows,
      chunks: chunksByRow.flatMap((chunks) => chunks ?? []),
      hasUnreadableRows: chunksByRow.includes(null),
    };
  }

  /** The ack is stored with the row, so that a hole before the row means lost audio. */
  saveRow(row: SeqRange, chunks: AudioChunk[], ackedSeq: number): Promise<void> {
    return this.store.multiSet([
      [ACKED_SEQ_KEY, encodeRecord(ackedSeq)],
      [getRowKey(row), encodeRecord(chunks)],
    ]);
  }

  saveAckedSeq(ackedSeq: number): Promise<void> {
    return this.store.setItem(ACKED_SEQ_KEY, encodeRecord(ackedSeq));
  }

  deleteRows(rows: SeqRange[]): Promise<void> {
    return this.store.multiRemove(rows.map(getRowKey));
  }

  async deleteAudio(): Promise<void> {
    const keys = await this.store.getAllKeys();
    await this.store.multiRemove(keys.filter((key) => key.startsWith(KEY_PREFIX)));
  }

  /** Resolves to null for a missing or unreadable record, which must not cost the others. */
  private async readRecord<Data>(key: string, schema: z.ZodType<Data>): Promise<Data | null> {
    const record = decodeRecord(await this.store.getItem(key).catch(() => null), schema);
    return record.kind === 'valid' ? record.data : null;
  }

  private async listRows(): Promise<SeqRange[]> {
    const rows = (await this.store.getAllKeys()).flatMap((key) => {
      const match = ROW_KEY_PATTERN.exec(key);
      return match ? [{ firstSeq: Number(match[1]), lastSeq: Number(match[2]) }] : [];
    });
    return rows.sort((a, b) => a.firstSeq - b.firstSeq);
  }
}
