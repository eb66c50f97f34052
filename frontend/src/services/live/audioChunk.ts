import { fromByteArray } from 'base64-js';

import { CHUNK_MS } from '../../config/live';
import type { LanguagePair } from '../../types/language';
import type { AudioGap } from '../../types/meeting';

/** 100 ms of audio, with everything needed to send it on any later connection. */
export interface AudioChunk extends LanguagePair {
  seq: number;
  pcm: string;
  /** True for the first chunk after Resume, so that a pause made offline reaches the server. */
  followsPause: boolean;
}

/** Both ends are included. */
export interface SeqRange {
  firstSeq: number;
  lastSeq: number;
}

/** Base64 of little-endian samples, which is the byte order of every supported phone. */
export function encodePcm(samples: Int16Array): string {
  return fromByteArray(new Uint8Array(samples.buffer, samples.byteOffset, samples.byteLength));
}

/** The seq of the chunk that ends at meeting time `endMs`. */
export function getSeqEndingAt(endMs: number): number {
  return endMs / CHUNK_MS - 1;
}

export function toAudioGap({ firstSeq, lastSeq }: SeqRange): AudioGap {
  return { startMs: firstSeq * CHUNK_MS, endMs: (lastSeq + 1) * CHUNK_MS };
}

/** The runs of consecutive seq values in `chunks`, which are in seq order. */
export function findSeqRanges(chunks: readonly AudioChunk[]): SeqRange[] {
  const ranges: SeqRange[] = [];
  for (const { seq } of chunks) {
    const lastRange = ranges[ranges.length - 1];
    if (lastRange?.lastSeq === seq - 1) lastRange.lastSeq = seq;
    else ranges.push({ firstSeq: seq, lastSeq: seq });
  }
  return ranges;
}
