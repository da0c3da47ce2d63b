import {
  JSONRPCClient,
  JSONRPCServer,
  JSONRPCServerAndClient,
} from 'json-rpc-2.0';

import type {Operation} from 'src/services/Operation';
import {AppError} from 'src/services/appError';
import type {NativeSharingModule} from 'src/services/nativeSharingModule';
import type {Peer, TunnelEndpoint} from 'src/services/sharingBackend';

import {
  type EngineStats,
  parseDnsQuery,
  parseEngineError,
  parseEngineStats,
} from './engineMessages';

/** The default listener logs whole messages, which can hold DNS names. */
const SILENT_OPTIONS = {errorListener: (): void => {}};

type EngineRequests = {
  startTunnel: TunnelEndpoint & {peers: Peer[]};
  setPeers: {peers: Peer[]};
  closeFlows: Record<string, never>;
  getStats: Record<string, never>;
};

type EngineHandlers = {
  onStatsTick(stats: EngineStats): void;
  onExit(error: AppError): void;
  resolveDns(query: string): Promise<string>;
};

/** JSON-RPC with one engine process. Its requests are steps of `operation`. */
export class EngineConnection {
  private readonly rpc: JSONRPCServerAndClient;
  private readonly subscriptions: {remove(): void}[];

  constructor(
    nativeModule: NativeSharingModule,
    processId: number,
    private readonly operation: Operation,
    handlers: EngineHandlers,
  ) {
    this.rpc = new JSONRPCServerAndClient(
      new JSONRPCServer(SILENT_OPTIONS),
      new JSONRPCClient(message =>
        nativeModule.writeEngineLine(processId, JSON.stringify(message)),
      ),
      SILENT_OPTIONS,
    );
    this.rpc.addMethod('statsTick', params =>
      handlers.onStatsTick(parseEngineStats(params)),
    );
    this.rpc.addMethod('resolveDns', async params => ({
      response: await handlers.resolveDns(parseDnsQuery(params)),
    }));

    this.subscriptions = [
      nativeModule.addListener('engineLine', event => {
        if (event.processId === processId) {
          void this.receiveLine(event.line);
        }
      }),
      nativeModule.addListener('engineExited', event => {
        if (event.processId === processId) {
          const message = `The engine exited with status ${event.exitCode}`;
          handlers.onExit(new AppError('ENGINE_EXITED', message));
        }
      }),
    ];
  }

  sendRequest<MethodName extends keyof EngineRequests>(
    methodName: MethodName,
    params: EngineRequests[MethodName],
  ): Promise<unknown> {
    return this.operation.runStep(async () => {
      try {
        return await this.rpc.request(methodName, params);
      } catch (error) {
        throw parseEngineError(error);
      }
    });
  }

  close(): void {
    this.subscriptions.forEach(subscription => subscription.remove());
  }

  private async receiveLine(line: string): Promise<void> {
    try {
      await this.rpc.receiveAndSend(JSON.parse(line));
    } catch {
      // A malformed line is skipped. If it was a response, its caller times out.
    }
  }
}
