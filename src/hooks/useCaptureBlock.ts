import {useCallback, useEffect, useId} from 'react';

import {type AsyncValue, useAsyncValue} from './useAsyncValue';
import {useRuntime} from './useRuntime';

/** Blocks screenshots while `isNeeded`. `value` is true once the block holds. */
export function useCaptureBlock(isNeeded: boolean): AsyncValue<true> {
  const {screenCapture} = useRuntime().services;
  const key = useId();

  const blockCapture = useCallback(async (): Promise<true> => {
    await screenCapture.blockCapture(key);
    return true;
  }, [screenCapture, key]);

  useEffect(() => {
    if (!isNeeded) {
      return undefined;
    }
    return () => {
      screenCapture.allowCapture(key).catch(() => {
        // Screenshots stay blocked, which exposes nothing.
      });
    };
  }, [screenCapture, key, isNeeded]);

  return useAsyncValue(isNeeded ? blockCapture : null);
}
