import type {Peer} from 'src/services/sharingBackend';
import type {Client} from 'src/storage/profile';

import {getPeerId} from './peerIds';
import {type PeerStats, getRemainingBytes} from './peerStats';

const MIN_APPROACH_BITS_PER_SECOND = 1e6;
/** Faster than any Wi-Fi Direct link, so a higher limit would do nothing. */
const MAX_APPROACH_BITS_PER_SECOND = 2e9;

/**
 * Usage is checked once a second, and a fast link moves tens of megabytes in
 * that time. Limiting the rate to the remaining bytes per second keeps a client
 * from running far past its data limit, and slows only its last second.
 */
function getApproachRate(remainingBytes: number): number {
  const bitsPerSecond = remainingBytes * 8;
  return bitsPerSecond > MAX_APPROACH_BITS_PER_SECOND
    ? Infinity
    : Math.max(bitsPerSecond, MIN_APPROACH_BITS_PER_SECOND);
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
    getApproachRate(getRemainingBytes(client, stats)),
  );
  return rateLimitBitsPerSecond === Infinity
    ? peer
    : {...peer, rateLimitBitsPerSecond};
}
