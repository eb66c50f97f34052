import { MAX_IN_FLIGHT_CHUNKS, MAX_PENDING_CHUNKS, OVERFLOW_BLOCK_CHUNKS } from '../../config/live';
import { type AudioChunk, findSeqRanges, type SeqRange } from './audioChunk';

export interface PendingAudio {
  /** In seq order, all above `ackedSeq`. */
  chunks: AudioChunk[];
  /** Audio up to this seq is never needed again; -1 at the start of a meeting. */
  ackedSeq: number;
  nextSeq: number;
}

/**
 * The audio that one meeting may still need, in seq order, with holes where audio was dropped.
 * It has three parts: chunks that are transcribed, but whose finals are not saved yet; chunks in
 * flight on the current connection; and unsent chunks.
 */
export class PendingAudioQueue {
  private readonly chunks: AudioChunk[];
  private transcribedCount = 0;
  /** The transcribed chunks and those in flight. */
  private sentCount = 0;
  private lastAckedSeq: number;
  private lastSeq: number;

  constructor({ chunks, ackedSeq, nextSeq }: PendingAudio) {
    this.chunks = [...chunks];
    this.lastAckedSeq = ackedSeq;
    this.lastSeq = nextSeq - 1;
  }

  get untranscribedCount(): number {
    return this.chunks.length - this.transcribedCount;
  }

  get firstUntranscribedChunk(): AudioChunk | undefined {
    return this.chunks[this.transcribedCount];
  }

  get hasUnsentChunks(): boolean {
    return this.sentCount < this.chunks.length;
  }

  get ackedSeq(): number {
    return this.lastAckedSeq;
  }

  get nextSeq(): number {
    return this.lastSeq + 1;
  }

  /** Returns the ranges of untranscribed audio that were dropped to stay within the limit. */
  appendChunk(chunk: Omit<AudioChunk, 'seq'>): SeqRange[] {
    this.lastSeq += 1;
    this.chunks.push({ ...chunk, seq: this.lastSeq });
    if (this.chunks.length <= MAX_PENDING_CHUNKS) return [];
    if (this.transcribedCount === 0) {
      return findSeqRanges(this.chunks.splice(this.sentCount, OVERFLOW_BLOCK_CHUNKS));
    }
    this.removeTranscribedChunks(1);
    return [];
  }

  /** Returns the unsent chunks that flow control allows, and marks them as in flight. */
  takeSendableChunks(): AudioChunk[] {
    const chunks = this.chunks.slice(this.sentCount, this.transcribedCount + MAX_IN_FLIGHT_CHUNKS);
    this.sentCount += chunks.length;
    return chunks;
  }

  /** Marks the in-flight chunks up to `seq` as transcribed, and returns how many they were. */
  markTranscribed(seq: number): number {
    const endIndex = Math.min(this.findIndexAfter(seq), this.sentCount);
    const count = Math.max(0, endIndex - this.transcribedCount);
    this.transcribedCount += count;
    return count;
  }

  /** Removes the transcribed chunks up to `seq`. Call it once their finals are saved. */
  acknowledgeChunks(seq: number): void {
    const count = Math.min(this.findIndexAfter(seq), this.transcribedCount);
    if (count === 0) return;
    this.lastAckedSeq = this.chunks[count - 1]!.seq;
    this.removeTranscribedChunks(count);
  }

  /** Marks the in-flight chunks as unsent, after a connection is lost. */
  resetInFlight(): void {
    this.sentCount = this.transcribedCount;
  }

  getChunksAfter(seq: number, maxCount: number): AudioChunk[] {
    const start = this.findIndexAfter(seq);
    return this.chunks.slice(start, start + maxCount);
  }

  countChunksAfter(seq: number): number {
    return this.chunks.length - this.findIndexAfter(seq);
  }

  hasChunksIn({ firstSeq, lastSeq }: SeqRange): boolean {
    return this.findIndexAfter(firstSeq - 1) < this.findIndexAfter(lastSeq);
  }

  private removeTranscribedChunks(count: number): void {
    this.chunks.splice(0, count);
    this.transcribedCount -= count;
    this.sentCount -= count;
  }

  /** The index of the first chunk above `seq`, by binary search. */
  private findIndexAfter(seq: number): number {
    let low = 0;
    let high = this.chunks.length;
    while (low < high) {
      const middle = Math.floor((low + high) / 2);
      if (this.chunks[middle]!.seq <= seq) low = middle + 1;
      else high = middle;
    }
    return low;
  }
}
