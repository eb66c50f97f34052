import { toByteArray } from 'base64-js';

import type { ClientMessage, ServerMessage } from '../../src/services/api/types';
import type { LanguagePair } from '../../src/types/language';
import type { ScriptLine } from './script';
import { getSegmentText } from './scriptedText';

const CHUNK_MS = 100;
const CHUNKS_PER_PARTIAL = 5;
const MAX_UTTERANCE_CHUNKS = 50;
const SPEECH_AMPLITUDE = 1000;
const HEARTBEAT_MS = 1000;

export interface FakeLiveOutput {
  send(message: ServerMessage): void;
  close(code: number): void;
}

function containsSpeech(pcm: string): boolean {
  const samples = new Int16Array(toByteArray(pcm).buffer);
  return samples.some((sample) => Math.abs(sample) > SPEECH_AMPLITUDE);
}

function getFirstHalf(text: string): string {
  const wordEnd = text.indexOf(' ', text.length / 2);
  return text.slice(0, wordEnd === -1 ? Math.ceil(text.length / 2) : wordEnd);
}

/**
 * The server's side of one live socket. A run of loud chunks is one utterance, and the utterance
 * with index n is line n of the script, so audio that is sent again gives the same line.
 */
export class FakeLiveConnection {
  private pair: LanguagePair = { sourceLang: 'en', targetLang: 'vi' };
  private segmentIndex = 0;
  private lastSeq = -1;
  private ackedSeq = -1;
  private utteranceStartSeq: number | null = null;
  private readonly heartbeat = setInterval(() => this.sendAck(), HEARTBEAT_MS);

  constructor(
    private readonly getScript: () => ScriptLine[],
    private readonly output: FakeLiveOutput,
  ) {}

  receive(message: ClientMessage): void {
    if (message.type === 'audio') {
      this.receiveAudio(message.seq, message.pcm);
      return;
    }
    this.closeUtterance();
    if (message.type === 'start') this.segmentIndex = message.nextSegmentIndex;
    if (message.type === 'start' || message.type === 'swap') this.pair = message;
    if (message.type === 'end') this.output.close(1000);
  }

  dispose(): void {
    clearInterval(this.heartbeat);
  }

  private receiveAudio(seq: number, pcm: string): void {
    const isSpeech = containsSpeech(pcm);
    if (this.utteranceStartSeq !== null && (!isSpeech || seq !== this.lastSeq + 1)) {
      this.closeUtterance();
    }
    this.lastSeq = seq;
    if (!isSpeech) {
      this.closeUtterance();
      return;
    }
    this.utteranceStartSeq ??= seq;
    const chunkCount = seq - this.utteranceStartSeq + 1;
    if (chunkCount === MAX_UTTERANCE_CHUNKS) this.closeUtterance();
    else if (chunkCount % CHUNKS_PER_PARTIAL === 0) this.sendSegment(this.utteranceStartSeq, false);
  }

  /** Sends the final of the open utterance, if any, and acknowledges all received audio. */
  private closeUtterance(): void {
    if (this.utteranceStartSeq !== null) {
      this.sendSegment(this.utteranceStartSeq, true);
      this.segmentIndex += 1;
      this.utteranceStartSeq = null;
    }
    this.ackedSeq = this.lastSeq;
    this.sendAck();
  }

  private sendSegment(startSeq: number, isFinal: boolean): void {
    const script = this.getScript();
    const line = script[this.segmentIndex % script.length];
    if (!line) throw new Error('The script must have at least one line.');
    const text = getSegmentText(line, this.pair);
    this.output.send({
      type: 'segment',
      index: this.segmentIndex,
      startMs: startSeq * CHUNK_MS,
      endMs: (this.lastSeq + 1) * CHUNK_MS,
      ...text,
      originalText: isFinal ? text.originalText : getFirstHalf(text.originalText),
      translatedText: isFinal ? text.translatedText : getFirstHalf(text.translatedText),
      isFinal,
    });
  }

  private sendAck(): void {
    this.output.send({ type: 'ack', seq: this.ackedSeq });
  }
}
