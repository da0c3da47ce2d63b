import {getRandomValues} from 'expo-crypto';

/** expo-crypto's own `getRandomBytes` can use `Math.random` in a debug build. */
export function getRandomBytes(byteCount: number): Uint8Array {
  return getRandomValues(new Uint8Array(byteCount));
}
