import {Operation} from 'src/services/Operation';
import {AppError} from 'src/services/appError';
import type {NativeSharingModule} from 'src/services/nativeSharingModule';
import type {BackendStateChange, Group} from 'src/services/sharingBackend';
import {type Timer, withTimeout} from 'src/services/timer';

import {
  type GroupObservation,
  type OwnGroup,
  observeGroup,
} from './observeGroup';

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

  /** Checks can overlap, so that an unanswered one delays no other. */
  private readonly runCheck = async (): Promise<void> => {
    this.cancelPoll();
    this.cancelPoll = this.timer.schedule(POLL_INTERVAL_MS, this.runCheck);
    const check = new Operation(this.timer);
    const observation = await check
      .runWithTimeout('checkGroup', CHECK_TIMEOUT_MS, () =>
        observeGroup(this.nativeModule, check),
      )
      .catch((): GroupObservation => ({kind: 'unknown'}));
    if (this.isStopped || observation.kind === 'unidentified') {
      return;
    }

    if (observation.kind === 'unknown') {
      // Not a loss, but another group could replace this one unnoticed.
      this.isOwnershipKnown = false;
    } else if (observation.kind === 'own' && this.isSameGroup(observation)) {
      this.isOwnershipKnown = true;
      this.updateGroup(observation);
    } else {
      await this.reportLoss();
    }
  };

  /** A new address counts as a loss: the tunnel is bound to the old one. */
  private isSameGroup({name, ownerIp}: OwnGroup): boolean {
    return (
      name === this.name && (ownerIp === null || ownerIp === this.group.ownerIp)
    );
  }

  private updateGroup({frequencyMhz, stationCount}: OwnGroup): void {
    if (
      frequencyMhz !== this.group.frequencyMhz ||
      stationCount !== this.group.stationCount
    ) {
      this.group = {...this.group, frequencyMhz, stationCount};
      this.emitChange({kind: 'groupChanged', group: this.group});
    }
  }

  private async reportLoss(): Promise<void> {
    this.isOwnershipKnown = false;
    const radio = await withTimeout(
      this.timer,
      this.nativeModule.getRadioState(),
      {
        operationName: 'getRadioState',
        timeoutMs: CHECK_TIMEOUT_MS,
      },
    ).catch(() => null);
    if (this.isStopped) {
      return;
    }
    this.stop();
    const error =
      radio?.isWifiEnabled === false
        ? new AppError('WIFI_DISABLED', 'Wi-Fi was turned off')
        : new AppError('GROUP_LOST', 'The group no longer exists');
    this.emitChange({kind: 'failed', error});
  }
}
