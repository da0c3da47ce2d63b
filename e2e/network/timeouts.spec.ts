import {countDescriptors, killProcess} from '../testbed/processes';
import {startContinuousTransfer} from '../testbed/rates';
import {openConnection} from '../testbed/tcp';
import {exchangeDatagram, startUdpEchoServer} from '../testbed/udp';
import {expectUdpEcho} from './assertions';
import {expect, test} from './fixtures';

test('serves a client port again after its mapping expired at 60 s', async ({
  engine,
  laptop,
  internet,
}) => {
  const server = await startUdpEchoServer(internet);
  const socket = await laptop.bindUdp();
  const sendTime = performance.now();
  await exchangeDatagram(socket, server, 'first');

  await expect.poll(() => engine.countOpenFlows(), {timeout: 80_000}).toBe(0);

  expect(performance.now() - sendTime).toBeGreaterThanOrEqual(60_000);
  expect(String(await exchangeDatagram(socket, server, 'again'))).toBe('again');
});

test('releases every flow of a client that vanishes', async ({
  engine,
  laptop,
  internet,
}) => {
  const descriptorCount = countDescriptors(engine.pid);
  await openConnection(laptop, internet);
  await expectUdpEcho(laptop, internet);
  const {receiver} = await startContinuousTransfer(
    laptop,
    internet,
    'download',
  );
  await expect.poll(() => receiver.bytesRead).toBeGreaterThan(1e6);
  expect(await engine.countOpenFlows()).toBe(3);

  await killProcess(laptop.tunnel.process);

  await expect.poll(() => engine.countOpenFlows(), {timeout: 200_000}).toBe(0);
  expect(countDescriptors(engine.pid)).toBe(descriptorCount);
});
