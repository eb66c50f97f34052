import type { CapturedAudio, Microphone } from '../src/types/services';

const SAMPLE_RATE = 16_000;
const BUFFERS_PER_SECOND = 10;
const BUFFER_LENGTH = SAMPLE_RATE / BUFFERS_PER_SECOND;
const SILENCE = new Int16Array(BUFFER_LENGTH);
const TONE = Int16Array.from({ length: BUFFER_LENGTH }, (_, index) => 6000 * Math.sin(index / 8));

export class FakeMicrophone implements Microphone {
  isPermissionGranted = true;
  /** While true, `startCapture` rejects, as it does when another app holds the microphone. */
  isBusy = false;
  startCount = 0;
  private onAudio: ((audio: CapturedAudio) => void) | null = null;

  get isCapturing(): boolean {
    return this.onAudio !== null;
  }

  async requestPermission(): Promise<boolean> {
    return this.isPermissionGranted;
  }

  async startCapture(onAudio: (audio: CapturedAudio) => void): Promise<void> {
    if (this.isBusy) throw new Error('The fake microphone is busy.');
    this.startCount += 1;
    this.onAudio = onAudio;
  }

  async stopCapture(): Promise<void> {
    this.onAudio = null;
  }

  emitAudio(audio: CapturedAudio): void {
    this.onAudio?.(audio);
  }

  emitSilence(seconds: number): void {
    this.emitBuffers(SILENCE, seconds);
  }

  /** Half a second or more makes the fake server send a partial. */
  emitSpeech(seconds: number): void {
    this.emitBuffers(TONE, seconds);
  }

  /** 1.5 s of audio, which the fake server turns into the next line of its script. */
  emitSentence(): void {
    this.emitSpeech(1);
    this.emitSilence(0.5);
  }

  private emitBuffers(samples: Int16Array, seconds: number): void {
    for (let count = 0; count < Math.round(seconds * BUFFERS_PER_SECOND); count += 1) {
      this.emitAudio({ samples: samples.slice(), sampleRate: SAMPLE_RATE });
    }
  }
}
