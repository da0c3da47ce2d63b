import {EventEmitter} from 'eventemitter3';
import {
  JSONRPCClient,
  JSONRPCServer,
  JSONRPCServerAndClient,
  type TypedJSONRPCServerAndClient,
} from 'json-rpc-2.0';

import {
  CONTROL_ADDRESS,
  type HostMethods,
  LOOPBACK_HOSTNAMES,
  type PageMethods,
} from 'dev/host/controlProtocol';
import type {EngineEvents, EngineHost} from 'dev/nativeModule/engineHost';

export type HostConnection = {
  tunnelAddress: string;
  engines: EngineHost;
  resolveDns(query: string): Promise<string>;
};

type HostRpc = TypedJSONRPCServerAndClient<PageMethods, HostMethods>;

const CONNECTION_ERROR_MESSAGE = 'The host of `npm run dev` is not reachable';

function openSocket(): Promise<WebSocket> {
  const controlPort = process.env.EXPO_PUBLIC_CONTROL_PORT;
  return new Promise((resolve, reject) => {
    if (!controlPort || !LOOPBACK_HOSTNAMES.includes(location.hostname)) {
      throw new Error('The engine serves only `npm run dev` on localhost');
    }
    const socket = new WebSocket(`ws://${CONTROL_ADDRESS}:${controlPort}`);
    socket.onopen = () => resolve(socket);
    socket.onerror = () => reject(new Error(CONNECTION_ERROR_MESSAGE));
  });
}

function createRpc(socket: WebSocket): HostRpc {
  const rpc: HostRpc = new JSONRPCServerAndClient(
    new JSONRPCServer(),
    new JSONRPCClient(message => {
      if (socket.readyState !== WebSocket.OPEN) {
        throw new Error(CONNECTION_ERROR_MESSAGE);
      }
      socket.send(JSON.stringify(message));
    }),
  );
  socket.onmessage = event => rpc.receiveAndSend(JSON.parse(event.data));
  socket.addEventListener('close', () =>
    rpc.rejectAllPendingRequests(CONNECTION_ERROR_MESSAGE),
  );
  return rpc;
}

function createRemoteEngineHost(socket: WebSocket, rpc: HostRpc): EngineHost {
  const events = new EventEmitter<EngineEvents>();
  const runningProcessIds = new Set<number>();
  events.on('engineExited', ({processId}) =>
    runningProcessIds.delete(processId),
  );
  rpc.addMethod('engineLine', event => void events.emit('engineLine', event));
  rpc.addMethod(
    'engineExited',
    event => void events.emit('engineExited', event),
  );
  // The host stops a page's engines when the socket closes.
  socket.addEventListener('close', () =>
    runningProcessIds.forEach(processId =>
      events.emit('engineExited', {processId, exitCode: 0}),
    ),
  );

  return {
    events,
    async startEngine(processId) {
      runningProcessIds.add(processId);
      await rpc.request('startEngine', {processId});
    },
    writeEngineLine(processId, line) {
      rpc.notify('writeEngineLine', {processId, line});
    },
    async stopEngine(processId) {
      if (socket.readyState === WebSocket.OPEN) {
        await rpc.request('stopEngine', {processId});
      }
    },
  };
}

/** Resolves once the engine is built, or rejects with why there is none. */
export async function connectToHost(): Promise<HostConnection> {
  const socket = await openSocket();
  const rpc = createRpc(socket);
  const status = await rpc.request('getStatus');
  if (!status.hasEngine) {
    socket.close();
    throw new Error(status.reason);
  }
  return {
    tunnelAddress: status.tunnelAddress,
    engines: createRemoteEngineHost(socket, rpc),
    resolveDns: async query => rpc.request('resolveDns', {query}),
  };
}
