import {buffer} from 'node:stream/consumers';

import {UPSTREAM_GATEWAY_ADDRESS} from '../testbed/addresses';
import {
  allocateServerEndpoint,
  openConnection,
  sendAndClose,
} from '../testbed/tcp';
import {
  expectIntactDownload,
  expectIntactUpload,
  expectReset,
} from './assertions';
import {expect, test} from './fixtures';

test('downloads 50 MB intact', async ({laptop, internet}) => {
  await expectIntactDownload(laptop, internet, 50e6);
});

test('uploads 50 MB intact, with the response after the FIN', async ({
  laptop,
  internet,
}) => {
  await expectIntactUpload(laptop, internet, 50e6);
});

test('keeps uploading after the server half-closes', async ({
  laptop,
  internet,
}) => {
  const {clientSocket, serverSocket} = await openConnection(laptop, internet);
  serverSocket.end();
  await expect.poll(() => clientSocket.resume().readableEnded).toBe(true);

  clientSocket.end('late data');

  expect(String(await buffer(serverSocket))).toBe('late data');
});

test("passes the server's reset to the client", async ({laptop, internet}) => {
  const {clientSocket, serverSocket} = await openConnection(laptop, internet);

  serverSocket.resetAndDestroy();

  await expectReset(clientSocket);
});

test("passes the client's reset to the server", async ({laptop, internet}) => {
  const {clientSocket, serverSocket} = await openConnection(laptop, internet);

  clientSocket.resetAndDestroy();

  await expectReset(serverSocket);
});

test('refuses a connection to a closed port', async ({laptop}) => {
  await expect(laptop.connectTcp(allocateServerEndpoint())).rejects.toThrow(
    'ECONNREFUSED',
  );
});

test('reaches a private address on the upstream network', async ({
  laptop,
  internet,
}) => {
  const router = {address: UPSTREAM_GATEWAY_ADDRESS, port: 80};
  await internet.sockets.listenTcp(router, socket => socket.pipe(socket));

  const socket = await laptop.connectTcp(router);

  expect(await sendAndClose(socket, 'hello')).toBe('hello');
});
