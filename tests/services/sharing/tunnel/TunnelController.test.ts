import {
  createBackendFixture,
  deferRejection,
} from 'dev/nativeModule/backendFixture';
import {ENDPOINT, LAPTOP, TABLET} from 'dev/nativeModule/tunnelSamples';

describe('startTunnel', () => {
  it('gives the engine the endpoint and the peers', async () => {
    const {backend, engines} = createBackendFixture();
    await backend.startTunnel(ENDPOINT, [LAPTOP, TABLET]);
    expect(engines.getListeningEngines()).toMatchObject([
      {endpoint: ENDPOINT, peers: [LAPTOP, TABLET]},
    ]);
  });

  it('reports PORT_IN_USE', async () => {
    const {backend, engines} = createBackendFixture();
    engines.occupiedPorts.add(ENDPOINT.listenPort);
    await expect(backend.startTunnel(ENDPOINT, [])).rejects.toMatchObject({
      code: 'PORT_IN_USE',
    });
  });

  it('reports TUNNEL_FAILED when the executable does not start', async () => {
    const {backend, phone} = createBackendFixture();
    phone.faults.inject('startEngine', {kind: 'reject'});
    await expect(backend.startTunnel(ENDPOINT, [])).rejects.toMatchObject({
      code: 'TUNNEL_FAILED',
    });
  });

  it('rejects with ENGINE_EXITED, and emits nothing, if the engine exits first', async () => {
    const {backend, phone, engines, timer, changes} = createBackendFixture();
    phone.faults.inject('startEngine', {kind: 'loseResult'});
    const start = deferRejection(backend.startTunnel(ENDPOINT, []));
    await timer.advanceTime(0);
    engines.killEngines();
    await expect(start).rejects.toMatchObject({code: 'ENGINE_EXITED'});
    expect(changes).toEqual([]);
  });

  it('first ends an engine that an earlier stop left running', async () => {
    const {backend, phone, engines} = createBackendFixture();
    await backend.startTunnel(ENDPOINT, [LAPTOP]);
    phone.faults.inject('stopEngine', {kind: 'reject'});
    await expect(backend.stopTunnel()).rejects.toMatchObject({
      code: 'TUNNEL_FAILED',
    });
    await backend.startTunnel(ENDPOINT, [TABLET]);
    expect([...engines.processes.values()]).toMatchObject([{peers: [TABLET]}]);
  });
});

describe('stopTunnel', () => {
  it('succeeds without a tunnel', async () => {
    const {backend} = createBackendFixture();
    await expect(backend.stopTunnel()).resolves.toBeUndefined();
  });

  it('ends the engine without reporting a failure', async () => {
    const {backend, engines, changes} = createBackendFixture();
    await backend.startTunnel(ENDPOINT, []);
    await backend.stopTunnel();
    expect(engines.processes.size).toBe(0);
    expect(changes).toEqual([]);
  });

  it('ends the engine on a retry after a stop that never finished', async () => {
    const {backend, phone, engines} = createBackendFixture();
    await backend.startTunnel(ENDPOINT, []);
    phone.faults.inject('stopEngine', {kind: 'hang'});
    void backend.stopTunnel();
    await backend.stopTunnel();
    expect(engines.processes.size).toBe(0);
  });

  it('ends an engine that starts afterwards', async () => {
    const {backend, phone, engines, timer} = createBackendFixture();
    phone.faults.inject('startEngine', {kind: 'delay', delayMs: 20_000});
    const start = deferRejection(backend.startTunnel(ENDPOINT, []));
    await timer.advanceTime(0);
    await backend.stopTunnel();
    await expect(start).rejects.toThrow('superseded');
    await timer.advanceTime(20_000);
    expect(engines.processes.size).toBe(0);
  });

  it('ends only the late engine when a newer one runs', async () => {
    const {backend, phone, engines, timer, changes} = createBackendFixture();
    phone.faults.inject('startEngine', {kind: 'delay', delayMs: 20_000});
    void deferRejection(backend.startTunnel(ENDPOINT, [LAPTOP]));
    await timer.advanceTime(0);
    await backend.stopTunnel();
    await backend.startTunnel(ENDPOINT, [TABLET]);
    await timer.advanceTime(20_000);
    expect([...engines.processes.values()]).toMatchObject([{peers: [TABLET]}]);
    expect(changes).toEqual([]);
  });
});

describe('closeFlows', () => {
  it('succeeds without a tunnel', async () => {
    const {backend} = createBackendFixture();
    await expect(backend.closeFlows()).resolves.toBeUndefined();
  });

  it('does not wait for a pending start', async () => {
    const {backend, phone} = createBackendFixture();
    phone.faults.inject('startEngine', {kind: 'hang'});
    void backend.startTunnel(ENDPOINT, []);
    await expect(backend.closeFlows()).resolves.toBeUndefined();
  });
});
