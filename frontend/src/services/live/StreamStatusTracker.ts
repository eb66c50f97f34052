import {
  BEHIND_BACKLOG_SEC,
  BUFFER_WARNING_CHUNKS,
  BUFFER_WARNING_RESET_CHUNKS,
  CAUGHT_UP_BACKLOG_SEC,
  CHUNKS_PER_SECOND,
} from '../../config/live';
import type { ConnectionState, LimitCode } from '../../types/live';
import { getSeqEndingAt } from './audioChunk';
import { CloseCode } from './closeCodes';
import type { PendingAudioQueue } from './PendingAudioQueue';

export interface StreamStatus {
  connection: ConnectionState;
  /** Audio that neither a caption nor an ack covers yet. */
  backlogSec: number;
  isBufferNearlyFull: boolean;
}

export const INITIAL_STREAM_STATUS: StreamStatus = {
  connection: { kind: 'connecting' },
  backlogSec: 0,
  isBufferNearlyFull: false,
};

const LIMIT_CODES: LimitCode[] = ['connection_limit', 'account_audio_limit', 'server_audio_limit'];

function getStateAfterClose(state: ConnectionState, code: number, reason: string): ConnectionState {
  const limit = LIMIT_CODES.find((limitCode) => limitCode === reason);
  if (code === CloseCode.limitReached && limit) return { kind: 'limitReached', limit };
  if (code === CloseCode.processorUnavailable) return { kind: 'serviceUnavailable' };
  // Refreshing an expired token is a normal part of the first connection.
  if (code === CloseCode.tokenRejected && state.kind === 'connecting') return state;
  return state.kind === 'reconnecting' ? state : { kind: 'reconnecting' };
}

function getStateWhileConnected(state: ConnectionState, backlogSec: number): ConnectionState {
  if (state.kind === 'connected') {
    return backlogSec >= BEHIND_BACKLOG_SEC ? { kind: 'behind' } : state;
  }
  if (backlogSec < CAUGHT_UP_BACKLOG_SEC) return { kind: 'connected' };
  return state.kind === 'behind' || state.kind === 'catchingUp' ? state : { kind: 'catchingUp' };
}

/** Derives what the user is told about a stream from its queue and its connection's events. */
export class StreamStatusTracker {
  private status = INITIAL_STREAM_STATUS;
  private captionedSeq = -1;
  /** The last chunk at the time of a close with 1013. An ack of it, or a final, ends the outage. */
  private outageSeq = -1;

  constructor(
    private readonly queue: PendingAudioQueue,
    private readonly onChange: (status: StreamStatus) => void,
  ) {}

  recordSegment({ endMs, isFinal }: { endMs: number; isFinal: boolean }): void {
    this.captionedSeq = Math.max(this.captionedSeq, getSeqEndingAt(endMs));
    if (isFinal) this.outageSeq = -1;
  }

  recordClose(code: number, reason: string): void {
    this.captionedSeq = -1;
    this.outageSeq = code === CloseCode.processorUnavailable ? this.queue.nextSeq - 1 : -1;
    this.publishStatus(getStateAfterClose(this.status.connection, code, reason));
  }

  updateStatus(isResponding: boolean): void {
    const { connection } = this.status;
    const isWorking = isResponding && this.queue.ackedSeq >= this.outageSeq;
    this.publishStatus(
      isWorking ? getStateWhileConnected(connection, this.getBacklogSec()) : connection,
    );
  }

  private getBacklogSec(): number {
    const uncaptionedCount = this.queue.countChunksAfter(this.captionedSeq);
    const backlogCount = Math.min(uncaptionedCount, this.queue.untranscribedCount);
    return Math.floor(backlogCount / CHUNKS_PER_SECOND);
  }

  private publishStatus(connection: ConnectionState): void {
    const previous = this.status;
    const backlogSec = this.getBacklogSec();
    const isBufferNearlyFull =
      this.queue.untranscribedCount >=
      (previous.isBufferNearlyFull ? BUFFER_WARNING_RESET_CHUNKS : BUFFER_WARNING_CHUNKS);
    const hasChanged =
      connection !== previous.connection ||
      backlogSec !== previous.backlogSec ||
      isBufferNearlyFull !== previous.isBufferNearlyFull;
    if (!hasChanged) return;
    this.status = { connection, backlogSec, isBufferNearlyFull };
    this.onChange(this.status);
  }
}
