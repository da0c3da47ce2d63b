import {type SettingsForm, settingsFormSchema} from 'src/settings/settingsForm';

const parseForm = (fields: Partial<SettingsForm>) =>
  settingsFormSchema.safeParse({
    band: '2.4',
    nameSuffix: 'home',
    passphrase: 'correct horse',
    tunnelPort: '51820',
    ...fields,
  });
const getMessage = (fields: Partial<SettingsForm>) =>
  parseForm(fields).error?.issues[0]?.message;

describe('the passphrase', () => {
  test.each(['12345678', 'x'.repeat(63), '  spaces  ', '\\;,:"\'~ {}'])(
    'is kept exactly as %j',
    passphrase => {
      expect(parseForm({passphrase}).data?.passphrase).toBe(passphrase);
    },
  );

  test('is rejected with 7 characters', () => {
    expect(getMessage({passphrase: '1234567'})).toBe(
      'Use at least 8 characters. This one has 7.',
    );
  });

  test('is rejected with 64 characters', () => {
    expect(getMessage({passphrase: 'x'.repeat(64)})).toBe(
      'Use at most 63 characters. This one has 64.',
    );
  });

  test.each([
    ['it’s a secret', 'the curly quote ’'],
    ['caf\u00e9 au lait', '“é”'],
    ['cafe\u0301 au lait', '“é”'],
    ['273 \u212aelvin', '“\u212a”'],
    ['party 🎉 time', '“🎉”'],
    ['no\u00a0break space', 'the invisible character U+00A0'],
    ['line\nbreak', 'the invisible character U+000A'],
  ])('%j gets a message that names %s', (passphrase, description) => {
    expect(getMessage({passphrase})).toContain(`allow ${description}.`);
  });
});

describe('the name suffix', () => {
  test('is trimmed', () => {
    expect(parseForm({nameSuffix: ' My-Phone '}).data?.nameSuffix).toBe(
      'My-Phone',
    );
  });

  test.each([
    ['', 'Enter a name for the network.'],
    ['x'.repeat(21), 'Use at most 20 characters. This one has 21.'],
    ['my phone', 'Remove the space.'],
    ['my_phone', 'Remove “_”.'],
  ])('%j is rejected', (nameSuffix, expectedMessage) => {
    expect(getMessage({nameSuffix})).toContain(expectedMessage);
  });
});

describe('the port', () => {
  test.each([
    [' 1024 ', '1024'],
    ['65535', '65535'],
    ['５１８２０', '51820'],
  ])('%j is read as %s', (tunnelPort, expected) => {
    expect(parseForm({tunnelPort}).data?.tunnelPort).toBe(expected);
  });

  test.each(['', '1023', '65536', '5182.5', '2e3', '0x1000', '-2000'])(
    '%j is rejected',
    tunnelPort => {
      expect(getMessage({tunnelPort})).toBe(
        'Use a whole number from 1024 to 65535.',
      );
    },
  );
});
