import {randomBytes} from 'node:crypto';

import {
  RANDOM_TEXT_ALPHABET,
  generatePassphrase,
} from 'src/settings/randomText';

test('generates four blocks without look-alike characters', () => {
  expect(generatePassphrase(randomBytes)).toMatch(
    /^([a-hjkmnp-z2-9]{4}-){3}[a-hjkmnp-z2-9]{4}$/,
  );
});

test('uses every character equally often when every byte is equally frequent', () => {
  let nextByte = 0;
  const getCyclicBytes = (byteCount: number) =>
    Uint8Array.from({length: byteCount}, () => nextByte++ % 256);

  const text = Array.from(RANDOM_TEXT_ALPHABET, () =>
    generatePassphrase(getCyclicBytes),
  ).join('');

  const counts = Array.from(
    RANDOM_TEXT_ALPHABET,
    character => text.split(character).length - 1,
  );
  expect(new Set(counts)).toEqual(new Set([16]));
});
