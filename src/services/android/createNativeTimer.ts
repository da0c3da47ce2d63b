import type {NativeSharingModule} from 'src/services/nativeSharingModule';
import type {Timer} from 'src/services/timer';

type TimerModule = Pick<
  NativeSharingModule,
  'addListener' | 'startTimer' | 'cancelTimer'
>;

/** React Native suspends `setTimeout` while the activity is paused. */
export function createNativeTimer(nativeModule: TimerModule): Timer {
  const callbacks = new Map<number, () => void>();
  let nextTimerId = 1;

  nativeModule.addListener('timerFired', ({timerId}) => {
    const callback = callbacks.get(timerId);
    callbacks.delete(timerId);
    callback?.();
  });

  return {
    getTime: () => Date.now(),
    schedule(delayMs, callback) {
      const timerId = nextTimerId++;
      callbacks.set(timerId, callback);
      nativeModule.startTimer(timerId, delayMs);
      return () => {
        if (callbacks.delete(timerId)) {
          nativeModule.cancelTimer(timerId);
        }
      };
    },
  };
}
