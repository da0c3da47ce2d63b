import {createSocket} from 'node:dgram';
import {once} from 'node:events';

import {ChildProcessEngineHost} from 'dev/host/ChildProcessEngineHost';
import {buildEngine} from 'dev/host/buildEngine';
import {SimulatedPhone} from 'dev/nativeModule/SimulatedPhone';
import {launchAppProcess} from 'dev/nativeModule/launchAppProcess';
import {ENDPOINT, LAPTOP, TABLET} from 'dev/nativeModule/tunnelSamples';
import {ManualTimer} from 'dev/standIns/timers';
import {createSharingBackend} from 'src/services/sharing/createSharingBackend';
import type {
  SharingBackend,
  SharingStats,
  TunnelEndpoint,
} from 'src/services/sharingBackend';

const COLD_BUILD_TIMEOUT_MS = 600_000;

let executablePath: string;
let engines: ChildProcessEngineHost;
let backend: SharingBackend;
let endpoint: TunnelEndpoint;

async function bindLoopbackPort(port: number) {
  const socket = createSocket('udp4').bind(port, '127.0.0.1').unref();
  await once(socket, 'listening');
  return socket;
}

/** Resolves `port`, or any free port for 0. Rejects if `port` is bound. */
async function probePort(port: number) {
  const socket = await bindLoopbackPort(port);
  const address = socket.address();
  await once(socket.close(), 'close');
  return address.port;
}

beforeAll(async () => {
  executablePath = await buildEngine();
}, COLD_BUILD_TIMEOUT_MS);

beforeEach(async () => {
  const timer = new ManualTimer();
  engines = new ChildProcessEngineHost(executablePath);
  const {nativeModule} = launchAppProcess(new SimulatedPhone(timer, engines));
  backend = createSharingBackend(nativeModule, timer);
  endpoint = {...ENDPOINT, listenPort: await probePort(0)};
});

afterEach(() => engines.stopAllEngines());

it('holds the port exactly from start to stop', async () => {
  await backend.startTunnel(endpoint, [LAPTOP]);
  await expect(probePort(endpoint.listenPort)).rejects.toMatchObject({
    code: 'EADDRINUSE',
  });
  await backend.closeFlows();
  await backend.stopTunnel();
  expect(await probePort(endpoint.listenPort)).toBe(endpoint.listenPort);
});

it('reports PORT_IN_USE', async () => {
  const socket = await bindLoopbackPort(endpoint.listenPort);
  await expect(backend.startTunnel(endpoint, [LAPTOP])).rejects.toMatchObject({
    code: 'PORT_IN_USE',
  });
  socket.close();
});

it("accepts the engine's statistics tick", async () => {
  await backend.startTunnel(endpoint, [LAPTOP]);
  const stats = await new Promise<SharingStats>(resolve =>
    backend.events.once('statsTick', resolve),
  );
  expect(stats.peers).toEqual([
    {
      id: LAPTOP.id,
      rxBytes: 0,
      txBytes: 0,
      lastHandshakeAt: null,
      openFlows: 0,
    },
  ]);
});

it('adds a peer to the running engine', async () => {
  await backend.startTunnel(endpoint, []);
  await backend.savePeer({...TABLET, rateLimitBitsPerSecond: 1.5e6});
  await backend.setPeerEnabled(TABLET.id, true);
  expect((await backend.getStats()).peers).toMatchObject([{id: TABLET.id}]);
});

it('reports an invalid key without quoting it', async () => {
  const privateKey = endpoint.privateKey.slice(0, 40);
  await expect(
    backend.startTunnel({...endpoint, privateKey}, []),
  ).rejects.toMatchObject({
    code: 'TUNNEL_FAILED',
    message: expect.not.stringContaining(privateKey),
  });
});

it('reports a killed engine', async () => {
  await backend.startTunnel(endpoint, [LAPTOP]);
  const change = new Promise(resolve =>
    backend.events.once('stateChanged', resolve),
  );
  engines.processes.forEach(child => child.kill('SIGKILL'));
  expect(await change).toMatchObject({
    kind: 'failed',
    error: {code: 'ENGINE_EXITED'},
  });
});
