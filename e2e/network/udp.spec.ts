import {SECOND_SERVER_ADDRESS, SERVER_ADDRESS} from '../testbed/addresses';
import {setLinkRate} from '../testbed/linkConditions';
import {startContinuousTransfer} from '../testbed/rates';
import {getMappedEndpoint, startUdpEchoServer} from '../testbed/udp';
import {runUdpStream} from '../testbed/udpStream';
import {expectUdpEcho} from './assertions';
import {expect, test} from './fixtures';

for (const byteCount of [0, 1392, 1472, 4000, 65_507]) {
  test(`echoes a datagram of ${byteCount} bytes`, async ({
    laptop,
    internet,
  }) => {
    await expectUdpEcho(laptop, internet, byteCount);
  });
}

test('uses one upstream port for all destinations of a client port', async ({
  laptop,
  internet,
}) => {
  const socket = await laptop.bindUdp();
  const first = await internet.sockets.bindUdp({address: SERVER_ADDRESS});
  const second = await internet.sockets.bindUdp({
    address: SECOND_SERVER_ADDRESS,
  });

  expect(await getMappedEndpoint(socket, second)).toEqual(
    await getMappedEndpoint(socket, first),
  );
});

test('keeps a call going beside a download that fills the link', async ({
  testbed,
  laptop,
  internet,
}) => {
  await setLinkRate(testbed, 100);
  const server = await startUdpEchoServer(internet);
  const socket = await laptop.bindUdp();
  const {receiver} = await startContinuousTransfer(
    laptop,
    internet,
    'download',
  );
  await expect.poll(() => receiver.bytesRead).toBeGreaterThan(5e6);

  const call = await runUdpStream(socket, server, {
    packetsPerSecond: 50,
    seconds: 4,
  });

  // 1% of 200 packets, which the link's own queue may drop.
  expect(call.lostCount).toBeLessThanOrEqual(2);
});
