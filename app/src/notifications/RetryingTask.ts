import pLimit from 'p-limit';
import { getRetryDelayMs } from './retryDelay';

/** Runs `action` one call at a time, and repeats a failed call while `shouldRetry` returns true. */
export class RetryingTask {
  private readonly runExclusively = pLimit(1);
  private queuedRun: Promise<void> | null = null;
  private retryCount = 0;
  private retryTimer: ReturnType<typeof setTimeout> | undefined;

  constructor(
    private readonly action: () => Promise<void>,
    private readonly shouldRetry: () => boolean,
  ) {}

  /** Resolves when a run that starts after this call has ended. Calls during a run share the next one. Never rejects. */
  requestRun(): Promise<void> {
    this.queuedRun ??= this.runExclusively(() => this.runAction());
    return this.queuedRun;
  }

  private async runAction(): Promise<void> {
    this.queuedRun = null;
    clearTimeout(this.retryTimer);
    try {
      await this.action();
      this.retryCount = 0;
    } catch {
      this.scheduleRetry();
    }
  }

  private scheduleRetry(): void {
    this.retryTimer = setTimeout(() => {
      if (this.shouldRetry()) {
        this.requestRun();
      }
    }, getRetryDelayMs(this.retryCount));
    this.retryCount += 1;
  }
}
