import {EventEmitter} from 'eventemitter3';

import {AppError, type SessionErrorCode} from 'src/services/appError';
import {
  ANDROID_OWNER_IP,
  type Band,
  type Group,
  type NotificationContent,
  type Peer,
  type SharingBackend,
  type SharingBackendEvents,
  type SharingStats,
  type TunnelEndpoint,
  type Upstream,
} from 'src/services/sharingBackend';
import type {Timer} from 'src/services/timer';

import {CallScript} from './CallScript';
import {
  FakeTunnel,
  type LoadFunction,
  TICK_INTERVAL_MS,
  getSyntheticLoad,
} from './FakeTunnel';

export type BackendMethodName = Exclude<
  keyof SharingBackend,
  'events' | 'defaultOwnerIp'
>;

export type FakeGroup = Group & {band: Band; name: string; passphrase: string};

export const CELLULAR_UPSTREAM: Upstream = {
  networkId: '100',
  transport: 'cellular',
  isVpn: false,
};

const FREQUENCIES_MHZ: Record<Band, number> = {'2.4': 2437, '5': 5180};

/**
 * A backend whose every call can be scripted to fail, be slow or hang. Its
 * public fields show what it holds, and its tunnel emits synthetic ticks.
 */
export class FakeSharingBackend implements SharingBackend {
  readonly events = new EventEmitter<SharingBackendEvents>();
  readonly defaultOwnerIp = ANDROID_OWNER_IP;
  readonly script: CallScript<BackendMethodName>;

  notification: NotificationContent | null = null;
  group: FakeGroup | null = null;
  tunnel: FakeTunnel | null = null;

  /** The address of the next group. */
  ownerIp = ANDROID_OWNER_IP;
  getLoad: LoadFunction = getSyntheticLoad;
  /** Runs whenever `notification` changes. */
  observeNotification = (_content: NotificationContent | null): void => {};

  private upstream: Upstream | null = CELLULAR_UPSTREAM;
  private hasStartRequest = false;
  private cancelTick = (): void => {};

  constructor(private readonly timer: Timer) {
    this.script = new CallScript(timer);
  }

  checkRadio(_band: Band): Promise<void> {
    return this.script.playCall('checkRadio');
  }

  async getUpstream(): Promise<Upstream | null> {
    await this.script.playCall('getUpstream');
    return this.upstream;
  }

  async startForeground(content: NotificationContent): Promise<void> {
    await this.playStartCall('startForeground', 'stopForeground');
    this.setNotification(content);
  }

  async updateNotification(content: NotificationContent): Promise<void> {
    await this.script.playCall('updateNotification');
    if (this.notification) {
      this.setNotification(content);
    }
  }

  async stopForeground(): Promise<void> {
    await this.script.playCall('stopForeground');
    this.setNotification(null);
  }

  async startGroup(
    band: Band,
    name: string,
    passphrase: string,
  ): Promise<Group> {
    await this.playStartCall('startGroup', 'removeGroup');
    const group = {
      ownerIp: this.ownerIp,
      frequencyMhz: FREQUENCIES_MHZ[band],
      stationCount: 0,
    };
    this.group = {...group, band, name, passphrase};
    return group;
  }

  async removeGroup(): Promise<void> {
    await this.script.playCall('removeGroup');
    this.group = null;
  }

  async startTunnel(endpoint: TunnelEndpoint, peers: Peer[]): Promise<void> {
    await this.playStartCall('startTunnel', 'stopTunnel');
    this.tunnel = new FakeTunnel(endpoint, peers);
    this.scheduleTick();
  }

  async savePeer(peer: Peer): Promise<void> {
    await this.script.playCall('savePeer');
    this.getTunnel().savePeer(peer);
  }

  async setPeerEnabled(id: string, isEnabled: boolean): Promise<void> {
    await this.script.playCall('setPeerEnabled');
    this.getTunnel().setPeerEnabled(id, isEnabled);
  }

  async getStats(): Promise<SharingStats> {
    await this.script.playCall('getStats');
    return this.getTunnel().getStats();
  }

  closeFlows(): Promise<void> {
    return this.script.playCall('closeFlows');
  }

  async stopTunnel(): Promise<void> {
    await this.script.playCall('stopTunnel');
    this.cancelTick();
    this.tunnel = null;
  }

  async consumeStartRequest(): Promise<boolean> {
    await this.script.playCall('consumeStartRequest');
    const {hasStartRequest} = this;
    this.hasStartRequest = false;
    return hasStartRequest;
  }

  getTunnel(): FakeTunnel {
    if (!this.tunnel) {
      throw new AppError('TUNNEL_FAILED', 'The fake tunnel is not running');
    }
    return this.tunnel;
  }

  /** Emits ticks at once, which gives a scenario its history. */
  emitTicks(tickCount: number): void {
    for (let index = 0; index < tickCount; index += 1) {
      const tunnel = this.getTunnel();
      tunnel.addTick(this.getLoad, this.timer.getTime());
      this.events.emit('statsTick', tunnel.getStats());
    }
  }

  setUpstream(upstream: Upstream | null): void {
    this.upstream = upstream;
    this.events.emit('stateChanged', {kind: 'upstreamChanged', upstream});
  }

  changeGroup(changes: Partial<Group>): void {
    if (this.group) {
      this.group = {...this.group, ...changes};
      const {ownerIp, frequencyMhz, stationCount} = this.group;
      const group = {ownerIp, frequencyMhz, stationCount};
      this.events.emit('stateChanged', {kind: 'groupChanged', group});
    }
  }

  reportFailure(code: SessionErrorCode): void {
    const error = new AppError(code, 'Scripted loss of a resource');
    this.events.emit('stateChanged', {kind: 'failed', error});
  }

  tapNotificationStop(): void {
    this.events.emit('stopRequested');
  }

  tapTile(): void {
    this.hasStartRequest = this.notification === null;
    this.events.emit(this.hasStartRequest ? 'startRequested' : 'stopRequested');
  }

  /** A start call that its release call overtakes acquires nothing. */
  private async playStartCall(
    startName: BackendMethodName,
    releaseName: BackendMethodName,
  ): Promise<void> {
    const callIndex = this.script.calls.length;
    await this.script.playCall(startName);
    if (this.script.calls.includes(releaseName, callIndex)) {
      throw new Error(`${startName} was superseded by ${releaseName}`);
    }
  }

  private setNotification(content: NotificationContent | null): void {
    this.notification = content;
    this.observeNotification(content);
  }

  private scheduleTick(): void {
    this.cancelTick = this.timer.schedule(TICK_INTERVAL_MS, () => {
      this.scheduleTick();
      this.emitTicks(1);
    });
  }
}
