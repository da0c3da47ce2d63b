import {Operation, createSupersededError} from 'src/services/Operation';
import type {NativeSharingModule} from 'src/services/nativeSharingModule';
import type {Timer} from 'src/services/timer';

import {removeOwnGroup} from './removeOwnGroup';

const POLL_INTERVAL_MS = 1000;
const REMOVAL_TIMEOUT_MS = 5000;

/** A group that forms even later is removed as stale by the next start. */
export const LATE_GROUP_WATCH_MS = 150_000;

/**
 * Removes any group of this app that forms within LATE_GROUP_WATCH_MS, then
 * calls `onFinished`. Android cannot withdraw a creation request. The returned
 * function ends the watch early, and `onFinished` is then not called.
 */
export function watchLateGroup(
  nativeModule: NativeSharingModule,
  timer: Timer,
  onFinished: () => void,
): () => void {
  let remainingPollCount = LATE_GROUP_WATCH_MS / POLL_INTERVAL_MS;
  let isStopped = false;
  let removal: Operation | null = null;
  let cancelPoll = timer.schedule(POLL_INTERVAL_MS, removeLateGroup);

  async function removeLateGroup(): Promise<void> {
    const operation = new Operation(timer);
    removal = operation;
    try {
      await operation.runWithTimeout(
        'removeLateGroup',
        REMOVAL_TIMEOUT_MS,
        () => removeOwnGroup(nativeModule, operation),
      );
      remainingPollCount--;
    } catch {
      // A failed poll does not count, so the watch outlasts a hidden name.
    }
    if (isStopped) {
      return;
    }
    if (remainingPollCount > 0) {
      cancelPoll = timer.schedule(POLL_INTERVAL_MS, removeLateGroup);
    } else {
      onFinished();
    }
  }

  function stopWatch(): void {
    isStopped = true;
    cancelPoll();
    removal?.cancel(createSupersededError('GROUP_FAILED', 'removeLateGroup'));
  }

  return stopWatch;
}
