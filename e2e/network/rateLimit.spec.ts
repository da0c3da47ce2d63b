import {DIRECTIONS} from '../testbed/iperf';
import {startContinuousTransfer} from '../testbed/rates';
import {expectIntactDownload, expectRate} from './assertions';
import {LAPTOP, TABLET, expect, test} from './fixtures';

const LIMIT_BITS_PER_SECOND = 4e6;
const LIMITED_PEERS = [
  {...LAPTOP, rateLimitBitsPerSecond: LIMIT_BITS_PER_SECOND},
  TABLET,
];

for (const direction of DIRECTIONS) {
  test(`limits an open ${direction} to within 10% of the rate`, async ({
    engine,
    laptop,
    internet,
  }) => {
    const {receiver} = await startContinuousTransfer(
      laptop,
      internet,
      direction,
    );
    await expect.poll(() => receiver.bytesRead).toBeGreaterThan(1e6);

    await engine.setPeers(LIMITED_PEERS);

    await expectRate(receiver, LIMIT_BITS_PER_SECOND);
  });
}

test('does not slow another client', async ({
  engine,
  laptop,
  tablet,
  internet,
}) => {
  await engine.setPeers(LIMITED_PEERS);
  const {receiver} = await startContinuousTransfer(
    laptop,
    internet,
    'download',
  );

  await expectIntactDownload(tablet, internet, 50e6);

  expect(receiver.bytesRead).toBeLessThan(10e6);
});

test('lifts the limit from an open flow', async ({
  engine,
  laptop,
  internet,
}) => {
  await engine.setPeers(LIMITED_PEERS);
  const {receiver} = await startContinuousTransfer(
    laptop,
    internet,
    'download',
  );

  await engine.setPeers([LAPTOP, TABLET]);

  // At the limit, this would take longer than the test's timeout.
  await expect.poll(() => receiver.bytesRead).toBeGreaterThan(50e6);
});
