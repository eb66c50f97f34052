/** A timeout with at most one pending callback. */
export class Timer {
  private handle: ReturnType<typeof setTimeout> | undefined;

  /** Replaces the pending callback. */
  schedule(delayMs: number, callback: () => void): void {
    this.cancel();
    this.handle = setTimeout(callback, delayMs);
  }

  cancel(): void {
    clearTimeout(this.handle);
  }
}
