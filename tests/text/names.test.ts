import {shortenName} from 'src/text/names';

test('keeps a name of 32 characters', () => {
  expect(shortenName('n'.repeat(32))).toBe('n'.repeat(32));
});

test('shortens a longer name without splitting a surrogate pair', () => {
  expect(shortenName('🎮'.repeat(33))).toBe(`${'🎮'.repeat(31)}…`);
});
