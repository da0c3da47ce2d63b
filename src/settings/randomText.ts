import type {RandomSource} from 'src/services/platformServices';

/** Lower case and digits, without the look-alikes i, l, o, 0 and 1. */
export const RANDOM_TEXT_ALPHABET = 'abcdefghjkmnpqrstuvwxyz23456789';

/** A byte at or above this limit would favour the start of the alphabet. */
const UNBIASED_BYTE_LIMIT = 256 - (256 % RANDOM_TEXT_ALPHABET.length);
const BLOCK_LENGTH = 4;
const PASSPHRASE_BLOCK_COUNT = 4;

function generateBlock(getRandomBytes: RandomSource): string {
  let block = '';
  while (block.length < BLOCK_LENGTH) {
    for (const byte of getRandomBytes(BLOCK_LENGTH - block.length)) {
      if (byte < UNBIASED_BYTE_LIMIT) {
        block += RANDOM_TEXT_ALPHABET[byte % RANDOM_TEXT_ALPHABET.length];
      }
    }
  }
  return block;
}

export function generateNameSuffix(getRandomBytes: RandomSource): string {
  return generateBlock(getRandomBytes);
}

/** Returns text such as `k7mq-2xhd-94tw-bfn3`, with 79 bits of entropy. */
export function generatePassphrase(getRandomBytes: RandomSource): string {
  return Array.from({length: PASSPHRASE_BLOCK_COUNT}, () =>
    generateBlock(getRandomBytes),
  ).join('-');
}
