import {once} from 'node:events';

import {buildEngine} from 'dev/host/buildEngine';

import {Engine} from '../testbed/Engine';
import {
  GROUP_OWNER_ADDRESS,
  SERVER_ADDRESS,
  TUNNEL_PORT,
} from '../testbed/addresses';
import {SERVER_NAME} from '../testbed/dns';
import {openConnection} from '../testbed/tcp';
import {expectIntactDownload, expectReset, expectTcpEcho} from './assertions';
import {LAPTOP, SERVER_KEYS, expect, test} from './fixtures';

const MALFORMED_LINES = {
  'text that is not JSON': 'hello',
  'truncated JSON': '{"jsonrpc":"2.0","id":',
  'a line over 1 MiB': JSON.stringify('x'.repeat(2 << 20)),
};

test('resets every flow and exits with status 0 when stdin closes', async ({
  engine,
  laptop,
  internet,
}) => {
  const {clientSocket, serverSocket} = await openConnection(laptop, internet);

  engine.process.stdin!.end();

  await expect.poll(() => engine.process.exitCode).toBe(0);
  await expectReset(clientSocket);
  await expectReset(serverSocket);
});

for (const [name, line] of Object.entries(MALFORMED_LINES)) {
  test(`answers ${name} with an error and continues`, async ({
    engine,
    laptop,
    internet,
  }) => {
    engine.writeLine(line);

    await expect
      .poll(() => engine.unmatchedResponses)
      .toMatchObject([{error: {code: expect.any(Number)}}]);
    expect((await engine.getStats()).peers).toHaveLength(2);
    await expectTcpEcho(laptop, internet);
  });
}

test('keeps forwarding while nothing reads stdout', async ({
  engine,
  laptop,
  internet,
}) => {
  engine.process.stdout!.pause();
  // The responses are several times the size of the pipe's buffers.
  for (let id = 0; id < 5000; id++) {
    const request = {jsonrpc: '2.0', id: `unread-${id}`, method: 'getStats'};
    engine.writeLine(JSON.stringify({...request, params: {}}));
  }

  await expectIntactDownload(laptop, internet, 20e6);
});

test('reports PORT_IN_USE when the port is taken', async ({phone}) => {
  await phone.sockets.bindUdp({port: TUNNEL_PORT});
  const engine = new Engine(phone, await buildEngine());

  await expect(
    engine.startTunnel(SERVER_KEYS.privateKey, [LAPTOP]),
  ).rejects.toMatchObject({data: {code: 'PORT_IN_USE'}});
});

test('waits for a listen address that is assigned late', async ({phone}) => {
  const addressArguments = `${GROUP_OWNER_ADDRESS}/24 dev p2p0`;
  await phone.runScript(`ip address delete ${addressArguments}`);
  const engine = new Engine(phone, await buildEngine());
  await engine.getStats().catch(() => {});
  const start = engine.startTunnel(SERVER_KEYS.privateKey, [LAPTOP]);

  await phone.runScript(`ip address add ${addressArguments}`);

  await expect(start).resolves.toBeUndefined();
});

test('logs no key, destination or DNS name', async ({
  testbed,
  engine,
  laptop,
  internet,
}) => {
  await expectTcpEcho(laptop, internet);
  await laptop.host.runScript(`dig @10.66.0.1 ${SERVER_NAME}`);
  await testbed.removeUpstreamAddress();
  await expect(expectTcpEcho(laptop, internet)).rejects.toThrow();

  engine.process.stdin!.end();
  await once(engine.process, 'close');

  for (const privateText of [
    SERVER_KEYS.privateKey,
    LAPTOP.presharedKey,
    LAPTOP.publicKey,
    SERVER_ADDRESS,
    SERVER_NAME,
  ]) {
    expect(engine.log).not.toContain(privateText);
  }
});
