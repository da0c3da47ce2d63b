import {type Timer, delay, withTimeout} from 'src/services/timer';

const RETRY_DELAY_MS = 5000;

/**
 * Repeats `release` until it succeeds. A resource that arrives after the
 * cleanup has no caller left to report a failure to.
 */
export async function releaseLateResource(
  timer: Timer,
  release: () => Promise<void>,
): Promise<void> {
  while (true) {
    try {
      return await withTimeout(timer, release(), {
        operationName: 'releaseLateResource',
      });
    } catch {
      await delay(timer, RETRY_DELAY_MS);
    }
  }
}
