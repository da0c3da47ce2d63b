import {SECOND_SERVER_ADDRESS, SERVER_ADDRESS} from '../testbed/addresses';
import {getMappedEndpoint} from '../testbed/udp';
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
