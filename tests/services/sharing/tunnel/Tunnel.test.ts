import * as dnsPacket from 'dns-packet';

import {PEER_ENDPOINT} from 'dev/nativeModule/InMemoryEngine';
import {
  createBackendFixture,
  deferRejection,
} from 'dev/nativeModule/backendFixture';
import {ENDPOINT, LAPTOP, TABLET} from 'dev/nativeModule/tunnelSamples';
import {
  DNS_TIMEOUT_MS,
  MAX_CONCURRENT_QUERY_COUNT,
} from 'src/services/sharing/tunnel/DnsRelay';
import type {SharingStats} from 'src/services/sharingBackend';

const encodeDnsMessage = (message: dnsPacket.Packet) =>
  dnsPacket.encode(message).toString('base64');

const QUERY = encodeDnsMessage({
  type: 'query',
  questions: [{type: 'A', name: 'example.test'}],
});

async function createFixtureWithTunnel() {
  const fixture = createBackendFixture();
  const {backend, engines} = fixture;
  const ticks: SharingStats[] = [];
  backend.events.on('statsTick', stats => ticks.push(stats));
  await backend.startTunnel(ENDPOINT, [LAPTOP]);
  const [processId, engine] = [...engines.processes][0]!;
  const emitLine = (line: string) =>
    engines.events.emit('engineLine', {processId, line});
  return {...fixture, engine, ticks, emitLine};
}

describe('peers', () => {
  it('adds a saved peer only once it is enabled', async () => {
    const {backend, engine} = await createFixtureWithTunnel();
    await backend.savePeer(TABLET);
    expect(engine.peers).toEqual([LAPTOP]);
    await backend.setPeerEnabled(TABLET.id, true);
    expect(engine.peers).toEqual([LAPTOP, TABLET]);
  });

  it('replaces an enabled peer in the engine', async () => {
    const {backend, engine} = await createFixtureWithTunnel();
    const limitedPeer = {...LAPTOP, rateLimitBitsPerSecond: 1e6};
    await backend.savePeer(limitedPeer);
    expect(engine.peers).toEqual([limitedPeer]);
  });

  it('keeps a disabled peer disabled when it is replaced', async () => {
    const {backend, engine} = await createFixtureWithTunnel();
    await backend.setPeerEnabled(LAPTOP.id, false);
    await backend.savePeer({...LAPTOP, publicKey: TABLET.publicKey});
    expect(engine.peers).toEqual([]);
  });

  it('applies concurrent changes in the order of their calls', async () => {
    const {backend, engine} = await createFixtureWithTunnel();
    await Promise.all([
      backend.savePeer(TABLET),
      backend.setPeerEnabled(TABLET.id, true),
      backend.setPeerEnabled(LAPTOP.id, false),
    ]);
    expect(engine.peers).toEqual([TABLET]);
  });

  it('applies a change that is made while the tunnel starts', async () => {
    const {backend, engines} = createBackendFixture();
    await Promise.all([
      backend.startTunnel(ENDPOINT, [LAPTOP]),
      backend.setPeerEnabled(LAPTOP.id, false),
    ]);
    expect(engines.getListeningEngines()).toMatchObject([{peers: []}]);
  });

  it('leaves a refused change out of later ones', async () => {
    const {backend, engine} = await createFixtureWithTunnel();
    await backend.savePeer({...TABLET, tunnelAddress: LAPTOP.tunnelAddress});
    await expect(backend.setPeerEnabled(TABLET.id, true)).rejects.toMatchObject(
      {code: 'TUNNEL_FAILED'},
    );
    await backend.setPeerEnabled(LAPTOP.id, false);
    expect(engine.peers).toEqual([]);
  });

  it('refuses to enable a peer that was never saved', async () => {
    const {backend} = await createFixtureWithTunnel();
    await expect(backend.setPeerEnabled(TABLET.id, true)).rejects.toMatchObject(
      {code: 'TUNNEL_FAILED'},
    );
  });

  it('forgets the peers of the previous tunnel', async () => {
    const {backend} = await createFixtureWithTunnel();
    await backend.stopTunnel();
    await backend.startTunnel(ENDPOINT, []);
    await expect(backend.setPeerEnabled(LAPTOP.id, true)).rejects.toMatchObject(
      {code: 'TUNNEL_FAILED'},
    );
  });
});

describe('the next tunnel', () => {
  async function restartAfterTraffic(listenAddress: string) {
    const {backend, engine, engines, timer} = await createFixtureWithTunnel();
    engine.addTraffic(LAPTOP.id, 1, 1);
    await timer.advanceTime(1000);
    await backend.stopTunnel();
    await backend.startTunnel({...ENDPOINT, listenAddress}, [LAPTOP, TABLET]);
    return engines.getListeningEngines()[0]?.peers;
  }

  it("receives each peer's last endpoint", async () => {
    expect(await restartAfterTraffic(ENDPOINT.listenAddress)).toEqual([
      {...LAPTOP, lastEndpoint: PEER_ENDPOINT},
      TABLET,
    ]);
  });

  it('receives no endpoint of a group with another address', async () => {
    expect(await restartAfterTraffic('192.168.50.1')).toEqual([LAPTOP, TABLET]);
  });
});

