import {AppError} from 'src/services/appError';
import type {NativeSharingModule} from 'src/services/nativeSharingModule';
import type {BackendStateChange, Group} from 'src/services/sharingBackend';
import type {Timer} from 'src/services/timer';

import {Operation} from '../Operation';
import {type GroupObservation, observeGroup} from './observeGroup';

const POLL_INTERVAL_MS = 1000;
const CHECK_TIMEOUT_MS = 3000;

/**
 * Reports changes to a started group, and its loss. It polls as well as
 * listens, because Android 11 and 12 withhold the broadcast while Location is
 * off.
 */
export class GroupMonitor {
  /** True while every check has found the group since its name was last read. */
  isOwnershipKnown = true;

  private isStopped = false;
  private isChecking = false;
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
    this.isStopped = true;
    this.subscription.remove();
    this.cancelPoll();
  }

  private readonly runCheck = async (): Promise<void> => {
    if (this.isChecking) {
      return;
    }
    this.isChecking = true;
    this.cancelPoll();
    const operation = new Operation(this.timer);
    const change = await operation
      .runWithTimeout('checkGroup', CHECK_TIMEOUT_MS, () =>
        this.detectChange(operation),
      )
      .catch(() => {
        // An unanswered query is not a loss, but another group could replace
        // this one unnoticed.
        this.isOwnershipKnown = false;
        return null;
      });
    this.isChecking = false;
    if (this.isStopped) {
      return;
    }
    if (change?.kind === 'failed') {
      this.stop();
    } else {
      this.cancelPoll = this.timer.schedule(POLL_INTERVAL_MS, this.runCheck);
    }
    if (change) {
      this.emitChange(change);
    }
  };

  private async detectChange(
    operation: Operation,
  ): Promise<BackendStateChange | null> {
    const observation = await observeGroup(this.nativeModule, operation);
    if (observation.kind === 'unidentified') {
      return null;
    }
    if (observation.kind === 'own' && this.isSameGroup(observation)) {
      this.isOwnershipKnown = true;
      return this.updateGroup(observation);
    }

    this.isOwnershipKnown = false;
    const radio = await operation.runStep(() =>
      this.nativeModule.getRadioState(),
    );
    if (!radio.isWifiEnabled) {
      const error = new AppError('WIFI_DISABLED', 'Wi-Fi was turned off');
      return {kind: 'failed', error};
    }
    if (observation.kind === 'unknown') {
      return null;
    }
    const error = new AppError('GROUP_LOST', 'The group no longer exists');
    return {kind: 'failed', error};
  }

  /** A new address means a new group: the tunnel is bound to the old one. */
  private isSameGroup({
    name,
    ownerIp,
  }: Extract<GroupObservation, {kind: 'own'}>): boolean {
    return (
      name === this.name && (ownerIp === null || ownerIp === this.group.ownerIp)
    );
  }

  private updateGroup({
    frequencyMhz,
    stationCount,
  }: Omit<Group, 'ownerIp'>): BackendStateChange | null {
    if (
      frequencyMhz === this.group.frequencyMhz &&
      stationCount === this.group.stationCount
    ) {
      return null;
    }
    this.group = {...this.group, frequencyMhz, stationCount};
    return {kind: 'groupChanged', group: this.group};
  }
}
