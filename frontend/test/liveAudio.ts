import { CHUNK_SAMPLES } from '../src/config/live';
import { type AudioChunk, encodePcm } from '../src/services/live/audioChunk';
import { PendingAudioQueue } from '../src/services/live/PendingAudioQueue';

export const SILENT_CHUNK: Omit<AudioChunk, 'seq'> = {
  pcm: encodePcm(new Int16Array(CHUNK_SAMPLES)),
  sourceLang: 'en',
  targetLang: 'vi',
  followsPause: false,
};

/** The integers from `first` to `last`, both included. */
export function listSeqs(first: number, last: number): number[] {
  return Array.from({ length: last - first + 1 }, (_, offset) => first + offset);
}

export function appendChunks(
  queue: PendingAudioQueue,
  count: number,
  fields: Partial<AudioChunk> = {},
): void {
  for (let index = 0; index < count; index += 1) queue.appendChunk({ ...SILENT_CHUNK, ...fields });
}

/** Applies an ack that no unsaved final precedes. */
export function applyAck(queue: PendingAudioQueue, seq: number): void {
  queue.markTranscribed(seq);
  queue.acknowledgeChunks(seq);
}

export function createQueue(chunkCount = 0): PendingAudioQueue {
  const queue = new PendingAudioQueue({ chunks: [], ackedSeq: -1, nextSeq: 0 });
  appendChunks(queue, chunkCount);
  return queue;
}
