import { CAPTURE_STALL_TIMEOUT_MS, MAX_CAPTURE_RESTARTS, SAMPLE_RATE } from '../../config/live';
import type { CapturedAudio, Microphone } from '../../types/services';
import { Chunker } from './Chunker';
import { Resampler } from './Resampler';
import { Timer } from './Timer';

export interface CaptureListener {
  /** Receives 100 ms at 16 kHz. */
  onChunk(samples: Int16Array): void;
  /** Capture delivers no audio, and restarting it did not help. */
  onFailure(): void;
}

/** One run of the microphone, from Start or Resume to Pause or End, with a stall watchdog. */
export class AudioCapture {
  private readonly chunker = new Chunker();
  private readonly watchdog = new Timer();
  private resampler = new Resampler(SAMPLE_RATE);
  private restartCount = 0;
  private isStopped = false;

  constructor(
    private readonly microphone: Microphone,
    private readonly listener: CaptureListener,
  ) {}

  /** Never rejects: a failure goes to the listener. */
  async start(): Promise<void> {
    if (this.isStopped) return;
    this.armWatchdog();
    await this.openMicrophone();
  }

  /** Leaves the watchdog running, so that a loop of restarts without audio is still a stall. */
  async restart(): Promise<void> {
    await this.releaseMicrophone();
    if (!this.isStopped) await this.openMicrophone();
  }

  /** Passes the incomplete chunk to the listener before it returns. */
  stop(): void {
    this.isStopped = true;
    this.watchdog.cancel();
    void this.releaseMicrophone();
    const remainder = this.chunker.takeRemainder();
    if (remainder) this.listener.onChunk(remainder);
  }

  private handleAudio({ samples, sampleRate }: CapturedAudio): void {
    if (this.isStopped || samples.length === 0) return;
    this.restartCount = 0;
    this.armWatchdog();
    if (sampleRate !== this.resampler.inputRate) this.resampler = new Resampler(sampleRate);
    for (const chunk of this.chunker.pushSamples(this.resampler.resample(samples))) {
      // The listener can stop capture in the middle of a buffer.
      if (!this.isStopped) this.listener.onChunk(chunk);
    }
  }

  private armWatchdog(): void {
    this.watchdog.schedule(CAPTURE_STALL_TIMEOUT_MS, () => void this.recoverFromStall());
  }

  private async recoverFromStall(): Promise<void> {
    if (this.isStopped) return;
    if (this.restartCount >= MAX_CAPTURE_RESTARTS) {
      this.listener.onFailure();
      return;
    }
    this.restartCount += 1;
    this.armWatchdog();
    await this.restart();
  }

  private async openMicrophone(): Promise<void> {
    try {
      await this.microphone.startCapture((audio) => this.handleAudio(audio));
    } catch {
      await this.recoverFromStall();
    }
  }

  private async releaseMicrophone(): Promise<void> {
    // Stopping fails when the system has already taken the microphone.
    await this.microphone.stopCapture().catch(() => undefined);
  }
}
