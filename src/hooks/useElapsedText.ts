import {useSyncExternalStore} from 'react';

import {useIsScreenVisible} from './useIsScreenVisible';
import {useRuntime} from './useRuntime';

const REFRESH_INTERVAL_MS = 1000;

function subscribeToClock(onChange: () => void): () => void {
  const interval = setInterval(onChange, REFRESH_INTERVAL_MS);
  return () => clearInterval(interval);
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
