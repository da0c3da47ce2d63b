import {createClientIdentity} from '../testbed/Client';
import {
  GROUP_OWNER_ADDRESS,
  PHONE_UPSTREAM_ADDRESS,
  SECOND_SERVER_ADDRESS,
  SERVER_ADDRESS,
  TUNNEL_PORT,
  TUNNEL_SUBNET,
} from '../testbed/addresses';
import {generateKeyPair, generatePresharedKey} from '../testbed/keys';
import {addOutputCounter} from '../testbed/packetFilter';
import {openConnection, startTcpEchoServer} from '../testbed/tcp';
import {getMappedEndpoint, receiveDatagram, sendDatagram} from '../testbed/udp';
import {LAPTOP, TABLET, expect, test} from './fixtures';

const REJECTED_IDENTITIES = {
  'a wrong private key': {...LAPTOP, ...generateKeyPair()},
  'a wrong preshared key': {...LAPTOP, presharedKey: generatePresharedKey()},
  'no preshared key': {...LAPTOP, presharedKey: undefined},
  'no peer entry': createClientIdentity(2),
};

for (const [name, identity] of Object.entries(REJECTED_IDENTITIES)) {
  test(`gives nothing to a client with ${name}`, async ({
    phone,
    internet,
    startClient,
  }) => {
    const server = await startTcpEchoServer(internet);
    const countSentPackets = await addOutputCounter(phone, server.port);
    const client = await startClient(identity);

    await expect(client.connectTcp(server, 2000)).rejects.toThrow('ETIMEDOUT');

    expect(await client.getReceivedBytes()).toBe(0);
    expect(await countSentPackets()).toBe(0);
  });
}

test("drops a packet that has another client's source address", async ({
  internet,
  startClient,
}) => {
  const tablet = await startClient(TABLET);
  await tablet.host.runScript(
    `ip address add ${LAPTOP.tunnelAddress}/32 dev ${tablet.tunnel.name}`,
  );
  const spoofingSocket = await tablet.host.sockets.bindUdp({
    address: LAPTOP.tunnelAddress,
  });
  const ownSocket = await tablet.bindUdp();
  const server = await internet.sockets.bindUdp({address: SERVER_ADDRESS});
  const firstDatagram = receiveDatagram(server);

  await sendDatagram(spoofingSocket, server.address(), 'spoofed source');
  await sendDatagram(ownSocket, server.address(), 'own source');

  expect(String((await firstDatagram).payload)).toBe('own source');
});

test('drops UDP from an address that the client has not sent to', async ({
  laptop,
  internet,
}) => {
  const socket = await laptop.bindUdp();
  const contacted = await internet.sockets.bindUdp({address: SERVER_ADDRESS});
  const uncontacted = await internet.sockets.bindUdp({
    address: SECOND_SERVER_ADDRESS,
  });
  const mapping = await getMappedEndpoint(socket, contacted);
  const firstDatagram = receiveDatagram(socket);

  await sendDatagram(uncontacted, mapping, 'unsolicited');
  await sendDatagram(contacted, mapping, 'reply');

  expect(String((await firstDatagram).payload)).toBe('reply');
});

test("passes no inbound TCP connection to a client's listener", async ({
  laptop,
  internet,
}) => {
  const listener = {address: LAPTOP.tunnelAddress, port: 8080};
  await laptop.host.sockets.listenTcp(listener, socket => socket.end());
  const {serverSocket} = await openConnection(laptop, internet);
  await internet.runScript(
    `ip route add ${TUNNEL_SUBNET} via ${PHONE_UPSTREAM_ADDRESS}`,
  );

  for (const destination of [
    listener,
    {address: PHONE_UPSTREAM_ADDRESS, port: listener.port},
    {address: PHONE_UPSTREAM_ADDRESS, port: serverSocket.remotePort!},
  ]) {
    await expect(
      internet.sockets.connectTcp(destination, {timeoutMs: 1000}),
    ).rejects.toThrow(/ETIMEDOUT|ECONNREFUSED/);
  }
});

test("listens only on the group owner's address", async ({
  phone,
  engine: _engine,
}) => {
  const listeners = await phone.runScript(`ss -Hlntu | awk '{print $1, $5}'`);

  expect(listeners).toBe(`udp ${GROUP_OWNER_ADDRESS}:${TUNNEL_PORT}\n`);
});
