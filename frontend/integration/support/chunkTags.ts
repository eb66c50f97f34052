/**
 * Each chunk of speech carries its utterance's id and its own offset in the lowest bits of its
 * first samples. The fake recogniser reads them, so a transcript names the audio that it came from.
 */
import { CHUNK_SAMPLES } from '../../src/config/live';

const OFFSET_BITS = 8;
const TAG_BITS = 24;

export interface ChunkTag {
  /** From 1. */
  utteranceId: number;
  offset: number;
}

export function tagChunk(chunk: Int16Array, { utteranceId, offset }: ChunkTag): Int16Array {
  const tag = (utteranceId << OFFSET_BITS) | offset;
  return chunk.map((sample, bit) => (bit < TAG_BITS ? (sample & ~1) | ((tag >> bit) & 1) : sample));
}

/**
 * Lists the tagged chunks as "17:0 17:1". The server takes text without letters to be in the source
 * language, so a segment's `spokenLang` and `targetLang` are the pair that it was made with.
 */
export function transcribeTags(samples: Int16Array): string {
  const words: string[] = [];
  for (let start = 0; start < samples.length; start += CHUNK_SAMPLES) {
    const bits = samples.subarray(start, start + TAG_BITS);
    const tag = bits.reduce((value, sample, bit) => value | ((sample & 1) << bit), 0);
    if (tag !== 0) words.push(`${tag >> OFFSET_BITS}:${tag % 2 ** OFFSET_BITS}`);
  }
  return words.join(' ');
}

export function parseTags(transcript: string): ChunkTag[] {
  return [...transcript.matchAll(/(\d+):(\d+)/g)].map(([, utteranceId, offset]) => ({
    utteranceId: Number(utteranceId),
    offset: Number(offset),
  }));
}
