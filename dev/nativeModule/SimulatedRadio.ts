import {EventEmitter} from 'eventemitter3';

import type {
  ActionResult,
  ConnectionInfo,
  GroupInfo,
  RadioState,
} from 'src/services/nativeSharingModule';
import type {Band} from 'src/services/sharingBackend';
import type {Timer} from 'src/services/timer';

export const FOREIGN_GROUP_NAME = 'DIRECT-a1-Android_Auto';

/**
 * WifiP2pManager and the phone's one group. It accepts an action before the
 * action has finished, and answers BUSY to the next one meanwhile.
 */
export class SimulatedRadio {
  readonly events = new EventEmitter<{radioChanged: []}>();

  isWifiEnabled = true;
  isLocationEnabled = true;
  is5GhzSupported = true;
  hasPermission = true;
  /** False on Android 10 to 12 while the app is in the background. */
  isGroupReadable = true;
  /** False on Android 11 and 12 while Location is off. */
  areBroadcastsDelivered = true;
  ownerIp = '192.168.49.1';
  /** Where a request for each band lands. */
  frequenciesMhz: Record<Band, number> = {'2.4': 2437, '5': 5180};
  formationDelayMs = 600;
  removalDelayMs = 300;
  /** Answers for the next `createGroup` calls, which then have no effect. */
  creationRefusals: Exclude<ActionResult, 'accepted'>[] = [];

  group: GroupInfo | null = null;
  /** The passphrase of the latest accepted request. */
  passphrase: string | null = null;
  isChannelOpen = false;
  /** Every group that the app has asked Android to remove. */
  readonly removedGroupNames: string[] = [];

  private cancelTransition: (() => void) | null = null;

  constructor(private readonly timer: Timer) {}

  /** True while a group is forming or being removed. */
  get isInTransition(): boolean {
    return this.cancelTransition !== null;
  }

  getRadioState(): RadioState {
    const {isWifiEnabled, isLocationEnabled, is5GhzSupported} = this;
    return {
      isWifiDirectSupported: true,
      isWifiEnabled,
      isLocationEnabled,
      is5GhzSupported,
    };
  }

  createGroup(name: string, passphrase: string, band: Band): ActionResult {
    this.isChannelOpen = true;
    if (!this.hasPermission) {
      return 'permissionDenied';
    }
    const refusal = this.creationRefusals.shift();
    if (refusal) {
      return refusal;
    }
    if (!this.isWifiEnabled || this.group || this.isInTransition) {
      return 'busy';
    }
    this.passphrase = passphrase;
    this.startTransition(this.formationDelayMs, {
      name,
      isGroupOwner: true,
      frequencyMhz: this.frequenciesMhz[band],
      stationCount: 0,
    });
    return 'accepted';
  }

  removeGroup(): ActionResult {
    this.isChannelOpen = true;
    if (!this.hasPermission) {
      return 'permissionDenied';
    }
    if (!this.group || this.isInTransition) {
      return 'busy';
    }
    this.removedGroupNames.push(this.group.name);
    this.startTransition(this.removalDelayMs, null);
    return 'accepted';
  }

  getConnectionInfo(): ConnectionInfo {
    this.isChannelOpen = true;
    return {
      isGroupFormed: this.group !== null,
      isGroupOwner: this.group?.isGroupOwner ?? false,
      ownerIp: this.group ? this.ownerIp : null,
    };
  }

  getGroupInfo(): GroupInfo | null {
    this.isChannelOpen = true;
    return this.hasPermission && this.isGroupReadable ? this.group : null;
  }

  closeChannel(): void {
    this.isChannelOpen = false;
  }

  /** Replaces the group at once, as the system or another app would. */
  setGroup(group: GroupInfo | null): void {
    this.cancelTransition?.();
    this.cancelTransition = null;
    this.group = group;
    if (this.areBroadcastsDelivered) {
      this.events.emit('radioChanged');
    }
  }

  formGroup(name: string, isGroupOwner: boolean = true): void {
    const frequencyMhz = this.frequenciesMhz['2.4'];
    this.setGroup({name, isGroupOwner, frequencyMhz, stationCount: 0});
  }

  updateGroup(changes: Partial<GroupInfo>): void {
    this.setGroup(this.group && {...this.group, ...changes});
  }

  turnWifiOff(): void {
    this.isWifiEnabled = false;
    this.setGroup(null);
  }

  private startTransition(delayMs: number, group: GroupInfo | null): void {
    this.cancelTransition = this.timer.schedule(delayMs, () =>
      this.setGroup(group),
    );
  }
}
