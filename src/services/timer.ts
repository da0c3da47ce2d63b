import {AppError, type ErrorCode} from './appError';

/** A clock whose callbacks also run while the app is in the background. */
export type Timer = {
  /** Returns the wall-clock time in epoch milliseconds. */
  getTime(): number;
  /** Runs `callback` once after `delayMs`. The returned function cancels it. */
  schedule(delayMs: number, callback: () => void): () => void;
};

export const CALL_TIMEOUT_MS = 15_000;

export function delay(timer: Timer, delayMs: number): Promise<void> {
  return new Promise(resolve => {
    timer.schedule(delayMs, resolve);
  });
}

type TimeoutOptions = {
  /** Names the call in the error message. */
  operationName: string;
  timeoutMs?: number;
  errorCode?: ErrorCode;
};

/** Settles like `promise`, or rejects with an AppError after `timeoutMs`. */
export function withTimeout<Result>(
  timer: Timer,
  promise: Promise<Result>,
  {
    operationName,
    timeoutMs = CALL_TIMEOUT_MS,
    errorCode = 'TIMEOUT',
  }: TimeoutOptions,
): Promise<Result> {
  return new Promise((resolve, reject) => {
    const cancelTimeout = timer.schedule(timeoutMs, () => {
      const message = `${operationName} did not finish within ${timeoutMs} ms`;
      reject(new AppError(errorCode, message));
    });
    promise.then(resolve, reject).finally(cancelTimeout);
  });
}
