import type {Client} from '../testbed/Client';
import type {Engine} from '../testbed/Engine';
import type {Host} from '../testbed/Host';
import {
  GROUP_OWNER_ADDRESS,
  PHONE_UPSTREAM_ADDRESS,
  SECOND_SERVER_ADDRESS,
  SERVER_ADDRESS,
  TUNNEL_SERVER_ADDRESS,
} from '../testbed/addresses';
import {addOutputCounter} from '../testbed/packetFilter';
import {
  exchangeDatagram,
  sendDatagram,
  startUdpEchoServer,
} from '../testbed/udp';
import {expectUdpEcho} from './assertions';
import {TABLET, expect, test} from './fixtures';

const PORT = 8080;

const UNICAST_DESTINATIONS = {
  "the phone's loopback": '127.0.0.1',
  "the phone's group address": GROUP_OWNER_ADDRESS,
  "the phone's tunnel address": TUNNEL_SERVER_ADDRESS,
  "the phone's upstream address": PHONE_UPSTREAM_ADDRESS,
  "another client's tunnel address": TABLET.tunnelAddress,
  'another address in the group': '192.168.49.3',
  'a link-local address': '169.254.10.10',
  '0.0.0.0/8': '0.1.2.3',
};

const GROUP_DESTINATIONS = {
  multicast: '239.1.2.3',
  broadcast: '255.255.255.255',
  "the upstream network's broadcast address": '192.168.1.255',
};

async function countBlockedPackets(engine: Engine) {
  return (await engine.getStats()).drops.blockedDestinationCount;
}

async function expectUdpBlocked(
  {engine, laptop}: {engine: Engine; laptop: Client},
  address: string,
) {
  const previousCount = await countBlockedPackets(engine);
  const socket = await laptop.bindUdp();
  socket.setBroadcast(true);
  await sendDatagram(socket, {address, port: PORT}, 'blocked');
  await expect.poll(() => countBlockedPackets(engine)).toBe(previousCount + 1);
}

async function expectTcpBlocked(
  {engine, laptop}: {engine: Engine; laptop: Client},
  address: string,
) {
  const previousCount = await countBlockedPackets(engine);
  await expect(laptop.connectTcp({address, port: PORT}, 500)).rejects.toThrow();
  await expect
    .poll(() => countBlockedPackets(engine))
    .toBeGreaterThan(previousCount);
}

/** Listens on every address of the phone, and counts what the phone sends. */
async function startPhoneServices(phone: Host) {
  const endpoint = {address: '0.0.0.0', port: PORT};
  await phone.sockets.listenTcp(endpoint, socket => socket.pipe(socket));
  await startUdpEchoServer(phone, endpoint);
  return addOutputCounter(phone, PORT);
}

test.beforeEach(async ({laptop, internet}) => {
  await laptop.routeLoopbackToTunnel();
  await expectUdpEcho(laptop, internet);
});

test('sends packets to a destination that is not blocked', async ({
  phone,
  laptop,
}) => {
  const countSentPackets = await startPhoneServices(phone);
  const destination = {address: SERVER_ADDRESS, port: PORT};

  await sendDatagram(await laptop.bindUdp(), destination, 'allowed');

  await expect.poll(countSentPackets).toBe(1);
});

for (const [name, address] of Object.entries(UNICAST_DESTINATIONS)) {
  test(`blocks ${name}`, async ({phone, engine, laptop}) => {
    const countSentPackets = await startPhoneServices(phone);

    await expectUdpBlocked({engine, laptop}, address);
    await expectTcpBlocked({engine, laptop}, address);

    expect(await countSentPackets()).toBe(0);
  });
}

for (const [name, address] of Object.entries(GROUP_DESTINATIONS)) {
  test(`blocks ${name}`, async ({phone, engine, laptop}) => {
    const countSentPackets = await startPhoneServices(phone);

    await expectUdpBlocked({engine, laptop}, address);

    expect(await countSentPackets()).toBe(0);
  });
}

test('blocks an address that the phone gets after the start', async ({
  phone,
  internet,
  engine,
  laptop,
}) => {
  const address = SECOND_SERVER_ADDRESS;
  const server = await startUdpEchoServer(internet, {address, port: PORT});
  await exchangeDatagram(await laptop.bindUdp(), server, 'allowed so far');
  const countSentPackets = await startPhoneServices(phone);

  await phone.runScript(`ip address add ${address}/32 dev upstream0`);

  await expectUdpBlocked({engine, laptop}, address);
  await expectTcpBlocked({engine, laptop}, address);
  expect(await countSentPackets()).toBe(0);
});

test('blocks the phone as the second destination of an open UDP mapping', async ({
  phone,
  internet,
  engine,
  laptop,
}) => {
  const countSentPackets = await startPhoneServices(phone);
  const socket = await laptop.bindUdp();
  await exchangeDatagram(socket, await startUdpEchoServer(internet), 'allowed');

  const destination = {address: PHONE_UPSTREAM_ADDRESS, port: PORT};
  await sendDatagram(socket, destination, 'blocked');

  await expect.poll(() => countBlockedPackets(engine)).toBe(1);
  expect(await countSentPackets()).toBe(0);
});
