import type {
  DnsCounters,
  DropCounters,
  PeerCounters,
  SharingStats,
} from 'src/services/sharingBackend';
import type {Client} from 'src/storage/profile';

import {getClientIdOfPeer} from './peerIds';
import {
  EMPTY_PEER_STATS,
  type PeerStats,
  isClientConnected,
  isClientPaused,
  sumBytes,
  updatePeerStats,
} from './peerStats';

export const MAX_SAMPLE_COUNT = 60;

/** The bytes moved in the second that ended at `at`, and the DNS totals then. */
export type TrafficSample = {
  at: number;
  rxBytes: number;
  txBytes: number;
  dns: DnsCounters;
};

/** The figures of a session, in memory only. `tx` is the clients' download. */
export type Traffic = {
  uptimeMs: number;
  rxBytes: number;
  txBytes: number;
  /** Bytes per second. */
  rxRate: number;
  txRate: number;
  /** Oldest first. */
  samples: TrafficSample[];
  statsByClientId: Record<string, PeerStats>;
  drops: DropCounters;
  dns: DnsCounters;
};

export const EMPTY_TRAFFIC: Traffic = {
  uptimeMs: 0,
  rxBytes: 0,
  txBytes: 0,
  rxRate: 0,
  txRate: 0,
  samples: [],
  statsByClientId: {},
  drops: {
    icmpPacketCount: 0,
    ipv6PacketCount: 0,
    unsupportedProtocolCount: 0,
    blockedDestinationCount: 0,
    refusedFlowCount: 0,
  },
  dns: {queryCount: 0, failureCount: 0},
};

export function getPeerStats(traffic: Traffic, clientId: string): PeerStats {
  return traffic.statsByClientId[clientId] ?? EMPTY_PEER_STATS;
}

export function listConnectedClients(
  clients: Client[],
  traffic: Traffic,
): Client[] {
  return clients.filter(client =>
    isClientConnected(client, getPeerStats(traffic, client.id)),
  );
}

export function listPausedClients(
  clients: Client[],
  traffic: Traffic,
): Client[] {
  return clients.filter(client =>
    isClientPaused(client, getPeerStats(traffic, client.id)),
  );
}

function groupByClientId(peers: PeerCounters[]): Map<string, PeerCounters[]> {
  const groups = new Map<string, PeerCounters[]>();
  for (const peer of peers) {
    const clientId = getClientIdOfPeer(peer.id);
    groups.set(clientId, [...(groups.get(clientId) ?? []), peer]);
  }
  return groups;
}

/** Applies one tick, received at `time`. A tick that is out of order is ignored. */
export function applyStats(
  previous: Traffic,
  stats: SharingStats,
  clients: Client[],
  time: number,
): Traffic {
  const {uptimeMs, drops, dns} = stats;
  const elapsedSeconds = (uptimeMs - previous.uptimeMs) / 1000;
  if (elapsedSeconds <= 0) {
    return previous;
  }

  const countersByClientId = groupByClientId(stats.peers);
  const statsByClientId: Record<string, PeerStats> = {};
  let rxRate = 0;
  let txRate = 0;
  for (const client of clients) {
    const peerStats = updatePeerStats(
      getPeerStats(previous, client.id),
      client,
      countersByClientId.get(client.id) ?? [],
      {uptimeMs, elapsedSeconds},
    );
    statsByClientId[client.id] = peerStats;
    rxRate += peerStats.rxRate;
    txRate += peerStats.txRate;
  }

  const sample = {at: time, rxBytes: rxRate, txBytes: txRate, dns};
  return {
    ...sumBytes(stats.peers),
    uptimeMs,
    rxRate,
    txRate,
    samples: [...previous.samples, sample].slice(-MAX_SAMPLE_COUNT),
    statsByClientId,
    drops,
    dns,
  };
}

/** Gives the client its whole data limit again. */
export function restartDataLimit(
  traffic: Traffic,
  {id, dataLimitBytes}: Client,
): Traffic {
  const stats = getPeerStats(traffic, id);
  const resumption = {usedBytes: stats.rxBytes + stats.txBytes, dataLimitBytes};
  return {
    ...traffic,
    statsByClientId: {...traffic.statsByClientId, [id]: {...stats, resumption}},
  };
}

/** Returns the DNS counts of about the last minute. */
export function getRecentDnsCounters({samples, dns}: Traffic): DnsCounters {
  const baseline = samples.at(-MAX_SAMPLE_COUNT)?.dns ?? EMPTY_TRAFFIC.dns;
  const failureCount = dns.failureCount - baseline.failureCount;
  // A query fails up to 5 s after it was counted.
  const queryCount = Math.max(
    dns.queryCount - baseline.queryCount,
    failureCount,
  );
  return {queryCount, failureCount};
}
