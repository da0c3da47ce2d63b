import type {EventEmitter} from 'eventemitter3';

import {type Operation, createSupersededError} from 'src/services/Operation';
import {AppError} from 'src/services/appError';
import type {NativeSharingModule} from 'src/services/nativeSharingModule';
import type {
  Peer,
  SharingBackendEvents,
  TunnelEndpoint,
} from 'src/services/sharingBackend';
import type {Timer} from 'src/services/timer';

import {releaseLateResource} from '../releaseLateResource';
import {PeerEndpointCache} from './PeerEndpointCache';
import {Tunnel} from './Tunnel';

/** Owns the engine processes: a new one for each tunnel. */
export class TunnelController {
  private readonly endpointCache = new PeerEndpointCache();
  private tunnel: Tunnel | null = null;
  private nextProcessId = 1;
  /** An ID stays here until `stopEngine` succeeds, so a retry includes it. */
  private readonly unstoppedProcessIds = new Set<number>();

  constructor(
    private readonly nativeModule: NativeSharingModule,
    private readonly timer: Timer,
    private readonly events: EventEmitter<SharingBackendEvents>,
  ) {}

  startTunnel(endpoint: TunnelEndpoint, peers: Peer[]): Promise<void> {
    this.closeTunnel();
    const {nativeModule, timer, events, endpointCache} = this;
    const processId = this.nextProcessId++;
    this.tunnel = new Tunnel(
      nativeModule,
      timer,
      processId,
      events,
      endpointCache,
    );
    return this.tunnel.start(endpoint, peers, async operation => {
      // An earlier engine could still hold the port.
      await operation.runStep(() => this.stopProcesses());
      await operation.runStep(() => this.startProcess(processId, operation));
    });
  }

  getTunnel(): Tunnel {
    if (!this.tunnel) {
      throw new AppError('TUNNEL_FAILED', 'No tunnel is started');
    }
    return this.tunnel;
  }

  async closeFlows(): Promise<void> {
    await this.tunnel?.closeFlows();
  }

  stopTunnel(): Promise<void> {
    this.closeTunnel();
    return this.stopProcesses();
  }

  private closeTunnel(): void {
    this.tunnel?.close(createSupersededError('TUNNEL_FAILED', 'startTunnel'));
    this.tunnel = null;
  }

  private async startProcess(
    processId: number,
    operation: Operation,
  ): Promise<void> {
    this.unstoppedProcessIds.add(processId);
    await this.nativeModule.startEngine(processId);
    if (operation.isCancelled) {
      // The stop call may have reached Android before the process existed.
      await releaseLateResource(this.timer, () => this.stopProcess(processId));
    }
  }

  private async stopProcesses(): Promise<void> {
    const processIds = [...this.unstoppedProcessIds];
    await Promise.all(processIds.map(processId => this.stopProcess(processId)));
  }

  private async stopProcess(processId: number): Promise<void> {
    await this.nativeModule.stopEngine(processId);
    this.unstoppedProcessIds.delete(processId);
  }
}
