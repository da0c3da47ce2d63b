import {EventEmitter} from 'eventemitter3';

import type {SharingBackend, Upstream} from 'src/services/sharingBackend';

type UpstreamEvents = {
  upstreamChanged: [upstream: Upstream | null];
  /** The previous default network is gone, and its sockets are useless. */
  networkReplaced: [];
};

/** Follows the phone's default network, with or without a session. */
export class UpstreamMonitor {
  readonly events = new EventEmitter<UpstreamEvents>();

  private upstream: Upstream | null = null;

  constructor(private readonly sharing: SharingBackend) {
    sharing.events.on('stateChanged', change => {
      if (change.kind === 'upstreamChanged') {
        this.setUpstream(change.upstream);
      }
    });
  }

  getUpstream(): Upstream | null {
    return this.upstream;
  }

  async refreshUpstream(): Promise<Upstream | null> {
    this.setUpstream(await this.sharing.getUpstream());
    return this.upstream;
  }

  private setUpstream(upstream: Upstream | null): void {
    const previous = this.upstream;
    this.upstream = upstream;
    this.events.emit('upstreamChanged', upstream);
    if (previous?.networkId !== upstream?.networkId) {
      this.events.emit('networkReplaced');
    }
  }
}
