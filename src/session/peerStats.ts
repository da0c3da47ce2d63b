import type {PeerCounters} from 'src/services/sharingBackend';
import type {Client} from 'src/storage/profile';

import {isShallowEqual} from './isShallowEqual';
import {getPeerId} from './peerIds';

/** An idle client sends a keepalive every 25 s. */
export const CONNECTION_TIMEOUT_MS = 60_000;

/** One client's figures for this session. `tx` is the client's download. */
export type PeerStats = {
  /** The peer that `lastHandshakeAt` and `isConnected` describe. */
  peerId: string | null;
  rxBytes: number;
  txBytes: number;
  /** Bytes per second. */
  rxRate: number;
  txRate: number;
  lastHandshakeAt: number | null;
  openFlows: number;
  isConnected: boolean;
  /** The engine's uptime when bytes last arrived from the client. */
  lastReceivedUptimeMs: number | null;
  /** The last Resume. It lapses when the owner sets another limit. */
  resumption: {usedBytes: number; dataLimitBytes: number | undefined} | null;
};

export const EMPTY_PEER_STATS: PeerStats = {
  peerId: null,
  rxBytes: 0,
  txBytes: 0,
  rxRate: 0,
  txRate: 0,
  lastHandshakeAt: null,
  openFlows: 0,
  isConnected: false,
  lastReceivedUptimeMs: null,
  resumption: null,
};

/** Returns the bytes left under the client's data limit; Infinity without one. */
export function getRemainingBytes(client: Client, stats: PeerStats): number {
  const {dataLimitBytes = Infinity} = client;
  const {rxBytes, txBytes, resumption} = stats;
  const excludedBytes =
    resumption?.dataLimitBytes === dataLimitBytes ? resumption.usedBytes : 0;
  return Math.max(0, dataLimitBytes + excludedBytes - rxBytes - txBytes);
}

export function isClientPaused(client: Client, stats: PeerStats): boolean {
  return client.enabled && getRemainingBytes(client, stats) === 0;
}

export function isClientServed(client: Client, stats: PeerStats): boolean {
  return client.enabled && !isClientPaused(client, stats);
}

/** `stats` can be a second old, so the client's present record decides too. */
export function isClientConnected(client: Client, stats: PeerStats): boolean {
  return (
    stats.isConnected &&
    stats.peerId === getPeerId(client) &&
    isClientServed(client, stats)
  );
}

/** Returns the last handshake of this session with the client's present keys. */
export function getSessionHandshakeAt(
  client: Client,
  stats: PeerStats,
): number | null {
  return stats.peerId === getPeerId(client) ? stats.lastHandshakeAt : null;
}

export function sumBytes(
  counters: PeerCounters[],
): Pick<PeerCounters, 'rxBytes' | 'txBytes'> {
  return {
    rxBytes: counters.reduce((sum, peer) => sum + peer.rxBytes, 0),
    txBytes: counters.reduce((sum, peer) => sum + peer.txBytes, 0),
  };
}

export type Interval = {uptimeMs: number; elapsedSeconds: number};

/**
 * Applies one tick. `counters` lists every peer that the client has had in this
 * session. Returns `previous` itself if nothing changed, which saves a render.
 */
export function updatePeerStats(
  previous: PeerStats,
  client: Client,
  counters: PeerCounters[],
  {uptimeMs, elapsedSeconds}: Interval,
): PeerStats {
  const peerId = getPeerId(client);
  const peer = counters.find(({id}) => id === peerId);
  const next: PeerStats = {
    ...EMPTY_PEER_STATS,
    ...sumBytes(counters),
    peerId,
    lastHandshakeAt: peer?.lastHandshakeAt ?? null,
    resumption: previous.resumption,
  };

  if (peer?.lastHandshakeAt != null && isClientServed(client, next)) {
    next.rxRate = (next.rxBytes - previous.rxBytes) / elapsedSeconds;
    next.txRate = (next.txBytes - previous.txBytes) / elapsedSeconds;
    next.openFlows = peer.openFlows;
    next.lastReceivedUptimeMs =
      next.rxRate > 0 ? uptimeMs : previous.lastReceivedUptimeMs;
    next.isConnected =
      next.lastReceivedUptimeMs !== null &&
      uptimeMs - next.lastReceivedUptimeMs < CONNECTION_TIMEOUT_MS;
  }
  return isShallowEqual(previous, next) ? previous : next;
}
