import {PHONE_UPSTREAM_ADDRESS, SERVER_ADDRESS} from '../testbed/addresses';
import {openConnection, startTcpEchoServer} from '../testbed/tcp';
import {getMappedEndpoint, sendDatagram} from '../testbed/udp';
import {expectReset, expectTcpEcho, expectUdpEcho} from './assertions';
import {expect, test} from './fixtures';

const NEW_UPSTREAM_ADDRESS = '192.168.1.3';

test('refuses a connection while there is no upstream', async ({
  testbed,
  laptop,
  internet,
}) => {
  const server = await startTcpEchoServer(internet);

  await testbed.removeUpstreamAddress();

  await expect(laptop.connectTcp(server)).rejects.toThrow('ECONNREFUSED');
});

test('forwards again once the upstream is restored', async ({
  testbed,
  laptop,
  internet,
}) => {
  await testbed.removeUpstreamAddress();
  await expect(expectTcpEcho(laptop, internet)).rejects.toThrow();

  await testbed.setUpstreamAddress(PHONE_UPSTREAM_ADDRESS);

  await expectTcpEcho(laptop, internet);
  await expectUdpEcho(laptop, internet);
});

test('keeps a UDP port usable that sent while there was no upstream', async ({
  testbed,
  laptop,
  internet,
}) => {
  const socket = await laptop.bindUdp();
  const server = await internet.sockets.bindUdp({address: SERVER_ADDRESS});
  await getMappedEndpoint(socket, server);
  await testbed.removeUpstreamAddress();
  await sendDatagram(socket, server.address(), 'lost');

  await testbed.setUpstreamAddress(PHONE_UPSTREAM_ADDRESS);

  expect(await getMappedEndpoint(socket, server)).toMatchObject({
    address: PHONE_UPSTREAM_ADDRESS,
  });
});

test('resets the TCP flows of the previous upstream', async ({
  testbed,
  engine,
  laptop,
  internet,
}) => {
  const {clientSocket} = await openConnection(laptop, internet);

  await testbed.setUpstreamAddress(NEW_UPSTREAM_ADDRESS);
  await engine.closeFlows();

  await expectReset(clientSocket);
});

test('sends TCP and UDP from the new upstream address', async ({
  testbed,
  engine,
  laptop,
  internet,
}) => {
  const udpSocket = await laptop.bindUdp();
  const udpServer = await internet.sockets.bindUdp({address: SERVER_ADDRESS});
  await getMappedEndpoint(udpSocket, udpServer);

  await testbed.setUpstreamAddress(NEW_UPSTREAM_ADDRESS);
  await engine.closeFlows();

  const {serverSocket} = await openConnection(laptop, internet);
  expect(serverSocket.remoteAddress).toBe(NEW_UPSTREAM_ADDRESS);
  expect(await getMappedEndpoint(udpSocket, udpServer)).toMatchObject({
    address: NEW_UPSTREAM_ADDRESS,
  });
});
