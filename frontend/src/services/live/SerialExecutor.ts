import { WRITE_RETRY_DELAY_MS } from '../../config/live';
import { Timer } from './Timer';

type Task = () => void | Promise<void>;

/** Runs tasks in order, one at a time. A task that fails is retried, and holds up the later ones. */
export class SerialExecutor {
  private readonly retryTimer = new Timer();
  private lastTask: Promise<void> = Promise.resolve();
  private isStopped = false;
  private cancelRetryDelay: (() => void) | null = null;

  enqueueTask(task: Task): void {
    this.lastTask = this.lastTask.then(() => this.runUntilSuccessful(task));
  }

  /** Skips the waiting tasks, and resolves when the running one has settled. */
  stop(): Promise<void> {
    this.isStopped = true;
    this.retryTimer.cancel();
    this.cancelRetryDelay?.();
    return this.lastTask;
  }

  private async runUntilSuccessful(task: Task): Promise<void> {
    while (!this.isStopped) {
      try {
        return await task();
      } catch {
        if (!this.isStopped) await this.waitForRetry();
      }
    }
  }

  private waitForRetry(): Promise<void> {
    return new Promise((resolve) => {
      this.cancelRetryDelay = resolve;
      this.retryTimer.schedule(WRITE_RETRY_DELAY_MS, resolve);
    });
  }
}
