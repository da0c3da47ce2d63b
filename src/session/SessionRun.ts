import {Operation} from 'src/services/Operation';
import type {
  Group,
  Peer,
  SharingStats,
  TunnelEndpoint,
} from 'src/services/sharingBackend';
import type {Client} from 'src/storage/profile';

import {NotificationPoster} from './NotificationPoster';
import {PeerTable} from './PeerTable';
import {PresharedKeyCache} from './PresharedKeyCache';
import {createActiveNotification} from './notification';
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

  private readonly notificationPoster: NotificationPoster;
  private traffic = EMPTY_TRAFFIC;
  private peerTable: PeerTable | null = null;

  constructor(private readonly dependencies: SessionDependencies) {
    const {sharing, timer, profiles, secrets} = dependencies;
    this.notificationPoster = new NotificationPoster(sharing);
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
    const time = this.dependencies.timer.getTime();
    this.traffic = applyStats(this.traffic, stats, this.listClients(), time);
  }

  restartDataLimit(clientId: string): void {
    const client = this.listClients().find(({id}) => id === clientId);
    if (client) {
      this.traffic = restartDataLimit(this.traffic, client);
    }
  }

  updateNotification(): void {
    const hasUpstream =
      this.dependencies.upstreamMonitor.getUpstream() !== null;
    this.notificationPoster.postContent(
      createActiveNotification(this.listClients(), this.traffic, hasUpstream),
    );
  }

  /** A suspended client counts as disabled. */
  private listClients(): Client[] {
    const {profiles, suspensions} = this.dependencies;
    const suspendedIds = [...suspensions].map(({clientId}) => clientId);
    return profiles
      .getProfile()
      .clients.map(client =>
        suspendedIds.includes(client.id) ? {...client, enabled: false} : client,
      );
  }

  private listPeers(): Peer[] {
    return this.listClients().flatMap(client => {
      const stats = getPeerStats(this.traffic, client.id);
      const presharedKey = this.presharedKeys.getKey(client.presharedKeyRef);
      return presharedKey !== undefined && isClientServed(client, stats)
        ? [createPeer(client, presharedKey, stats)]
        : [];
    });
  }
}
