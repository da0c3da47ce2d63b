import dnsPacket, {type Packet} from 'dns-packet';
import {createSocket} from 'node:dgram';
import {once} from 'node:events';
import {type AddressInfo, createServer} from 'node:net';

import {resolveDns} from './resolveDns';

const QUERY = dnsPacket
  .encode({
    type: 'query',
    id: 7,
    questions: [{type: 'A', name: 'files.example'}],
  })
  .toString('base64');
const RESPONSE: Packet = {
  type: 'response',
  id: 7,
  answers: [{type: 'A', name: 'files.example', data: '203.0.113.10'}],
};
const TRUNCATED_RESPONSE: Packet = {
  type: 'response',
  id: 7,
  flags: dnsPacket.TRUNCATED_RESPONSE,
};

const openServers: {close(): void}[] = [];

/** Gives RESPONSE over TCP, and `udpResponse`, if any, over UDP. */
async function startDnsServer(udpResponse: Packet | null) {
  const tcpServer = createServer(socket =>
    socket.once('data', () => socket.end(dnsPacket.streamEncode(RESPONSE))),
  );
  await once(tcpServer.listen(0, '127.0.0.1'), 'listening');
  const {port} = tcpServer.address() as AddressInfo;
  const udpSocket = createSocket('udp4', (_, sender) => {
    if (udpResponse) {
      udpSocket.send(
        dnsPacket.encode(udpResponse),
        sender.port,
        sender.address,
      );
    }
  });
  await once(udpSocket.bind(port, '127.0.0.1'), 'listening');
  openServers.push(tcpServer, udpSocket);
  return `127.0.0.1:${port}`;
}

function encodeResponse() {
  return dnsPacket.encode(RESPONSE).toString('base64');
}

afterEach(() => openServers.splice(0).forEach(server => server.close()));

it("returns the server's response unchanged", async () => {
  const server = await startDnsServer(RESPONSE);
  expect(await resolveDns(QUERY, [server])).toBe(encodeResponse());
});

it('repeats a query over TCP when its response is truncated', async () => {
  const server = await startDnsServer(TRUNCATED_RESPONSE);
  expect(await resolveDns(QUERY, [server])).toBe(encodeResponse());
});

it('tries the next server when the first is silent', async () => {
  const servers = [await startDnsServer(null), await startDnsServer(RESPONSE)];
  expect(await resolveDns(QUERY, servers)).toBe(encodeResponse());
});

it('has no resolver of its own', async () => {
  await expect(resolveDns(QUERY, [])).rejects.toThrow('None of 0 configured');
});
