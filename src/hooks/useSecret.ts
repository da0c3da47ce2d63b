import {type AsyncValue, useAsyncValue} from './useAsyncValue';
import {useCaptureBlock} from './useCaptureBlock';

/**
 * Blocks screenshots, then reads a secret into component state. `readSecret`
 * must be memoized; null drops the secret and lifts the block.
 */
export function useSecret(
  readSecret: (() => Promise<string>) | null,
): AsyncValue<string> {
  const block = useCaptureBlock(readSecret !== null);
  const secret = useAsyncValue(block.value ? readSecret : null);
  return block.value ? secret : {...block, value: null};
}
