import {hasOutdatedConfiguration} from 'src/clients/configuration';
import type {Client} from 'src/storage/profile';

import {
  type PeerStats,
  getSessionHandshakeAt,
  isClientConnected,
  isClientPaused,
} from './peerStats';

/** `offline` is an enabled client during a session, `ready` one outside it. */
export type ClientStatus =
  | 'disabled'
  | 'paused'
  | 'connected'
  | 'needsConfiguration'
  | 'offline'
  | 'ready';

function needsNewConfiguration(
  client: Client,
  stats: PeerStats,
  endpoint: string,
): boolean {
  return (
    hasOutdatedConfiguration(client, endpoint) &&
    getSessionHandshakeAt(client, stats) === null
  );
}

export function getClientStatus(
  client: Client,
  stats: PeerStats,
  endpoint: string,
  isSessionActive: boolean,
): ClientStatus {
  if (!client.enabled) {
    return 'disabled';
  }
  if (isSessionActive && isClientPaused(client, stats)) {
    return 'paused';
  }
  if (isSessionActive && isClientConnected(client, stats)) {
    return 'connected';
  }
  if (needsNewConfiguration(client, stats, endpoint)) {
    return 'needsConfiguration';
  }
  return isSessionActive ? 'offline' : 'ready';
}

/** Returns the last handshake of this session or, without one, of an earlier one. */
export function getLastHandshakeAt(
  client: Client,
  stats: PeerStats,
): number | null {
  return getSessionHandshakeAt(client, stats) ?? client.lastHandshakeAt;
}
