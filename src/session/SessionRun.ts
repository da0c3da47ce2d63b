import {Operation} from 'src/services/Operation';
import type {
  Group,
  Peer,
  SharingStats,
  TunnelEndpoint,
} from 'src/services/sharingBackend';

import {PeerTable} from './PeerTable';
import {PresharedKeyCache} from './PresharedKeyCache';
import {isClientServed} from './peerStats';
import {createPeer} from './peers';
import type {SessionDependencies} from './sessionDependencies';
import {
  EMPTY_TRAFFIC,
  type Traffic,
  applyStats,
  getPeerStats,
  restartDataLimit,
} from './traffic';

/** The in-memory state of one session, from Start until its cleanup begins. */
export class SessionRun {
  /** Cancelled at the end, so that late work cannot touch a newer session. */
  readonly lifetime: Operation;
  readonly presharedKeys: PresharedKeyCache;
  /** The latest report, which can arrive before the session is active. */
  group: Group | null = null;

  private traffic = EMPTY_TRAFFIC;
  private peerTable: PeerTable | null = null;

  constructor(private readonly dependencies: SessionDependencies) {
    const {timer, profiles, secrets} = dependencies;
    this.lifetime = new Operation(timer);
    this.presharedKeys = new PresharedKeyCache(profiles, secrets);
  }

  getTraffic(): Traffic {
    return this.traffic;
  }

  async startTunnel(endpoint: TunnelEndpoint): Promise<void> {
    const {sharing} = this.dependencies;
    const peers = this.listPeers();
    await this.lifetime.runCall('startTunnel', () =>
      sharing.startTunnel(endpoint, peers),
    );
    this.peerTable = new PeerTable(sharing, this.lifetime, peers);
  }

  /** Does nothing before the tunnel has started. */
  async synchronizePeers(): Promise<void> {
    await this.peerTable?.applyPeers(() => this.listPeers());
  }

  applyStats(stats: SharingStats): void {
    const {profiles, timer} = this.dependencies;
    const {clients} = profiles.getProfile();
    this.traffic = applyStats(this.traffic, stats, clients, timer.getTime());
  }

  restartDataLimit(clientId: string): void {
    this.traffic = restartDataLimit(this.traffic, clientId);
  }

  private listPeers(): Peer[] {
    const {profiles, suspendedClientIds} = this.dependencies;
    return profiles.getProfile().clients.flatMap(client => {
      const stats = getPeerStats(this.traffic, client.id);
      const presharedKey = this.presharedKeys.getKey(client.presharedKeyRef);
      const isPeer =
        presharedKey !== undefined &&
        isClientServed(client, stats) &&
        !suspendedClientIds.has(client.id);
      return isPeer ? [createPeer(client, presharedKey, stats)] : [];
    });
  }
}