describe('statistics', () => {
  it("emits the engine's counters once a second", async () => {
    const {engine, timer, ticks} = await createFixtureWithTunnel();
    engine.addTraffic(LAPTOP.id, 10, 200);
    await timer.advanceTime(2000);
    const peers = [{id: LAPTOP.id, rxBytes: 10, txBytes: 200}];
    expect(ticks).toMatchObject([
      {uptimeMs: 1000, peers},
      {uptimeMs: 2000, peers},
    ]);
  });

  it.each([
    'not JSON',
    'null',
    '{"jsonrpc":"2.0"}',
    '{"jsonrpc":"2.0","method":"statsTick","params":{"uptimeMs":"1"}}',
  ])('skips the line %s and continues', async line => {
    const {timer, ticks, emitLine} = await createFixtureWithTunnel();
    emitLine(line);
    await timer.advanceTime(1000);
    expect(ticks).toMatchObject([{uptimeMs: 1000}]);
  });

  it('emits no tick while a stopped engine is still exiting', async () => {
    const {backend, phone, timer, ticks} = await createFixtureWithTunnel();
    phone.faults.inject('stopEngine', {kind: 'hang'});
    void backend.stopTunnel();
    await timer.advanceTime(2000);
    expect(ticks).toEqual([]);
  });
});

describe('an unexpected exit', () => {
  it('is reported with its status', async () => {
    const {engines, changes} = await createFixtureWithTunnel();
    engines.killEngines();
    expect(changes).toMatchObject([
      {
        kind: 'failed',
        error: {code: 'ENGINE_EXITED', message: expect.stringContaining('137')},
      },
    ]);
  });

  it('rejects a pending call', async () => {
    const {backend, engine, engines} = await createFixtureWithTunnel();
    engine.isResponsive = false;
    const call = backend.getStats();
    engines.killEngines();
    await expect(call).rejects.toMatchObject({code: 'ENGINE_EXITED'});
  });

  it('completes a pending closeFlows', async () => {
    const {backend, engine, engines} = await createFixtureWithTunnel();
    engine.isResponsive = false;
    const call = backend.closeFlows();
    engines.killEngines();
    await expect(call).resolves.toBeUndefined();
  });
});

describe('DNS', () => {
  it("returns the system resolver's response", async () => {
    const {phone, engine} = await createFixtureWithTunnel();
    const response = encodeDnsMessage({type: 'response'});
    phone.resolveDns = async query => (query === QUERY ? response : '');
    expect(await engine.sendDnsQuery(QUERY)).toBe(response);
  });

  it.each([
    {name: 'SERVFAIL', rcode: 2, expectedCount: 1},
    {name: 'NXDOMAIN', rcode: 3, expectedCount: 0},
    {name: 'REFUSED', rcode: 5, expectedCount: 1},
  ])(
    'counts $expectedCount failures for $name',
    async ({rcode, expectedCount}) => {
      const {backend, phone, engine} = await createFixtureWithTunnel();
      phone.resolveDns = async () =>
        encodeDnsMessage({type: 'response', flags: rcode});
      await engine.sendDnsQuery(QUERY);
      expect((await backend.getStats()).dns.failureCount).toBe(expectedCount);
    },
  );

  it('counts queries and failures', async () => {
    const {backend, phone, engine} = await createFixtureWithTunnel();
    phone.faults.inject('resolveDns', {kind: 'reject'});
    await Promise.allSettled([1, 2, 3].map(() => engine.sendDnsQuery(QUERY)));
    expect((await backend.getStats()).dns).toEqual({
      queryCount: 3,
      failureCount: 1,
    });
  });

  it('counts from zero in a new tunnel', async () => {
    const {backend, engine} = await createFixtureWithTunnel();
    await engine.sendDnsQuery(QUERY);
    await backend.stopTunnel();
    await backend.startTunnel(ENDPOINT, []);
    expect((await backend.getStats()).dns.queryCount).toBe(0);
  });

  it('keeps a name out of errors and logs', async () => {
    const {phone, engine} = await createFixtureWithTunnel();
    const warn = jest.spyOn(console, 'warn');
    phone.faults.inject('resolveDns', {
      kind: 'reject',
      message: 'No address for private.example',
    });
    await expect(engine.sendDnsQuery(QUERY)).rejects.toMatchObject({
      message: expect.not.stringContaining('private.example'),
    });
    expect(warn).not.toHaveBeenCalled();
    warn.mockRestore();
  });

  it('answers a burst in full without exceeding the concurrency cap', async () => {
    const {phone, engine, timer, completeCall} =
      await createFixtureWithTunnel();
    const resolveDns = jest.fn(
      (query: string) =>
        new Promise<string>(resolve =>
          timer.schedule(100, () => resolve(query)),
        ),
    );
    phone.resolveDns = resolveDns;
    const queries = Array(MAX_CONCURRENT_QUERY_COUNT * 2).fill(QUERY);
    const responses = Promise.all(
      queries.map(query => engine.sendDnsQuery(query)),
    );
    await timer.advanceTime(50);
    expect(resolveDns).toHaveBeenCalledTimes(MAX_CONCURRENT_QUERY_COUNT);
    expect(await completeCall(responses)).toEqual(queries);
  });

  it('recovers after the cap was filled with unanswered queries', async () => {
    const {phone, engine, timer} = await createFixtureWithTunnel();
    for (let index = 0; index < MAX_CONCURRENT_QUERY_COUNT; index++) {
      phone.faults.inject('resolveDns', {kind: 'hang'});
      void deferRejection(engine.sendDnsQuery(QUERY));
    }
    await timer.advanceTime(DNS_TIMEOUT_MS);
    expect(await engine.sendDnsQuery(QUERY)).toBe(QUERY);
  });
});
