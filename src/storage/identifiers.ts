import {hex} from '@scure/base';

import type {RandomSource} from 'src/services/platformServices';

const IDENTIFIER_BYTE_COUNT = 12;

export function generateIdentifier(getRandomBytes: RandomSource): string {
  return hex.encode(getRandomBytes(IDENTIFIER_BYTE_COUNT));
}
