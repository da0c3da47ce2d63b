import {setTimeout as sleep} from 'node:timers/promises';

const POLL_INTERVAL_MS = 10;

/** Polls `isSatisfied` and rejects, naming `description`, after `timeoutMs`. */
export async function waitUntil(
  description: string,
  isSatisfied: () => boolean | Promise<boolean>,
  timeoutMs: number = 15_000,
): Promise<void> {
  const deadline = performance.now() + timeoutMs;
  while (!(await isSatisfied())) {
    if (performance.now() > deadline) {
      throw new Error(`Timed out after ${timeoutMs} ms: ${description}`);
    }
    await sleep(POLL_INTERVAL_MS);
  }
}
