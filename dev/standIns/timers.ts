import type {Timer} from 'src/services/timer';

export const systemTimer: Timer = {
  getTime: () => Date.now(),
  schedule(delayMs, callback) {
    const timeout = setTimeout(callback, delayMs);
    return () => clearTimeout(timeout);
  },
};

/** Resolves once every promise chain that needs no timer has finished. */
export function flushPromises(): Promise<void> {
  return new Promise(resolve => setImmediate(resolve));
}

type ScheduledCallback = {dueTime: number; callback: () => void};

/** A clock for Jest that moves only when a test advances it. */
export class ManualTimer implements Timer {
  private time = Date.UTC(2027, 0, 1);
  private readonly scheduled = new Set<ScheduledCallback>();

  getTime(): number {
    return this.time;
  }

  schedule(delayMs: number, callback: () => void): () => void {
    const entry = {dueTime: this.time + delayMs, callback};
    this.scheduled.add(entry);
    return () => this.scheduled.delete(entry);
  }

  /** Runs due callbacks in order, and lets promises settle after each. */
  async advanceTime(durationMs: number): Promise<void> {
    const endTime = this.time + durationMs;
    await flushPromises();
    for (
      let next = this.findNext(endTime);
      next;
      next = this.findNext(endTime)
    ) {
      this.scheduled.delete(next);
      this.time = next.dueTime;
      next.callback();
      await flushPromises();
    }
    this.time = endTime;
  }

  private findNext(endTime: number): ScheduledCallback | undefined {
    return [...this.scheduled]
      .filter(({dueTime}) => dueTime <= endTime)
      .sort((first, second) => first.dueTime - second.dueTime)[0];
  }
}
