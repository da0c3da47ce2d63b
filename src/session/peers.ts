import type {Peer} from 'src/services/sharingBackend';
import type {Client} from 'src/storage/profile';

import {getPeerId} from './peerIds';
import {type PeerStats, getRemainingBytes} from './peerStats';

const MIN_CAP_BITS_PER_SECOND = 1e6;
/** A Wi-Fi Direct link is slower, so a higher cap would do nothing. */
const MAX_CAP_BITS_PER_SECOND = 1e9;

/**
 * Usage is checked once a second, and a fast link moves tens of megabytes in
 * that time. Allowing each direction half of the remaining bytes per second
 * keeps a client from running past its data limit, and slows only its last
 * few seconds.
 */
function getDataLimitRateCap(remainingBytes: number): number {
  const bitsPerSecond = (remainingBytes * 8) / 2;
  return bitsPerSecond > MAX_CAP_BITS_PER_SECOND
    ? Infinity
    : Math.max(bitsPerSecond, MIN_CAP_BITS_PER_SECOND);
}

export function createPeer(
  client: Client,
  presharedKey: string,
  stats: PeerStats,
): Peer {
  const peer: Peer = {
    id: getPeerId(client),
    publicKey: client.publicKey,
    presharedKey,
    tunnelAddress: client.tunnelAddress,
  };
  const rateLimitBitsPerSecond = Math.min(
    client.speedLimitBitsPerSecond ?? Infinity,
    getDataLimitRateCap(getRemainingBytes(client, stats)),
  );
  return rateLimitBitsPerSecond === Infinity
    ? peer
    : {...peer, rateLimitBitsPerSecond};
}
