import { CHUNK_SAMPLES } from '../../src/config/live';
import type { LanguagePair } from '../../src/types/language';
import { tagChunk } from './chunkTags';
import type { Random } from './Random';

/** Longer than the server's end-of-utterance silence of 600 ms. */
const MIN_SILENCE_CHUNKS = 10;
const MAX_SILENCE_CHUNKS = 18;

export interface Utterance extends LanguagePair {
  id: number;
  chunkCount: number;
  /** The position of its first chunk among all that the speaker has produced. */
  startPosition: number;
}

/** An endless track of tagged utterances and silences, with a record of what was said. */
export class Speaker {
  readonly utterances: Utterance[] = [];
  /** How many chunks have been produced. */
  private position = 0;
  private speechChunks: Int16Array[] = [];
  private silenceChunkCount = 0;

  constructor(
    private readonly fixtures: Int16Array[][],
    private readonly random: Random,
  ) {}

  get isInUtterance(): boolean {
    return this.speechChunks.length > 0;
  }

  /** `pair` is the one on screen, and so the one expected of an utterance that starts now. */
  takeChunk(pair: LanguagePair): Int16Array {
    if (!this.isInUtterance && this.silenceChunkCount === 0) this.startUtterance(pair);
    this.position += 1;
    const speechChunk = this.speechChunks.shift();
    if (speechChunk) return speechChunk;
    this.silenceChunkCount -= 1;
    return new Int16Array(CHUNK_SAMPLES);
  }

  /** No further utterance starts until `skipToNextUtterance`. */
  startSilence(): void {
    this.silenceChunkCount = Infinity;
  }

  /** Ends the silence after the current utterance. */
  skipToNextUtterance(): void {
    this.silenceChunkCount = 0;
  }

  private startUtterance({ sourceLang, targetLang }: LanguagePair): void {
    const id = this.utterances.length + 1;
    const chunks = this.random.drawItem(this.fixtures);
    this.speechChunks = chunks.map((chunk, offset) => tagChunk(chunk, { utteranceId: id, offset }));
    this.silenceChunkCount = this.random.drawInteger(MIN_SILENCE_CHUNKS, MAX_SILENCE_CHUNKS);
    this.utterances.push({
      id,
      sourceLang,
      targetLang,
      chunkCount: chunks.length,
      startPosition: this.position,
    });
  }
}
