import {Client, createClientIdentity} from '../testbed/Client';
import type {Engine} from '../testbed/Engine';
import type {Host} from '../testbed/Host';
import {runConcurrently} from '../testbed/concurrency';
import {countDescriptors, getPeakRssMegabytes} from '../testbed/processes';
import {sendContinuously} from '../testbed/rates';
import {sendAndClose, startTcpEchoServer, startTcpServer} from '../testbed/tcp';
import {exchangeDatagram, startUdpEchoServer} from '../testbed/udp';
import {expectIntactDownload, expectTcpEcho, expectUdpEcho} from './assertions';
import {SERVER_KEYS, expect, test} from './fixtures';

const FLOW_LIMIT = 4096;
const RSS_LIMIT_MEGABYTES = 128;

async function openUdpMappings(client: Client, internet: Host, count: number) {
  const server = await startUdpEchoServer(internet);
  await runConcurrently(count, 16, async () =>
    exchangeDatagram(await client.bindUdp(), server, 'open'),
  );
}

/** Waits until the engine sends no more than window probes in a second. */
async function waitUntilStalled(engine: Engine) {
  let previousTxBytes = -Infinity;
  async function getTxGrowthBytes() {
    const {peers} = await engine.getStats();
    const txBytes = peers.reduce((sum, peer) => sum + peer.txBytes, 0);
    const growthBytes = txBytes - previousTxBytes;
    previousTxBytes = txBytes;
    return growthBytes;
  }
  await expect
    .poll(getTxGrowthBytes, {intervals: [1000], timeout: 60_000})
    .toBeLessThan(100_000);
}

test('serves 253 clients', async ({testbed, engine, internet}) => {
  test.slow();
  const peers = Array.from({length: 253}, (_, index) =>
    createClientIdentity(index),
  );
  await engine.setPeers(peers);
  const host = await testbed.addClientHost();
  const server = await startTcpEchoServer(internet);

  const replies = await runConcurrently(peers.length, 4, async index => {
    const peer = peers[index]!;
    const client = await Client.start(host, peer, SERVER_KEYS.publicKey);
    return sendAndClose(await client.connectTcp(server), peer.id);
  });

  expect(replies).toEqual(peers.map(({id}) => id));
  const stats = await engine.getStats();
  expect(stats.peers.filter(peer => peer.lastHandshakeAt)).toHaveLength(253);
});

test('releases every descriptor after 10,000 short flows', async ({
  engine,
  laptop,
  internet,
}) => {
  test.slow();
  const descriptorCount = countDescriptors(engine.pid);
  const server = await startTcpEchoServer(internet);

  const replies = await runConcurrently(10_000, 32, async () =>
    sendAndClose(await laptop.connectTcp(server), 'hello'),
  );

  expect(new Set(replies)).toEqual(new Set(['hello']));
  await expect.poll(() => engine.countOpenFlows()).toBe(0);
  await expect.poll(() => countDescriptors(engine.pid)).toBe(descriptorCount);
});

test('refuses only the client that is at its flow limit', async ({
  engine,
  laptop,
  tablet,
  internet,
}) => {
  await openUdpMappings(laptop, internet, FLOW_LIMIT);

  await expect(expectTcpEcho(laptop, internet)).rejects.toThrow('ECONNREFUSED');

  expect((await engine.getStats()).drops.refusedFlowCount).toBe(1);
  await expectTcpEcho(tablet, internet);
  await expectUdpEcho(tablet, internet);
});

test('stays under 128 MB with 4,096 UDP mappings', async ({
  engine,
  laptop,
  internet,
}) => {
  await openUdpMappings(laptop, internet, FLOW_LIMIT);

  expect(await engine.countOpenFlows()).toBe(FLOW_LIMIT);
  expect(getPeakRssMegabytes(engine.pid)).toBeLessThan(RSS_LIMIT_MEGABYTES);
});

test.describe('with 300 stalled downloads', () => {
  test.beforeEach(async ({engine, laptop, internet}) => {
    // Bounds the kernel memory that the server's 300 send buffers take.
    await internet.runScript('sysctl -q net.ipv4.tcp_wmem="4096 16384 262144"');
    const server = await startTcpServer(internet, sendContinuously);
    await runConcurrently(300, 16, () => laptop.connectTcp(server));
    await waitUntilStalled(engine);
  });

  test('stays under 128 MB', async ({engine}) => {
    expect(await engine.countOpenFlows()).toBe(300);
    expect(getPeakRssMegabytes(engine.pid)).toBeLessThan(RSS_LIMIT_MEGABYTES);
  });

  test('still serves downloads to both clients', async ({
    laptop,
    tablet,
    internet,
  }) => {
    await expectIntactDownload(laptop, internet, 10e6);
    await expectIntactDownload(tablet, internet, 10e6);
  });
});
