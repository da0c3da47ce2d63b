import {AppError, type ErrorCode} from 'src/services/appError';
import {type Timer, delay} from 'src/services/timer';

export type ScriptedResult =
  | {kind: 'succeed'}
  /** Rejects with an AppError, or with a plain Error if `code` is absent. */
  | {kind: 'fail'; code?: ErrorCode}
  | {kind: 'delay'; delayMs: number}
  | {kind: 'hang'};

/** Logs the calls to a stand-in and decides the result of each. */
export class CallScript<MethodName extends string> {
  readonly calls: MethodName[] = [];

  private readonly nextResults = new Map<MethodName, ScriptedResult[]>();
  private readonly defaultResults = new Map<MethodName, ScriptedResult>();

  constructor(private readonly timer: Timer) {}

  /** Scripts the next calls of a method, one result for each. */
  setNextResults(methodName: MethodName, ...results: ScriptedResult[]): void {
    this.nextResults.set(methodName, results);
  }

  /** Scripts every call that has no result from `setNextResults`. */
  setDefaultResult(methodName: MethodName, result: ScriptedResult): void {
    this.defaultResults.set(methodName, result);
  }

  /** A stand-in awaits this before it acts. */
  async playCall(methodName: MethodName): Promise<void> {
    this.calls.push(methodName);
    const result =
      this.nextResults.get(methodName)?.shift() ??
      this.defaultResults.get(methodName);
    if (result?.kind === 'fail') {
      const message = `Scripted failure of ${methodName}`;
      throw result.code
        ? new AppError(result.code, message)
        : new Error(message);
    }
    if (result?.kind === 'delay') {
      await delay(this.timer, result.delayMs);
    }
    if (result?.kind === 'hang') {
      await new Promise(() => {});
    }
  }
}
