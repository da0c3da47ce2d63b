import {Mutex} from 'async-mutex';
import type {EventEmitter} from 'eventemitter3';

import {Operation} from 'src/services/Operation';
import {AppError} from 'src/services/appError';
import type {NativeSharingModule} from 'src/services/nativeSharingModule';
import type {
  Peer,
  SharingBackendEvents,
  SharingStats,
  TunnelEndpoint,
} from 'src/services/sharingBackend';
import type {Timer} from 'src/services/timer';

import {DnsRelay} from './DnsRelay';
import {EngineConnection} from './EngineConnection';
import type {PeerEndpointCache} from './PeerEndpointCache';
import {type EngineStats, parseEngineStats} from './engineMessages';

type PeerTable = Map<string, {peer: Peer; isEnabled: boolean}>;

/** The tunnel in one engine process, from `startTunnel` until it is closed. */
export class Tunnel {
  /** Keeps the start and the peer changes in the order of their calls. */
  private readonly mutex = new Mutex();
  private readonly lifetime: Operation;
  private readonly dnsRelay: DnsRelay;
  private readonly connection: EngineConnection;
  private peerTable: PeerTable = new Map();
  private isRunning = false;

  constructor(
    nativeModule: NativeSharingModule,
    timer: Timer,
    processId: number,
    private readonly events: EventEmitter<SharingBackendEvents>,
    private readonly endpointCache: PeerEndpointCache,
  ) {
    this.lifetime = new Operation(timer);
    this.dnsRelay = new DnsRelay(nativeModule, timer);
    this.connection = new EngineConnection(
      nativeModule,
      processId,
      this.lifetime,
      {
        onStatsTick: stats => {
          endpointCache.recordEndpoints(stats);
          events.emit('statsTick', this.addDnsCounters(stats));
        },
        onExit: error => this.handleExit(error),
        resolveDns: query => this.dnsRelay.resolveQuery(query),
      },
    );
  }

  /** @param startProcess Starts the engine, unless its operation is cancelled. */
  start(
    endpoint: TunnelEndpoint,
    peers: Peer[],
    startProcess: (operation: Operation) => Promise<void>,
  ): Promise<void> {
    return this.mutex.runExclusive(async () => {
      await startProcess(this.lifetime);
      await this.connection.sendRequest('startTunnel', {
        ...endpoint,
        peers: this.endpointCache.addLastEndpoints(
          endpoint.listenAddress,
          peers,
        ),
      });
      this.lifetime.throwIfCancelled();
      this.peerTable = new Map(
        peers.map(peer => [peer.id, {peer, isEnabled: true}]),
      );
      this.isRunning = true;
    });
  }

  savePeer(peer: Peer): Promise<void> {
    return this.mutex.runExclusive(() => {
      const isEnabled = this.peerTable.get(peer.id)?.isEnabled ?? false;
      return this.updatePeer(peer, isEnabled);
    });
  }

  setPeerEnabled(id: string, isEnabled: boolean): Promise<void> {
    return this.mutex.runExclusive(async () => {
      const entry = this.peerTable.get(id);
      if (entry) {
        await this.updatePeer(entry.peer, isEnabled);
      } else if (isEnabled) {
        throw new AppError('TUNNEL_FAILED', 'Cannot enable an unsaved peer');
      }
    });
  }

  async getStats(): Promise<SharingStats> {
    const result = await this.connection.sendRequest('getStats', {});
    return this.addDnsCounters(parseEngineStats(result));
  }

  async closeFlows(): Promise<void> {
    if (!this.isRunning) {
      return;
    }
    try {
      await this.connection.sendRequest('closeFlows', {});
    } catch (error) {
      // The flows of a closed tunnel end with its process.
      if (this.isRunning) {
        throw error;
      }
    }
  }

  /** Rejects every pending and later call with `reason`. */
  close(reason: AppError): void {
    this.isRunning = false;
    this.connection.close();
    this.lifetime.cancel(reason);
  }

  /** The table changes only once the engine has accepted the new set. */
  private async updatePeer(peer: Peer, isEnabled: boolean): Promise<void> {
    const affectsEngine = isEnabled || this.peerTable.get(peer.id)?.isEnabled;
    const peerTable = new Map(this.peerTable).set(peer.id, {peer, isEnabled});
    if (affectsEngine) {
      const peers = [...peerTable.values()]
        .filter(entry => entry.isEnabled)
        .map(entry => entry.peer);
      await this.connection.sendRequest('setPeers', {peers});
    }
    this.peerTable = peerTable;
  }

  private handleExit(error: AppError): void {
    const wasRunning = this.isRunning;
    this.close(error);
    if (wasRunning) {
      this.events.emit('stateChanged', {kind: 'failed', error});
    }
  }

  private addDnsCounters(stats: EngineStats): SharingStats {
    return {...stats, dns: this.dnsRelay.getCounters()};
  }
}
