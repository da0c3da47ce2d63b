import {randomBytes} from 'node:crypto';

import {buildEngine} from 'dev/host/buildEngine';

import {createClientIdentity} from '../testbed/Client';
import {Engine} from '../testbed/Engine';
import type {Host} from '../testbed/Host';
import {generateKeyPair} from '../testbed/keys';
import {addFilterRule} from '../testbed/packetFilter';
import {countDescriptors, killProcess} from '../testbed/processes';
import {
  allocateServerEndpoint,
  computeHash,
  downloadAndHash,
  openConnection,
  startTcpEchoServer,
} from '../testbed/tcp';
import {expectReset, expectTcpEcho, expectUdpEcho} from './assertions';
import {LAPTOP, SERVER_KEYS, TABLET, expect, test} from './fixtures';

/** A WireGuard client starts a new handshake after 15 s without a reply. */
const RECOVERY_TIMEOUT_MS = 40_000;

function listConnectingSockets(phone: Host) {
  return phone.runScript('ss -Hnt state syn-sent');
}

test("closes a removed peer's flows before it replies", async ({
  engine,
  laptop,
  internet,
}) => {
  const descriptorCount = countDescriptors(engine.pid);
  const {serverSocket} = await openConnection(laptop, internet);
  await expectUdpEcho(laptop, internet);

  await engine.setPeers([TABLET]);

  expect(countDescriptors(engine.pid)).toBe(descriptorCount);
  await expectReset(serverSocket);
});

test("closes a removed peer's flow that is still connecting", async ({
  phone,
  internet,
  engine,
  laptop,
}) => {
  const server = allocateServerEndpoint();
  await addFilterRule(internet, 'input', `tcp dport ${server.port} drop`);
  laptop.connectTcp(server).catch(() => {});
  await expect.poll(() => listConnectingSockets(phone)).not.toBe('');

  await engine.setPeers([TABLET]);

  expect(await listConnectingSockets(phone)).toBe('');
});

test('gives nothing to a removed peer that had a session', async ({
  engine,
  laptop,
  internet,
}) => {
  await expectUdpEcho(laptop, internet);
  const server = await startTcpEchoServer(internet);

  await engine.setPeers([TABLET]);

  await expect(laptop.connectTcp(server, 2000)).rejects.toThrow('ETIMEDOUT');
});

test('keeps a transfer intact while other peers are added, rekeyed and removed', async ({
  engine,
  laptop,
  tablet,
  internet,
}) => {
  await openConnection(tablet, internet);
  const {clientSocket, serverSocket} = await openConnection(laptop, internet);
  const hash = downloadAndHash(clientSocket);
  const parts = [];

  for (const otherPeers of [
    [TABLET, createClientIdentity(2)],
    [{...TABLET, ...generateKeyPair()}],
    [],
  ]) {
    const part = randomBytes(10e6);
    parts.push(part);
    serverSocket.write(part);
    await engine.setPeers([LAPTOP, ...otherPeers]);
  }
  serverSocket.end();

  expect(await hash).toBe(computeHash(Buffer.concat(parts)));
});

test('serves a peer that is added while running', async ({
  engine,
  internet,
  startClient,
}) => {
  const newPeer = createClientIdentity(2);

  await engine.setPeers([LAPTOP, TABLET, newPeer]);

  await expectTcpEcho(await startClient(newPeer), internet);
});

test('serves only the new key of a rekeyed peer', async ({
  engine,
  laptop,
  internet,
  startClient,
}) => {
  await expectTcpEcho(laptop, internet);
  const server = await startTcpEchoServer(internet);
  const rekeyedLaptop = {...LAPTOP, ...generateKeyPair()};

  await engine.setPeers([rekeyedLaptop]);

  await expect(laptop.connectTcp(server, 2000)).rejects.toThrow('ETIMEDOUT');
  await expectTcpEcho(await startClient(rekeyedLaptop), internet);
});

test('serves a peer that is enabled again, with no change on the client', async ({
  engine,
  laptop,
  internet,
}) => {
  await expectTcpEcho(laptop, internet);

  await engine.setPeers([TABLET]);
  await engine.setPeers([LAPTOP, TABLET]);

  await expect(() => expectTcpEcho(laptop, internet)).toPass({
    timeout: RECOVERY_TIMEOUT_MS,
  });
});

test('serves a client after a restart, with no change on the client', async ({
  phone,
  internet,
  engine,
  laptop,
}) => {
  await expectTcpEcho(laptop, internet);

  await killProcess(engine.process);
  const restartedEngine = new Engine(phone, await buildEngine());
  await restartedEngine.startTunnel(SERVER_KEYS.privateKey, [LAPTOP]);

  await expect(() => expectTcpEcho(laptop, internet)).toPass({
    timeout: RECOVERY_TIMEOUT_MS,
  });
});
