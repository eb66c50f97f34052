import { CHUNKS_PER_SECOND } from '../../config/live';
import type { LanguagePair } from '../../types/language';
import type { AudioGap, SegmentPosition } from '../../types/meeting';
import type { ClientMessage, SegmentMessage, ServerMessage } from '../api/types';
import { type AudioChunk, encodePcm, getSeqEndingAt, toAudioGap } from './audioChunk';
import { ChunkSender, type RecordingPhase, type StartMessage } from './ChunkSender';
import { type ConnectionDependencies, LiveConnection } from './LiveConnection';
import type { PendingAudioQueue } from './PendingAudioQueue';
import type { PendingAudioWriter } from './PendingAudioWriter';
import { SerialExecutor } from './SerialExecutor';
import { type StreamStatus, StreamStatusTracker } from './StreamStatusTracker';

export interface StreamListener {
  getGlossary(): StartMessage['glossary'];
  /** Called again while it rejects. Later finals, and their audio, wait until it resolves. */
  saveFinal(message: SegmentMessage): Promise<void>;
  /** Receives each partial, and each final ahead of its save. */
  onCaption(message: SegmentMessage): void;
  onPartialDiscarded(index: number): void;
  onPartialsCleared(lastFinalIndex: number): void;
  onStatusChange(status: StreamStatus): void;
  onAudioDropped(gaps: AudioGap[]): void;
  /** The meeting has ended, and all of its audio is transcribed and saved. */
  onComplete(): void;
}

export interface StreamOptions extends ConnectionDependencies {
  queue: PendingAudioQueue;
  writer: PendingAudioWriter;
  pair: LanguagePair;
  lastFinal: SegmentPosition | null;
}

/** Gets one meeting's audio transcribed exactly once, over however many connections it takes. */
export class MeetingStream {
  private readonly queue: PendingAudioQueue;
  private readonly writer: PendingAudioWriter;
  private readonly connection: LiveConnection;
  private readonly statusTracker: StreamStatusTracker;
  /** Saves finals and applies acks in their order of arrival. Captions do not wait for it. */
  private readonly saveQueue = new SerialExecutor();
  /** Null while no socket is open. */
  private sender: ChunkSender | null = null;
  private phase: RecordingPhase = 'paused';
  private pair: LanguagePair;
  /** The last one received, which may still be in `saveQueue`. */
  private lastFinal: SegmentPosition;

  constructor(
    options: StreamOptions,
    private readonly listener: StreamListener,
  ) {
    this.queue = options.queue;
    this.writer = options.writer;
    this.pair = options.pair;
    this.lastFinal = options.lastFinal ?? { index: -1, endMs: 0 };
    this.statusTracker = new StreamStatusTracker(this.queue, listener.onStatusChange);
    this.connection = new LiveConnection(options, {
      onOpen: (sendMessage) => this.handleOpen(sendMessage),
      onMessage: (message) => this.handleMessage(message),
      onClose: (code, reason) => this.handleClose(code, reason),
    });
  }

  /** The length of the meeting so far, in chunks. */
  get recordedChunkCount(): number {
    return this.queue.nextSeq;
  }

  get recordedSec(): number {
    return Math.floor(this.queue.nextSeq / CHUNKS_PER_SECOND);
  }

  start(): void {
    this.connection.start();
    this.handleQueueChange();
  }

  /** Applies to the audio from now on. */
  setLanguages(pair: LanguagePair): void {
    this.pair = pair;
  }

  /** Also ends a pause. */
  appendAudio(samples: Int16Array): void {
    const chunk: Omit<AudioChunk, 'seq'> = {
      pcm: encodePcm(samples),
      sourceLang: this.pair.sourceLang,
      targetLang: this.pair.targetLang,
      followsPause: this.phase === 'paused',
    };
    this.phase = 'recording';
    const droppedRanges = this.queue.appendChunk(chunk);
    if (droppedRanges.length > 0) this.listener.onAudioDropped(droppedRanges.map(toAudioGap));
    this.handleQueueChange();
  }

  pause(): void {
    this.phase = 'paused';
    this.sender?.sendPending(this.phase);
    void this.writer.flush();
  }

  end(): void {
    this.phase = 'ended';
    this.sender?.sendPending(this.phase);
    void this.writer.flush();
    this.completeIfTranscribed();
  }

  /** Disconnects for good. Resolves once the remaining audio is stored and no write is running. */
  async stop(): Promise<void> {
    this.sender = null;
    this.connection.stop();
    await this.saveQueue.stop();
    await this.writer.flush();
    await this.writer.stop();
  }

  private handleOpen(sendMessage: (message: ClientMessage) => void): void {
    const { sourceLang, targetLang } = this.queue.firstUntranscribedChunk ?? this.pair;
    this.sender = new ChunkSender(this.queue, sendMessage, {
      type: 'start',
      sourceLang,
      targetLang,
      nextSegmentIndex: this.lastFinal.index + 1,
      glossary: this.listener.getGlossary(),
    });
    this.sender.sendPending(this.phase);
  }

  private handleClose(code: number, reason: string): void {
    this.sender = null;
    this.statusTracker.recordClose(code, reason);
    // The socket may have dropped between a final and its ack.
    this.releaseAudio(getSeqEndingAt(this.lastFinal.endMs));
    this.queue.resetInFlight();
    this.listener.onPartialsCleared(this.lastFinal.index);
    this.handleQueueChange();
    this.completeIfTranscribed();
  }

  private handleMessage(message: ServerMessage): void {
    if (message.type === 'segment') this.handleSegment(message);
    if (message.type === 'discard') this.listener.onPartialDiscarded(message.index);
    if (message.type === 'ack') this.handleAck(message.seq);
    this.handleQueueChange();
  }

  private handleSegment(message: SegmentMessage): void {
    if (message.index <= this.lastFinal.index) return;
    if (message.isFinal) {
      this.lastFinal = message;
      this.saveQueue.enqueueTask(() => this.listener.saveFinal(message));
    }
    // A rejected utterance has nothing to show, and is no sign that the processor works.
    if (message.originalText === '') return;
    if (message.isFinal) this.connection.backoff.recordFinal();
    this.listener.onCaption(message);
    this.statusTracker.recordSegment(message);
  }

  private handleAck(seq: number): void {
    const releasedCount = this.releaseAudio(seq);
    // A heartbeat alone is no progress: the server may fail on the same audio every time.
    if (releasedCount > 0 || this.queue.untranscribedCount === 0) this.connection.backoff.reset();
  }

  /**
   * Audio up to `seq` is not sent again, but stays queued and stored until the finals before it
   * are saved. Returns the number of chunks that this newly applies to.
   */
  private releaseAudio(seq: number): number {
    const count = this.queue.markTranscribed(seq);
    if (count > 0) {
      this.saveQueue.enqueueTask(() => {
        this.queue.acknowledgeChunks(seq);
        this.handleQueueChange();
      });
    }
    return count;
  }

  private handleQueueChange(): void {
    this.sender?.sendPending(this.phase);
    this.writer.requestWrite();
    this.statusTracker.updateStatus(this.connection.isResponding);
  }

  /** An open socket is left for the server to close, which it does after its last message. */
  private completeIfTranscribed(): void {
    if (this.phase !== 'ended' || this.sender || this.queue.untranscribedCount > 0) return;
    this.connection.stop();
    this.saveQueue.enqueueTask(() => {
      void this.stop();
      this.listener.onComplete();
    });
  }
}
