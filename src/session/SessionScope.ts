import {type Timer, withTimeout} from 'src/services/timer';

/**
 * The lifetime of one session. After `close`, work that is still under way
 * throws at its next step, so it cannot touch the cleanup or a newer session.
 */
export class SessionScope {
  private isOpen = true;

  constructor(private readonly timer: Timer) {}

  close(): void {
    this.isOpen = false;
  }

  assertOpen(): void {
    if (!this.isOpen) {
      throw new Error('The session has ended');
    }
  }

  /** Makes a system call with the standard timeout, unless the session has ended. */
  async runCall<Result>(
    operationName: string,
    call: () => Promise<Result>,
  ): Promise<Result> {
    this.assertOpen();
    return withTimeout(this.timer, call(), {operationName});
  }
}
