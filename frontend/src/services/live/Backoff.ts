import { MAX_RECONNECT_DELAY_MS, MIN_RECONNECT_DELAY_MS } from '../../config/live';
import { CloseCode } from './closeCodes';

/** Exponential reconnect delays, with jitter so that phones do not all return at once. */
export class Backoff {
  private ceilingMs = MIN_RECONNECT_DELAY_MS;
  private hasProcessorFailed = false;

  takeDelayMs(closeCode: number): number {
    if (closeCode === CloseCode.processorUnavailable) this.hasProcessorFailed = true;
    const delayMs = (this.ceilingMs * (1 + Math.random())) / 2;
    this.ceilingMs = Math.min(2 * this.ceilingMs, MAX_RECONNECT_DELAY_MS);
    return delayMs;
  }

  recordFinal(): void {
    this.hasProcessorFailed = false;
    this.reset();
  }

  /** Has no effect from close code 1013 to the next final: silence is acknowledged regardless. */
  reset(): void {
    if (!this.hasProcessorFailed) this.ceilingMs = MIN_RECONNECT_DELAY_MS;
  }
}
