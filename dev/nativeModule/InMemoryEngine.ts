import {
  JSONRPCClient,
  JSONRPCErrorCode,
  JSONRPCErrorException,
  JSONRPCServer,
  JSONRPCServerAndClient,
} from 'json-rpc-2.0';

import type {EngineStats} from 'src/services/sharing/tunnel/engineMessages';
import type {Peer, TunnelEndpoint} from 'src/services/sharingBackend';
import type {Timer} from 'src/services/timer';
import {EMPTY_TRAFFIC} from 'src/session/traffic';

const TICK_INTERVAL_MS = 1000;

/** Where the traffic of `addTraffic` comes from. */
export const PEER_ENDPOINT = '192.168.49.7:51000';

type InMemoryEngineOptions = {
  timer: Timer;
  writeLine(line: string): void;
  isPortInUse(port: number): boolean;
};

function createEngineError(code: string, message: string): Error {
  return new JSONRPCErrorException(message, JSONRPCErrorCode.InternalError, {
    code,
  });
}

/** Speaks the engine's protocol and forwards nothing. */
export class InMemoryEngine {
  endpoint: TunnelEndpoint | null = null;
  peers: Peer[] = [];
  closeFlowsCount = 0;
  /** When false, the engine ignores its input. */
  isResponsive = true;

  private readonly rpc: JSONRPCServerAndClient;
  private readonly counters = new Map<string, EngineStats['peers'][number]>();
  private uptimeMs = 0;
  private cancelTick: (() => void) | null = null;

  constructor(private readonly options: InMemoryEngineOptions) {
    this.rpc = new JSONRPCServerAndClient(
      new JSONRPCServer({errorListener: () => {}}),
      new JSONRPCClient(message => options.writeLine(JSON.stringify(message))),
    );
    this.rpc.addMethod('startTunnel', ({peers, ...endpoint}) => {
      if (options.isPortInUse(endpoint.listenPort)) {
        throw createEngineError('PORT_IN_USE', 'listenPort is in use');
      }
      this.setPeers(peers);
      this.endpoint = endpoint;
      this.scheduleTick();
      return {};
    });
    this.rpc.addMethod('setPeers', ({peers}) => {
      this.setPeers(peers);
      return {};
    });
    this.rpc.addMethod('closeFlows', () => {
      this.closeFlowsCount++;
      return {};
    });
    this.rpc.addMethod('getStats', () => this.getStats());
  }

  receiveLine(line: string): void {
    if (this.isResponsive) {
      void this.rpc.receiveAndSend(JSON.parse(line));
    }
  }

  /** Relays a client's DNS query to the app. */
  async sendDnsQuery(query: string): Promise<string> {
    const {response} = await this.rpc.request('resolveDns', {query});
    return response;
  }

  addTraffic(peerId: string, rxBytes: number, txBytes: number): void {
    const counters = this.counters.get(peerId);
    if (counters && this.peers.some(peer => peer.id === peerId)) {
      counters.rxBytes += rxBytes;
      counters.txBytes += txBytes;
      counters.endpoint = PEER_ENDPOINT;
      counters.lastHandshakeAt ??= this.options.timer.getTime();
    }
  }

  exit(): void {
    this.isResponsive = false;
    this.cancelTick?.();
  }

  private setPeers(peers: Peer[]): void {
    if (new Set(peers.map(peer => peer.tunnelAddress)).size < peers.length) {
      throw createEngineError('TUNNEL_FAILED', 'tunnelAddress is not unique');
    }
    this.peers = peers;
    for (const {id} of peers.filter(peer => !this.counters.has(peer.id))) {
      this.counters.set(id, {
        id,
        rxBytes: 0,
        txBytes: 0,
        lastHandshakeAt: null,
        openFlows: 0,
      });
    }
  }

  private getStats(): EngineStats {
    return {
      uptimeMs: this.uptimeMs,
      peers: [...this.counters.values()],
      drops: EMPTY_TRAFFIC.drops,
    };
  }

  private scheduleTick(): void {
    this.cancelTick = this.options.timer.schedule(TICK_INTERVAL_MS, () => {
      this.uptimeMs += TICK_INTERVAL_MS;
      this.scheduleTick();
      this.rpc.notify('statsTick', this.getStats());
    });
  }
}
