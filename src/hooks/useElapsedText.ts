import {useSyncExternalStore} from 'react';

import {useIsScreenVisible} from './useIsScreenVisible';
import {useRuntime} from './useRuntime';

const REFRESH_INTERVAL_MS = 1000;

// One interval serves all listeners, so that a list renders once a second and
// not once for each row.
const clockListeners = new Set<() => void>();
let clockInterval: ReturnType<typeof setInterval> | undefined;

function subscribeToClock(onChange: () => void): () => void {
  if (clockListeners.size === 0) {
    clockInterval = setInterval(
      () => clockListeners.forEach(listener => listener()),
      REFRESH_INTERVAL_MS,
    );
  }
  clockListeners.add(onChange);
  return () => {
    clockListeners.delete(onChange);
    if (clockListeners.size === 0) {
      clearInterval(clockInterval);
    }
  };
}

function subscribeToNothing(): () => void {
  return () => {};
}

/**
 * Formats the time elapsed since `time`, or returns null without one. It
 * re-renders only when the text changes, and only on a visible screen.
 */
export function useElapsedText(
  time: number | null,
  formatElapsed: (elapsedMs: number) => string,
): string | null {
  const {timer} = useRuntime().services;
  const isTicking = useIsScreenVisible() && time !== null;
  return useSyncExternalStore(
    isTicking ? subscribeToClock : subscribeToNothing,
    () => (time === null ? null : formatElapsed(timer.getTime() - time)),
  );
}
