import {x25519} from '@noble/curves/ed25519.js';
import {base64} from '@scure/base';

import type {RandomSource} from 'src/services/platformServices';

const KEY_BYTE_COUNT = 32;

/** Both keys are in base64, as in a WireGuard configuration. */
export type KeyPair = {privateKey: string; publicKey: string};

/** The private key is stored unclamped: X25519 clamps it on every use. */
export function generateKeyPair(getRandomBytes: RandomSource): KeyPair {
  const privateKey = getRandomBytes(KEY_BYTE_COUNT);
  return {
    privateKey: base64.encode(privateKey),
    publicKey: base64.encode(x25519.getPublicKey(privateKey)),
  };
}

export function generatePresharedKey(getRandomBytes: RandomSource): string {
  return base64.encode(getRandomBytes(KEY_BYTE_COUNT));
}
