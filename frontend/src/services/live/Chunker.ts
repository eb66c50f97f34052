import { CHUNK_SAMPLES } from '../../config/live';

/** Cuts buffers of any length into chunks of exactly 100 ms. */
export class Chunker {
  private chunk = new Int16Array(CHUNK_SAMPLES);
  private sampleCount = 0;

  /** Returns the chunks that `samples` completes. */
  pushSamples(samples: Int16Array): Int16Array[] {
    const chunks: Int16Array[] = [];
    let offset = 0;
    while (offset < samples.length) {
      const part = samples.subarray(offset, offset + CHUNK_SAMPLES - this.sampleCount);
      this.chunk.set(part, this.sampleCount);
      this.sampleCount += part.length;
      offset += part.length;
      if (this.sampleCount === CHUNK_SAMPLES) chunks.push(this.takeChunk());
    }
    return chunks;
  }

  /** Returns the incomplete chunk padded with zeros, or null if there is none. */
  takeRemainder(): Int16Array | null {
    return this.sampleCount > 0 ? this.takeChunk() : null;
  }

  private takeChunk(): Int16Array {
    const { chunk } = this;
    this.chunk = new Int16Array(CHUNK_SAMPLES);
    this.sampleCount = 0;
    return chunk;
  }
}
