import { z } from 'zod';

import { LANGS } from '../../types/language';
import type { KeyValueStore } from '../../types/services';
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
}

function getRowKey({ firstSeq, lastSeq }: SeqRange): string {
  return `${KEY_PREFIX}${firstSeq}-${lastSeq}`;
}

function parseValue<Value>(schema: z.ZodType<Value>, json: string | null): Value | null {
  try {
    return json === null ? null : schema.parse(JSON.parse(json));
  } catch {
    return null;
  }
}

/** One meeting's unacknowledged audio, in rows of a few seconds, and its last ack. */
export class PendingAudioRepository {
  /** The keys of `store` are relative to the meeting. */
  constructor(private readonly store: KeyValueStore) {}

  async loadAudio(): Promise<StoredAudio> {
    const rows = await this.listRows();
    const chunks: AudioChunk[] = [];
    for (const row of rows) {
      chunks.push(...(parseValue(rowSchema, await this.store.getItem(getRowKey(row))) ?? []));
    }
    const ackedSeq = parseValue(ackedSeqSchema, await this.store.getItem(ACKED_SEQ_KEY)) ?? -1;
    return { ackedSeq, rows, chunks };
  }

  /** The ack is stored with the row, so that a hole before the row means lost audio. */
  saveRow(row: SeqRange, chunks: AudioChunk[], ackedSeq: number): Promise<void> {
    return this.store.multiSet([
      [ACKED_SEQ_KEY, JSON.stringify(ackedSeq)],
      [getRowKey(row), JSON.stringify(chunks)],
    ]);
  }

  saveAckedSeq(ackedSeq: number): Promise<void> {
    return this.store.setItem(ACKED_SEQ_KEY, JSON.stringify(ackedSeq));
  }

  deleteRows(rows: SeqRange[]): Promise<void> {
    return this.store.multiRemove(rows.map(getRowKey));
  }

  async deleteAudio(): Promise<void> {
    const keys = await this.store.getAllKeys();
    await this.store.multiRemove(keys.filter((key) => key.startsWith(KEY_PREFIX)));
  }

  private async listRows(): Promise<SeqRange[]> {
    const rows = (await this.store.getAllKeys()).flatMap((key) => {
      const match = ROW_KEY_PATTERN.exec(key);
      return match ? [{ firstSeq: Number(match[1]), lastSeq: Number(match[2]) }] : [];
    });
    return rows.sort((a, b) => a.firstSeq - b.firstSeq);
  }
}
