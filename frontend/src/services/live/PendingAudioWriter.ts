import {
  CHECKPOINT_INTERVAL_CHUNKS,
  MAX_ROW_CHUNKS,
  PERSIST_AFTER_CHUNKS,
  WRITE_RETRY_DELAY_MS,
} from '../../config/live';
import type { SeqRange } from './audioChunk';
import type { PendingAudioQueue } from './PendingAudioQueue';
import type { PendingAudioRepository } from './PendingAudioRepository';
import { Timer } from './Timer';

type WriterState = 'idle' | 'writing' | 'waitingToRetry' | 'stopped';

/** Keeps the repository in step with the queue, one write at a time. */
export class PendingAudioWriter {
  private readonly retryTimer = new Timer();
  private state: WriterState = 'idle';
  private currentRun: Promise<void> = Promise.resolve();
  private savedSeq: number;
  private savedAckedSeq: number;
  /** Everything up to this seq is due at once. */
  private flushSeq = -1;

  constructor(
    private readonly queue: PendingAudioQueue,
    private readonly repository: PendingAudioRepository,
    private savedRows: SeqRange[],
  ) {
    this.savedSeq = queue.nextSeq - 1;
    this.savedAckedSeq = queue.ackedSeq;
  }

  /** Call after each change to the queue. */
  requestWrite(): void {
    if (this.state === 'idle') this.startRun();
  }

  /** Stores all audio now. Resolves when that is done or a write has failed. */
  flush(): Promise<void> {
    this.flushSeq = this.queue.nextSeq - 1;
    if (this.state === 'idle' || this.state === 'waitingToRetry') this.startRun();
    return this.currentRun;
  }

  /** Starts no further write, and resolves when the current one has settled. */
  stop(): Promise<void> {
    this.state = 'stopped';
    this.retryTimer.cancel();
    return this.currentRun;
  }

  private startRun(): void {
    this.retryTimer.cancel();
    this.state = 'writing';
    this.currentRun = this.writeChanges();
  }

  private async writeChanges(): Promise<void> {
    try {
      while (this.state === 'writing') {
        const obsoleteRows = this.savedRows.filter((row) => !this.queue.hasChunksIn(row));
        if (obsoleteRows.length > 0) await this.deleteRows(obsoleteRows);
        else if (this.isRowDue()) await this.saveRow();
        else if (this.isAckDue()) await this.saveAck();
        else this.state = 'idle';
      }
    } catch {
      // The store has told the user. The audio is still in the queue.
      if (this.state === 'stopped') return;
      this.state = 'waitingToRetry';
      this.retryTimer.schedule(WRITE_RETRY_DELAY_MS, () => this.startRun());
    }
  }

  private isRowDue(): boolean {
    const unsavedCount = this.queue.countChunksAfter(this.savedSeq);
    const dueCount = this.savedSeq < this.flushSeq ? 1 : PERSIST_AFTER_CHUNKS;
    return unsavedCount >= dueCount;
  }

  private isAckDue(): boolean {
    const advance = this.queue.ackedSeq - this.savedAckedSeq;
    const dueAdvance = this.savedAckedSeq < this.flushSeq ? 1 : CHECKPOINT_INTERVAL_CHUNKS;
    return advance >= dueAdvance;
  }

  private async saveRow(): Promise<void> {
    const { ackedSeq } = this.queue;
    const chunks = this.queue.getChunksAfter(this.savedSeq, MAX_ROW_CHUNKS);
    const row = { firstSeq: chunks[0]!.seq, lastSeq: chunks[chunks.length - 1]!.seq };
    await this.repository.saveRow(row, chunks, ackedSeq);
    this.savedRows.push(row);
    this.savedSeq = row.lastSeq;
    this.savedAckedSeq = ackedSeq;
  }

  private async saveAck(): Promise<void> {
    const { ackedSeq } = this.queue;
    await this.repository.saveAckedSeq(ackedSeq);
    this.savedAckedSeq = ackedSeq;
  }

  /** The ack goes first, or the rows would count as lost audio after a kill. */
  private async deleteRows(rows: SeqRange[]): Promise<void> {
    try {
      if (this.queue.ackedSeq > this.savedAckedSeq) await this.saveAck();
    } finally {
      // On a full disk, this frees the space that the retry needs.
      await this.repository.deleteRows(rows);
      this.savedRows = this.savedRows.filter((row) => !rows.includes(row));
    }
  }
}
