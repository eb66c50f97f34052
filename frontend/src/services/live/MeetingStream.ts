import { CHUNKS_PER_SECOND } from '../../config/live';
import type { LanguagePair } from '../../types/language';
import type { AudioGap, Segment } from '../../types/meeting';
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
  /** Called again while it rejects. No later message is applied until it resolves. */
  saveFinal(message: SegmentMessage): Promise<void>;
  onPartial(message: SegmentMessage): void;
  onPartialDiscarded(index: number): void;
  onPartialsCleared(): void;
  onStatusChange(status: StreamStatus): void;
  onAudioDropped(gaps: AudioGap[]): void;
  /** The meeting has ended, and all of its audio is transcribed and saved. */
  onComplete(): void;
}

export interface StreamOptions extends ConnectionDependencies {
  queue: PendingAudioQueue;
  writer: PendingAudioWriter;
  pair: LanguagePair;
  lastFinal: Pick<Segment, 'index' | 'endMs'> | null;
}

/** Gets one meeting's audio transcribed exactly once, over however many connections it takes. */
export class MeetingStream {
  private readonly queue: PendingAudioQueue;
  private readonly writer: PendingAudioWriter;
  private readonly connection: LiveConnection;
  private readonly statusTracker: StreamStatusTracker;
  /** Applies server messages, and the loss of their socket, in the order of arrival. */
  private readonly inbox = new SerialExecutor();
  /** Null while no socket is open. */
  private sender: ChunkSender | null = null;
  private phase: RecordingPhase = 'paused';
  private pair: LanguagePair;
  private lastFinal: Pick<Segment, 'index' | 'endMs'>;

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
      waitUntilReady: () => this.inbox.waitUntilIdle(),
      onOpen: (sendMessage) => this.handleOpen(sendMessage),
      onMessage: (message) => this.inbox.enqueueTask(() => this.applyMessage(message)),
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
    this.inbox.enqueueTask(() => this.completeIfDrained());
  }

  /** Disconnects for good. Resolves once the remaining audio is stored and no write is running. */
  async stop(): Promise<void> {
    this.sender = null;
    this.connection.stop();
    await this.inbox.stop();
    await this.writer.flush();
    await this.writer.stop();
  }

  private handleOpen(sendMessage: (message: ClientMessage) => void): void {
    const { sourceLang, targetLang } = this.queue.firstChunk ?? this.pair;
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
    this.inbox.enqueueTask(() => {
      // The socket may have dropped between a final and its ack.
      this.queue.acknowledgeChunks(getSeqEndingAt(this.lastFinal.endMs));
      this.queue.resetInFlight();
      this.listener.onPartialsCleared();
      this.handleQueueChange();
      this.completeIfDrained();
    });
  }

  private async applyMessage(message: ServerMessage): Promise<void> {
    if (message.type === 'segment') await this.applySegment(message);
    if (message.type === 'discard') this.listener.onPartialDiscarded(message.index);
    if (message.type === 'ack') this.applyAck(message.seq);
    this.handleQueueChange();
  }

  private async applySegment(message: SegmentMessage): Promise<void> {
    if (message.index <= this.lastFinal.index) return;
    if (message.isFinal) {
      await this.listener.saveFinal(message);
      this.lastFinal = message;
      this.connection.backoff.recordFinal();
    } else {
      this.listener.onPartial(message);
    }
    this.statusTracker.recordSegment(message);
  }

  private applyAck(seq: number): void {
    const ackedCount = this.queue.acknowledgeChunks(seq);
    // A heartbeat alone is no progress: the server may fail on the same audio every time.
    if (ackedCount > 0 || this.queue.chunkCount === 0) this.connection.backoff.reset();
  }

  private handleQueueChange(): void {
    this.sender?.sendPending(this.phase);
    this.writer.requestWrite();
    this.statusTracker.updateStatus(this.connection.isResponding);
  }

  /** An open socket is left for the server to close, which it does after its last message. */
  private completeIfDrained(): void {
    if (this.phase !== 'ended' || this.sender || this.queue.chunkCount > 0) return;
    void this.stop();
    this.listener.onComplete();
  }
}
