import * as fc from 'fast-check';

import {
  DATA_SCALE,
  type LimitField,
  SPEED_SCALE,
  formatLimit,
  limitsFormSchema,
  toLimitsForm,
} from 'src/clients/limitsForm';

const NO_LIMIT: LimitField = {isEnabled: false, amount: '', unit: 'large'};

const parseDataLimit = (amount: string, unit: LimitField['unit'] = 'large') =>
  limitsFormSchema.safeParse({
    speedLimitBitsPerSecond: NO_LIMIT,
    dataLimitBytes: {isEnabled: true, amount, unit},
  });

test.each(['1.5', '1,5', ' 1.50 ', '１．５'])(
  'reads %j GB as 1.5 GB',
  amount => {
    expect(parseDataLimit(amount).data?.dataLimitBytes).toBe(1_500_000_000);
  },
);

test.each([',5', '0.500'])('reads %j GB as 500 MB', amount => {
  expect(parseDataLimit(amount).data?.dataLimitBytes).toBe(500_000_000);
});

test('reads a speed in Mbps as bits per second', () => {
  const limits = limitsFormSchema.parse({
    speedLimitBitsPerSecond: {isEnabled: true, amount: '2,5', unit: 'large'},
    dataLimitBytes: NO_LIMIT,
  });

  expect(limits.speedLimitBitsPerSecond).toBe(2_500_000);
});

test('ignores the text of a limit that is turned off', () => {
  const limits = limitsFormSchema.parse({
    speedLimitBitsPerSecond: {...NO_LIMIT, amount: 'abc'},
    dataLimitBytes: NO_LIMIT,
  });

  expect(limits.speedLimitBitsPerSecond).toBeUndefined();
});

test.each(['1,500', '1.500'])('rejects the ambiguous amount %j', amount => {
  expect(parseDataLimit(amount, 'small').error?.issues[0]?.message).toBe(
    `“${amount}” can be read two ways. Write 1500, or use up to two decimals.`,
  );
});

test.each(['', 'abc', '-1', '1e3', '1.2.3', '0x10'])(
  'rejects the amount %j',
  amount => {
    expect(parseDataLimit(amount).error?.issues[0]).toMatchObject({
      path: ['dataLimitBytes', 'amount'],
      message: 'Enter a number, such as 5 or 1.5.',
    });
  },
);

test.each(['0', '0.0001', '1001'])('rejects %s GB as out of range', amount => {
  expect(parseDataLimit(amount).error?.issues[0]?.message).toBe(
    'Choose a limit from 1 MB to 1000 GB.',
  );
});

test('saves an opened form unchanged', () => {
  fc.assert(
    fc.property(fc.integer({min: 10_000, max: 1e8}), hundredths => {
      const limits = {
        speedLimitBitsPerSecond: hundredths * 10,
        dataLimitBytes: hundredths * 10_000,
      };
      expect(limitsFormSchema.parse(toLimitsForm(limits))).toEqual(limits);
    }),
    {seed: 1},
  );
});

test.each([
  [1_500_000_000, DATA_SCALE, '1.5 GB'],
  [1_234_000_000, DATA_SCALE, '1234 MB'],
  [500_000, SPEED_SCALE, '500 kbps'],
])('formats the limit %d', (limit, scale, expected) => {
  expect(formatLimit(limit, scale)).toBe(expected);
});
