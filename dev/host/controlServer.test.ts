import {once} from 'node:events';
import type {AddressInfo} from 'node:net';
import type {WebSocketServer} from 'ws';
import {WebSocket} from 'ws';

import {startControlServer} from './controlServer';

const PAGE_PORT = 8081;

let server: WebSocketServer;

async function connectFrom(origin: string | undefined) {
  const {address, port} = server.address() as AddressInfo;
  const socket = new WebSocket(`ws://${address}:${port}`, {origin});
  await once(socket, 'open');
  return socket;
}

async function requestStatus(socket: WebSocket) {
  socket.send(JSON.stringify({jsonrpc: '2.0', id: 1, method: 'getStatus'}));
  const [message] = await once(socket, 'message');
  return JSON.parse(String(message)).result;
}

beforeEach(async () => {
  server = await startControlServer({
    pagePort: PAGE_PORT,
    tunnelAddress: '127.0.0.1',
    engineBuild: Promise.resolve({
      isBuilt: false,
      reason: 'Go is not installed',
    }),
  });
});

afterEach(async () => {
  server.clients.forEach(socket => socket.terminate());
  await new Promise(resolve => server.close(resolve));
});

it('listens on loopback only', () => {
  expect(server.address()).toMatchObject({address: '127.0.0.1'});
});

it.each([`http://localhost:${PAGE_PORT}`, `http://127.0.0.1:${PAGE_PORT}`])(
  'tells a page of %s why there is no engine',
  async origin => {
    expect(await requestStatus(await connectFrom(origin))).toEqual({
      hasEngine: false,
      reason: 'Go is not installed',
    });
  },
);

it.each([
  'https://other.example',
  `http://other.example:${PAGE_PORT}`,
  `http://localhost.other.example:${PAGE_PORT}`,
  `http://localhost:${PAGE_PORT + 1}`,
  'null',
  undefined,
])('refuses the origin %s', async origin => {
  await expect(connectFrom(origin)).rejects.toThrow('403');
});

it('disconnects a page that sends a malformed message', async () => {
  const socket = await connectFrom(`http://localhost:${PAGE_PORT}`);
  socket.send('not JSON');
  await once(socket, 'close');
  expect(socket.readyState).toBe(WebSocket.CLOSED);
});
