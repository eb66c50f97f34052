import type { LanguagePair } from '../../types/language';
import type { ClientMessage } from '../api/types';
import type { AudioChunk } from './audioChunk';
import type { PendingAudioQueue } from './PendingAudioQueue';

export type RecordingPhase = 'recording' | 'paused' | 'ended';

export type StartMessage = Extract<ClientMessage, { type: 'start' }>;

/** Turns the queue into the messages of one connection. It derives `swap` and `pause` from it. */
export class ChunkSender {
  private pair: LanguagePair;
  private hasSentAudioSincePause = false;
  private hasSentEnd = false;

  /** Sends `startMessage` at once. */
  constructor(
    private readonly queue: PendingAudioQueue,
    private readonly sendMessage: (message: ClientMessage) => void,
    startMessage: StartMessage,
  ) {
    this.pair = startMessage;
    sendMessage(startMessage);
  }

  /** Sends whatever is due. `pause` and `end` wait for the last chunk. */
  sendPending(phase: RecordingPhase): void {
    for (const chunk of this.queue.takeSendableChunks()) this.sendChunk(chunk);
    if (this.queue.hasUnsentChunks) return;
    if (phase === 'paused') this.sendPause();
    if (phase === 'ended') this.sendEnd();
  }

  private sendChunk({ seq, pcm, sourceLang, targetLang, followsPause }: AudioChunk): void {
    if (followsPause) this.sendPause();
    if (sourceLang !== this.pair.sourceLang || targetLang !== this.pair.targetLang) {
      this.pair = { sourceLang, targetLang };
      this.sendMessage({ type: 'swap', sourceLang, targetLang });
    }
    this.sendMessage({ type: 'audio', seq, pcm });
    this.hasSentAudioSincePause = true;
  }

  private sendPause(): void {
    if (!this.hasSentAudioSincePause) return;
    this.hasSentAudioSincePause = false;
    this.sendMessage({ type: 'pause' });
  }

  private sendEnd(): void {
    if (this.hasSentEnd) return;
    this.hasSentEnd = true;
    this.sendMessage({ type: 'end' });
  }
}
