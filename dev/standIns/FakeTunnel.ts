import type {
  Peer,
  PeerCounters,
  SharingStats,
  TunnelEndpoint,
} from 'src/services/sharingBackend';
import {EMPTY_TRAFFIC} from 'src/session/traffic';

export const TICK_INTERVAL_MS = 1000;

const REKEY_INTERVAL_MS = 120_000;

/** What one device does in one second. */
export type PeerLoad = {rxBytes: number; txBytes: number; openFlows: number};

/** Returns null for a device that has no tunnel in that second. */
export type LoadFunction = (peer: Peer, tickIndex: number) => PeerLoad | null;

/** Every device downloads at a slowly varying rate; later addresses use less. */
export const getSyntheticLoad: LoadFunction = (peer, tickIndex) => {
  const hostNumber = Number(peer.tunnelAddress.split('.')[3]);
  const wave = Math.sin(tickIndex / 4 + hostNumber) + Math.sin(tickIndex / 9);
  const txBytes = Math.round((4e6 + wave * 1.2e6) / (hostNumber - 1) ** 2);
  return {
    txBytes,
    rxBytes: Math.ceil(txBytes / 13),
    openFlows: Math.ceil(txBytes / 120_000),
  };
};

/** The peers and counters of a tunnel that moves no packets. */
export class FakeTunnel {
  drops = EMPTY_TRAFFIC.drops;
  dns = EMPTY_TRAFFIC.dns;

  private tickCount = 0;
  private readonly peers = new Map<string, Peer>();
  private readonly enabledIds = new Set<string>();
  private readonly counters = new Map<string, PeerCounters>();

  constructor(
    readonly endpoint: TunnelEndpoint,
    peers: Peer[],
  ) {
    for (const peer of peers) {
      this.savePeer(peer);
      this.setPeerEnabled(peer.id, true);
    }
  }

  listEnabledPeers(): Peer[] {
    return [...this.peers.values()].filter(({id}) => this.enabledIds.has(id));
  }

  savePeer(peer: Peer): void {
    this.peers.set(peer.id, peer);
  }

  setPeerEnabled(id: string, isEnabled: boolean): void {
    if (isEnabled) {
      this.enabledIds.add(id);
    } else {
      this.enabledIds.delete(id);
    }
  }

  /** Adds one second of traffic that ends at `time`. */
  addTick(getLoad: LoadFunction, time: number): void {
    for (const peer of this.listEnabledPeers()) {
      const load = getLoad(peer, this.tickCount);
      if (load) {
        this.addLoad(peer, load, time);
      }
    }
    this.tickCount += 1;
  }

  getStats(): SharingStats {
    return {
      uptimeMs: this.tickCount * TICK_INTERVAL_MS,
      peers: [...this.counters.values()],
      drops: this.drops,
      dns: this.dns,
    };
  }

  private addLoad(peer: Peer, load: PeerLoad, time: number): void {
    const maxBytes = Math.floor((peer.rateLimitBitsPerSecond ?? Infinity) / 8);
    const previous = this.counters.get(peer.id);
    const handshakeAt = previous?.lastHandshakeAt ?? time;
    this.counters.set(peer.id, {
      id: peer.id,
      rxBytes: (previous?.rxBytes ?? 0) + Math.min(load.rxBytes, maxBytes),
      txBytes: (previous?.txBytes ?? 0) + Math.min(load.txBytes, maxBytes),
      lastHandshakeAt:
        time - handshakeAt < REKEY_INTERVAL_MS ? handshakeAt : time,
      openFlows: load.openFlows,
    });
  }
}
