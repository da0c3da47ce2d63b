import {EventEmitter} from 'eventemitter3';

import type {NativeSharingEvents} from 'src/services/nativeSharingModule';
import type {Upstream} from 'src/services/sharingBackend';
import type {Timer} from 'src/services/timer';

import {CallFaults} from './CallFaults';
import {SimulatedRadio} from './SimulatedRadio';
import {SimulatedService} from './SimulatedService';
import type {EngineHost} from './engineHost';

/** The Android system behind the native module. It outlives app processes. */
export class SimulatedPhone {
  /** What Android sends to the app's current process. */
  readonly events = new EventEmitter<NativeSharingEvents>();
  readonly radio: SimulatedRadio;
  readonly service = new SimulatedService();
  readonly faults: CallFaults;

  apiLevel = 35;
  upstream: Upstream | null = {
    networkId: '100',
    transport: 'cellular',
    isVpn: false,
  };
  /** The system resolver. It echoes each query until it is replaced. */
  resolveDns = async (query: string): Promise<string> => query;

  private hasStartRequest = false;

  constructor(
    readonly timer: Timer,
    readonly engines: EngineHost,
  ) {
    this.radio = new SimulatedRadio(timer);
    this.faults = new CallFaults(timer);
    this.radio.events.on('radioChanged', () =>
      this.events.emit('radioChanged'),
    );
    engines.events.on('engineLine', event =>
      this.events.emit('engineLine', event),
    );
    engines.events.on('engineExited', event =>
      this.events.emit('engineExited', event),
    );
  }

  setUpstream(upstream: Upstream | null): void {
    this.upstream = upstream;
    this.events.emit('upstreamChanged', {upstream});
  }

  tapNotificationStop(): void {
    if (this.service.notification) {
      this.events.emit('stopRequested');
    }
  }

  tapTile(): void {
    this.hasStartRequest = !this.service.notification;
    this.events.emit(this.hasStartRequest ? 'startRequested' : 'stopRequested');
  }

  consumeStartRequest(): boolean {
    const {hasStartRequest} = this;
    this.hasStartRequest = false;
    return hasStartRequest;
  }
}
