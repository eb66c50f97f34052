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
 * The unacknowledged audio of one meeting, in seq order. The first chunks are in flight: sent on
 * the current connection. The seq values have holes where audio was dropped.
 */
export class PendingAudioQueue {
  private readonly chunks: AudioChunk[];
  private inFlightCount = 0;
  private lastAckedSeq: number;
  private lastSeq: number;

  constructor({ chunks, ackedSeq, nextSeq }: PendingAudio) {
    this.chunks = [...chunks];
    this.lastAckedSeq = ackedSeq;
    this.lastSeq = nextSeq - 1;
  }

  get chunkCount(): number {
    return this.chunks.length;
  }

  get firstChunk(): AudioChunk | undefined {
    return this.chunks[0];
  }

  get hasUnsentChunks(): boolean {
    return this.inFlightCount < this.chunks.length;
  }

  get ackedSeq(): number {
    return this.lastAckedSeq;
  }

  get nextSeq(): number {
    return this.lastSeq + 1;
  }

  /** Returns the ranges that were dropped to stay within the limit. */
  appendChunk(chunk: Omit<AudioChunk, 'seq'>): SeqRange[] {
    this.lastSeq += 1;
    this.chunks.push({ ...chunk, seq: this.lastSeq });
    if (this.chunks.length <= MAX_PENDING_CHUNKS) return [];
    return findSeqRanges(this.chunks.splice(this.inFlightCount, OVERFLOW_BLOCK_CHUNKS));
  }

  /** Returns the unsent chunks that flow control allows, and marks them as in flight. */
  takeSendableChunks(): AudioChunk[] {
    const chunks = this.chunks.slice(this.inFlightCount, MAX_IN_FLIGHT_CHUNKS);
    this.inFlightCount += chunks.length;
    return chunks;
  }

  /** Removes the in-flight chunks up to `seq`, and returns how many they were. */
  acknowledgeChunks(seq: number): number {
    const count = Math.min(this.findIndexAfter(seq), this.inFlightCount);
    if (count === 0) return 0;
    this.lastAckedSeq = this.chunks[count - 1]!.seq;
    this.chunks.splice(0, count);
    this.inFlightCount -= count;
    return count;
  }

  /** Marks every chunk as unsent, after a connection is lost. */
  resetInFlight(): void {
    this.inFlightCount = 0;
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
