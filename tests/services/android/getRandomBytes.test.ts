import {getRandomBytes} from 'src/services/android/getRandomBytes';

jest.mock('expo-crypto', () => ({
  getRandomValues: (bytes: Uint8Array) => bytes.fill(7),
}));

test('takes every byte from getRandomValues', () => {
  expect(getRandomBytes(3)).toEqual(Uint8Array.of(7, 7, 7));
});
