import type {Peer} from 'src/services/sharingBackend';

import type {EngineStats} from './engineMessages';

/**
 * Remembers where each peer was, from one engine process to the next. An engine
 * that knows this starts the handshake itself; a client that was left switched
 * on would wait 15 s before starting one.
 */
export class PeerEndpointCache {
  private readonly endpointsByPeerId = new Map<string, string>();
  private listenAddress: string | null = null;

  recordEndpoints({peers}: EngineStats): void {
    for (const {id, endpoint} of peers) {
      if (endpoint) {
        this.endpointsByPeerId.set(id, endpoint);
      }
    }
  }

  /** A new `listenAddress` empties the cache, whose entries left the group. */
  addLastEndpoints(
    listenAddress: string,
    peers: Peer[],
  ): (Peer & {lastEndpoint?: string})[] {
    if (listenAddress !== this.listenAddress) {
      this.listenAddress = listenAddress;
      this.endpointsByPeerId.clear();
    }
    return peers.map(peer => ({
      ...peer,
      lastEndpoint: this.endpointsByPeerId.get(peer.id),
    }));
  }
}
