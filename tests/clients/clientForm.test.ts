import {clientFormSchema} from 'src/clients/clientForm';

const parseName = (name: string) =>
  clientFormSchema.safeParse({name, deviceType: 'other'});

test.each([
  ['  Laptop ', 'Laptop'],
  ['Work\r\nlaptop', 'Work laptop'],
  ['Work\t\u00a0laptop\u0000', 'Work laptop'],
  ['👩‍💻', '👩‍💻'],
  ['🎮'.repeat(200), '🎮'.repeat(200)],
])('reads the name %j as %j', (typed, expected) => {
  expect(parseName(typed).data?.name).toBe(expected);
});

test.each(['', '   ', '\n', '\u200b'])('rejects the blank name %j', name => {
  expect(parseName(name).error?.issues[0]?.message).toBe(
    'Enter a name for this client.',
  );
});

test('rejects a 201-character name', () => {
  expect(parseName('x'.repeat(201)).error?.issues[0]?.message).toBe(
    'Use at most 200 characters. This one has 201.',
  );
});
