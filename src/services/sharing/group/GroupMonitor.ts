import {AppError} from 'src/services/appError';
import type {NativeSharingModule} from 'src/services/nativeSharingModule';
import type {BackendStateChange, Group} from 'src/services/sharingBackend';
import type {Timer} from 'src/services/timer';

import {Operation} from '../Operation';
import {observeGroup} from './observeGroup';

const POLL_INTERVAL_MS = 1000;
const CHECK_TIMEOUT_MS = 3000;

type GroupStatus =
  | {kind: 'present'; group: Group}
  | {kind: 'unidentified' | 'unknown'}
  | {kind: 'lost'; error: AppError};

/**
 * Reports changes to a started group, and its loss. It polls as well as
 * listens, because Android 11 and 12 withhold the broadcast while Location is
 * off.
 */
export class GroupMonitor {
  /** True while every check has found the group since its name was last read. */
  isOwnershipKnown = true;

  private currentCheck: Operation | null = null;
  private cancelPoll: () => void;
  private readonly subscription: {remove(): void};

  constructor(
    private readonly nativeModule: NativeSharingModule,
    private readonly timer: Timer,
    private readonly name: string,
    private group: Group,
    private readonly emitChange: (change: BackendStateChange) => void,
  ) {
    this.subscription = nativeModule.addListener('radioChanged', this.runCheck);
    this.cancelPoll = timer.schedule(POLL_INTERVAL_MS, this.runCheck);
  }

  stop(): void {
    this.subscription.remove();
    this.cancelPoll();
    this.currentCheck = null;
  }

  /** A broadcast starts a check at once; an older check's result is dropped. */
  private readonly runCheck = async (): Promise<void> => {
    this.cancelPoll();
    const check = new Operation(this.timer);
    this.currentCheck = check;
    const status = await check
      .runWithTimeout('checkGroup', CHECK_TIMEOUT_MS, () =>
        this.readStatus(check),
      )
      .catch((): GroupStatus => ({kind: 'unknown'}));
    if (this.currentCheck === check) {
      this.cancelPoll = this.timer.schedule(POLL_INTERVAL_MS, this.runCheck);
      this.applyStatus(status);
    }
  };

  private async readStatus(check: Operation): Promise<GroupStatus> {
    const observation = await observeGroup(this.nativeModule, check);
    if (observation.kind === 'unidentified') {
      return observation;
    }
    if (observation.kind === 'own') {
      const {name, frequencyMhz, stationCount} = observation;
      const ownerIp = observation.ownerIp ?? this.group.ownerIp;
      // A new address counts as a loss: the tunnel is bound to the old one.
      if (name === this.name && ownerIp === this.group.ownerIp) {
        return {kind: 'present', group: {ownerIp, frequencyMhz, stationCount}};
      }
    }

    const radio = await check.runStep(() => this.nativeModule.getRadioState());
    if (!radio.isWifiEnabled) {
      const error = new AppError('WIFI_DISABLED', 'Wi-Fi was turned off');
      return {kind: 'lost', error};
    }
    if (observation.kind === 'unknown') {
      return observation;
    }
    const error = new AppError('GROUP_LOST', 'The group no longer exists');
    return {kind: 'lost', error};
  }

  private applyStatus(status: GroupStatus): void {
    switch (status.kind) {
      case 'present':
        this.isOwnershipKnown = true;
        this.updateGroup(status.group);
        break;
      case 'unidentified':
        break;
      case 'unknown':
        // Not a loss, but another group could replace this one unnoticed.
        this.isOwnershipKnown = false;
        break;
      case 'lost':
        this.isOwnershipKnown = false;
        this.stop();
        this.emitChange({kind: 'failed', error: status.error});
        break;
    }
  }

  private updateGroup(group: Group): void {
    if (
      group.frequencyMhz !== this.group.frequencyMhz ||
      group.stationCount !== this.group.stationCount
    ) {
      this.group = group;
      this.emitChange({kind: 'groupChanged', group});
    }
  }
}
