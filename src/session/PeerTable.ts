import {Mutex} from 'async-mutex';

import type {Operation} from 'src/services/Operation';
import type {Peer, SharingBackend} from 'src/services/sharingBackend';

import {isShallowEqual} from './isShallowEqual';

/** The peers that a running tunnel has enabled, and the calls that change them. */
export class PeerTable {
  private readonly queue = new Mutex();
  private readonly enabledPeers: Map<string, Peer>;

  constructor(
    private readonly sharing: SharingBackend,
    private readonly lifetime: Operation,
    initialPeers: Peer[],
  ) {
    this.enabledPeers = new Map(initialPeers.map(peer => [peer.id, peer]));
  }

  /**
   * Sends the differences to the backend, removals first. `listPeers` runs when
   * this call has its turn, so it sees every edit made while waiting.
   */
  applyPeers(listPeers: () => Peer[]): Promise<void> {
    return this.queue.runExclusive(async () => {
      const peers = listPeers();
      const expectedIds = new Set(peers.map(({id}) => id));
      for (const id of this.enabledPeers.keys()) {
        if (!expectedIds.has(id)) {
          await this.setPeerEnabled(id, false);
          this.enabledPeers.delete(id);
        }
      }
      for (const peer of peers) {
        const enabledPeer = this.enabledPeers.get(peer.id);
        if (!enabledPeer || !isShallowEqual(enabledPeer, peer)) {
          await this.lifetime.runCall('savePeer', () =>
            this.sharing.savePeer(peer),
          );
        }
        if (!enabledPeer) {
          await this.setPeerEnabled(peer.id, true);
        }
        this.enabledPeers.set(peer.id, peer);
      }
    });
  }

  private setPeerEnabled(id: string, isEnabled: boolean): Promise<void> {
    return this.lifetime.runCall('setPeerEnabled', () =>
      this.sharing.setPeerEnabled(id, isEnabled),
    );
  }
}
