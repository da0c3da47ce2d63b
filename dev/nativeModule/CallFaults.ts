import type {NativeSharingModule} from 'src/services/nativeSharingModule';
import {type Timer, delay} from 'src/services/timer';

export type AsyncMethodName = {
  [Name in keyof NativeSharingModule]: NativeSharingModule[Name] extends (
    ...args: never[]
  ) => Promise<unknown>
    ? Name
    : never;
}[keyof NativeSharingModule];

export type CallFault =
  /** The call has no effect and rejects. */
  | {kind: 'reject'; message?: string}
  /** The call has no effect and never settles. */
  | {kind: 'hang'}
  /** The call has its effect and never settles. */
  | {kind: 'loseResult'}
  /** The call has its effect at once and settles after `delayMs`. */
  | {kind: 'delayResult'; delayMs: number}
  /** The call has its effect and settles after `delayMs`. */
  | {kind: 'delay'; delayMs: number};

export function createPendingPromise(): Promise<never> {
  return new Promise(() => {});
}

/** Faults for the next calls of each native method, one fault a call. */
export class CallFaults {
  /** Precedes every call, so that events can fall between two calls. */
  latencyMs = 0;

  private readonly queues = new Map<AsyncMethodName, CallFault[]>();

  constructor(private readonly timer: Timer) {}

  inject(methodName: AsyncMethodName, fault: CallFault): void {
    this.queues.set(methodName, [
      ...(this.queues.get(methodName) ?? []),
      fault,
    ]);
  }

  clear(): void {
    this.queues.clear();
  }

  async runCall<Result>(
    methodName: AsyncMethodName,
    call: () => Result | Promise<Result>,
  ): Promise<Result> {
    const fault = this.queues.get(methodName)?.shift();
    if (this.latencyMs > 0) {
      await delay(this.timer, this.latencyMs);
    }
    switch (fault?.kind) {
      case undefined:
        return call();
      case 'reject':
        throw new Error(fault.message ?? `Injected failure of ${methodName}`);
      case 'hang':
        return createPendingPromise();
      case 'loseResult':
        await call();
        return createPendingPromise();
      case 'delayResult': {
        const result = await call();
        await delay(this.timer, fault.delayMs);
        return result;
      }
      case 'delay':
        await delay(this.timer, fault.delayMs);
        return call();
    }
  }
}
