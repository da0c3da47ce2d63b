import {AppError, type ErrorCode} from './appError';
import {type Timer, delay, withTimeout} from './timer';

/**
 * A sequence of asynchronous steps that can be cancelled. Cancelling rejects
 * the current step, even if its promise never settles, and prevents the next.
 */
export class Operation {
  private cancellationReason: AppError | null = null;
  private readonly stepRejecters = new Set<(reason: AppError) => void>();

  constructor(readonly timer: Timer) {}

  get isCancelled(): boolean {
    return this.cancellationReason !== null;
  }

  /** The first `reason` wins. */
  cancel(reason: AppError): void {
    if (!this.cancellationReason) {
      this.cancellationReason = reason;
      this.stepRejecters.forEach(reject => reject(reason));
    }
  }

  throwIfCancelled(): void {
    if (this.cancellationReason) {
      throw this.cancellationReason;
    }
  }

  runStep<Result>(step: () => Promise<Result>): Promise<Result> {
    return new Promise((resolve, reject) => {
      this.throwIfCancelled();
      this.stepRejecters.add(reject);
      step()
        .then(resolve, reject)
        .finally(() => this.stepRejecters.delete(reject));
    });
  }

  /** Runs a step that gets the standard timeout of a system call. */
  runCall<Result>(
    operationName: string,
    call: () => Promise<Result>,
  ): Promise<Result> {
    return this.runStep(() => withTimeout(this.timer, call(), {operationName}));
  }

  delay(delayMs: number): Promise<void> {
    return this.runStep(() => delay(this.timer, delayMs));
  }

  /** Cancels this operation with TIMEOUT unless `task` settles in time. */
  async runWithTimeout<Result>(
    operationName: string,
    timeoutMs: number,
    task: () => Promise<Result>,
  ): Promise<Result> {
    const cancelTimeout = this.timer.schedule(timeoutMs, () => {
      const message = `${operationName} did not finish within ${timeoutMs} ms`;
      this.cancel(new AppError('TIMEOUT', message));
    });
    try {
      return await task();
    } finally {
      cancelTimeout();
    }
  }
}

/** The rejection of a start call whose resource was released or started anew. */
export function createSupersededError(
  code: ErrorCode,
  methodName: string,
): AppError {
  return new AppError(code, `${methodName} was superseded by a later call`);
}
