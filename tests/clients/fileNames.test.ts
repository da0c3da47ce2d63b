import * as fc from 'fast-check';

import {getConfigurationFileName} from 'src/clients/fileNames';

const createClient = (name: string, hostNumber = 2) => ({
  name,
  tunnelAddress: `10.66.0.${hostNumber}`,
});
const anyName = fc.string({unit: 'binary', maxLength: 200});
const anyHostNumber = fc.integer({min: 2, max: 254});

test.each([
  ['Laptop', 'Laptop-2.conf'],
  ["Bob's Steam Deck", 'Bobs-Steam-De-2.conf'],
  ['Bob’s iPad', 'Bobs-iPad-2.conf'],
  ['Zoë’s Büro-PC', 'Zoes-Buro-PC-2.conf'],
  ['Ноутбук', 'Noutbuk-2.conf'],
  ['日本語', 'tunnel-2.conf'],
  ['CON', 'CON-2.conf'],
  ['../x', 'x-2.conf'],
  ['-rf', 'rf-2.conf'],
  ['🎮', 'tunnel-2.conf'],
  ['Kitchen iPad mini', 'Kitchen-iPad-2.conf'],
  ['x'.repeat(200), 'xxxxxxxxxxxxx-2.conf'],
])('names the file of %j %s', (name, expected) => {
  expect(getConfigurationFileName(createClient(name))).toBe(expected);
});

test('gives the work VPN variant its own name', () => {
  expect(getConfigurationFileName(createClient('Laptop'), 'workVpn')).toBe(
    'Laptop-2-vpn.conf',
  );
});

test('gives every name a file name that all WireGuard clients import', () => {
  const anyVariant = fc.constantFrom('standard', 'workVpn');
  fc.assert(
    fc.property(anyName, anyHostNumber, anyVariant, (name, host, variant) => {
      expect(
        getConfigurationFileName(createClient(name, host), variant),
      ).toMatch(/^[A-Za-z0-9][A-Za-z0-9-]{0,14}\.conf$/);
    }),
    {seed: 1},
  );
});

test('gives clients whose names reduce to the same text different file names', () => {
  const fileNames = ['日本語', '中文', 'tunnel'].map((name, index) =>
    getConfigurationFileName(createClient(name, index + 2)),
  );

  expect(fileNames).toEqual([
    'tunnel-2.conf',
    'tunnel-3.conf',
    'tunnel-4.conf',
  ]);
});
