import {
  JSONRPCClient,
  JSONRPCServer,
  JSONRPCServerAndClient,
  type TypedJSONRPCServerAndClient,
} from 'json-rpc-2.0';
import {once} from 'node:events';
import {type WebSocket, WebSocketServer} from 'ws';

import {ChildProcessEngineHost} from './ChildProcessEngineHost';
import {
  CONTROL_ADDRESS,
  type HostMethods,
  LOOPBACK_HOSTNAMES,
  type PageMethods,
} from './controlProtocol';
import {resolveDns} from './resolveDns';

const HTTP_FORBIDDEN = 403;

export type EngineBuild =
  {isBuilt: true; executablePath: string} | {isBuilt: false; reason: string};

type ControlServerOptions = {
  /** The dev server's port, which is part of the only accepted origins. */
  pagePort: number;
  tunnelAddress: string;
  engineBuild: Promise<EngineBuild>;
};

type PageConnection = TypedJSONRPCServerAndClient<HostMethods, PageMethods>;

/** A page is one app process: its engines end when its socket closes. */
function serveEngines(
  socket: WebSocket,
  page: PageConnection,
  executablePath: string,
): void {
  const engines = new ChildProcessEngineHost(executablePath);
  engines.events.on('engineLine', event => page.notify('engineLine', event));
  engines.events.on('engineExited', event =>
    page.notify('engineExited', event),
  );
  page.addMethod('startEngine', ({processId}) =>
    engines.startEngine(processId),
  );
  page.addMethod('writeEngineLine', ({processId, line}) =>
    engines.writeEngineLine(processId, line),
  );
  page.addMethod('stopEngine', ({processId}) => engines.stopEngine(processId));
  socket.once('close', () => engines.stopAllEngines());
}

function servePage(socket: WebSocket, options: ControlServerOptions): void {
  const page: PageConnection = new JSONRPCServerAndClient(
    // The page receives each error as a response.
    new JSONRPCServer({errorListener: () => {}}),
    new JSONRPCClient(message => socket.send(JSON.stringify(message))),
    {errorListener: () => {}},
  );
  page.addMethod('resolveDns', ({query}) => resolveDns(query));
  page.addMethod('getStatus', async () => {
    const build = await options.engineBuild;
    if (!build.isBuilt) {
      return {hasEngine: false, reason: build.reason};
    }
    if (!page.hasMethod('startEngine')) {
      serveEngines(socket, page, build.executablePath);
    }
    return {hasEngine: true, tunnelAddress: options.tunnelAddress};
  });
  socket.on('error', () => socket.terminate());
  socket.on('message', async message => {
    try {
      await page.receiveAndSend(JSON.parse(String(message)));
    } catch {
      socket.terminate();
    }
  });
}

/** Listens on a free loopback port, for pages of the dev server only. */
export async function startControlServer(
  options: ControlServerOptions,
): Promise<WebSocketServer> {
  const allowedOrigins = LOOPBACK_HOSTNAMES.map(
    hostname => new URL(`http://${hostname}:${options.pagePort}`).origin,
  );
  const server = new WebSocketServer({
    host: CONTROL_ADDRESS,
    port: 0,
    verifyClient: ({origin}, respond) =>
      respond(allowedOrigins.includes(origin), HTTP_FORBIDDEN),
  });
  server.on('connection', socket => servePage(socket, options));
  await once(server, 'listening');
  return server;
}
