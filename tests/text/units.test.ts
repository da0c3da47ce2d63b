import {formatBytes, formatRate} from 'src/text/units';

test.each([
  [0, '0 kbps'],
  [60_000, '480 kbps'],
  [124_990, '1.0 Mbps'],
  [450_000, '3.6 Mbps'],
  [6_025_000, '48.2 Mbps'],
  [18_750_000, '150 Mbps'],
  [150_000_000, '1.20 Gbps'],
])('formats %d bytes per second as %s', (bytesPerSecond, expected) => {
  expect(formatRate(bytesPerSecond)).toBe(expected);
});

test.each([
  [0, '0 kB'],
  [999_900, '1.0 MB'],
  [126_000_000, '126 MB'],
  [1_840_000_000, '1.84 GB'],
  [2_500_000_000_000, '2.50 TB'],
])('formats %d bytes as %s', (byteCount, expected) => {
  expect(formatBytes(byteCount)).toBe(expected);
});
