import {generateKeyPairSync, randomBytes} from 'node:crypto';

/** Both keys are in base64, as WireGuard's tools expect them. */
export type KeyPair = {privateKey: string; publicKey: string};

export function generateKeyPair(): KeyPair {
  const {privateKey} = generateKeyPairSync('x25519');
  const {d, x} = privateKey.export({format: 'jwk'});
  return {
    privateKey: Buffer.from(d!, 'base64url').toString('base64'),
    publicKey: Buffer.from(x!, 'base64url').toString('base64'),
  };
}

export function generatePresharedKey(): string {
  return randomBytes(32).toString('base64');
}
