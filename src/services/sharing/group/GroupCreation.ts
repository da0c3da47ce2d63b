import type {Operation} from 'src/services/Operation';
import {AppError, toAppError} from 'src/services/appError';
import type {
  ActionResult,
  NativeSharingModule,
} from 'src/services/nativeSharingModule';
import {
  type Band,
  type Group,
  getBandOfFrequency,
} from 'src/services/sharingBackend';

import {checkRadio} from './checkRadio';
import {observeGroup, rejectUnidentifiedGroup} from './observeGroup';
import {removeOwnGroup} from './removeOwnGroup';

const MAX_ATTEMPT_COUNT = 5;
const RETRY_DELAY_MS = 1000;
const POLL_INTERVAL_MS = 200;

export type GroupRequest = {band: Band; name: string; passphrase: string};

/** The steps of one `startGroup` call. Its `operation` sets the deadline. */
export class GroupCreation {
  /** True once Android has a request that it did not refuse. */
  canFormGroup = false;

  constructor(
    private readonly nativeModule: NativeSharingModule,
    private readonly operation: Operation,
    private readonly request: GroupRequest,
  ) {}

  async createGroup(): Promise<Group> {
    await this.requestGroupWithRetries();
    const group = await this.waitForGroup().catch(error => {
      throw toAppError(error).code === 'TIMEOUT'
        ? this.createRadioError(
            'Android accepted the group, but it never formed',
          )
        : error;
    });
    const actualBand = getBandOfFrequency(group.frequencyMhz);
    if (this.request.band === '5' && actualBand !== '5') {
      throw this.createRadioError(
        `The group formed at ${group.frequencyMhz} MHz`,
      );
    }
    return group;
  }

  private async requestGroupWithRetries(): Promise<void> {
    let result = await this.requestGroup();
    for (
      let attemptCount = 1;
      result === 'busy' && attemptCount < MAX_ATTEMPT_COUNT;
      attemptCount++
    ) {
      // Some devices keep answering BUSY on the channel that first got it.
      await this.operation.runStep(() => this.nativeModule.closeChannel());
      await this.operation.delay(RETRY_DELAY_MS);
      result = await this.requestGroup();
    }
    if (result !== 'accepted') {
      // BUSY and ERROR also stand for a radio that was just turned off.
      await this.checkRadio();
      throw this.createRefusalError(result);
    }
  }

  private async requestGroup(): Promise<ActionResult> {
    const {nativeModule, operation} = this;
    await this.checkRadio();
    const remainingGroup = await removeOwnGroup(nativeModule, operation);
    if (remainingGroup.kind === 'foreign') {
      throw new AppError('GROUP_BUSY', "Another app's group exists");
    }

    const {name, passphrase, band} = this.request;
    const result = await operation.runStep(() => {
      this.canFormGroup = true;
      return nativeModule.createGroup(name, passphrase, band).catch(() => {
        // The native message is dropped because it could quote the passphrase.
        throw new AppError('GROUP_FAILED', 'createGroup threw an exception');
      });
    });
    this.canFormGroup = result === 'accepted';
    return result;
  }

  private async waitForGroup(): Promise<Group> {
    while (true) {
      const observation = await observeGroup(this.nativeModule, this.operation);
      if (observation.kind === 'foreign') {
        throw new AppError('GROUP_BUSY', "Another app's group formed first");
      }
      if (observation.kind === 'unidentified') {
        return rejectUnidentifiedGroup(this.nativeModule, this.operation);
      }
      if (observation.kind === 'own') {
        const {name, ownerIp, frequencyMhz, stationCount} = observation;
        if (name === this.request.name && ownerIp !== null) {
          return {ownerIp, frequencyMhz, stationCount};
        }
      }
      await this.checkRadio();
      await this.operation.delay(POLL_INTERVAL_MS);
    }
  }

  private checkRadio(): Promise<void> {
    return this.operation.runStep(() =>
      checkRadio(this.nativeModule, this.request.band),
    );
  }

  private createRefusalError(
    result: Exclude<ActionResult, 'accepted'>,
  ): AppError {
    switch (result) {
      case 'busy':
        return new AppError(
          'GROUP_BUSY',
          `createGroup answered BUSY ${MAX_ATTEMPT_COUNT} times`,
        );
      case 'permissionDenied':
        return new AppError(
          'PERMISSION_DENIED',
          'The app lacks the permission to create a group',
        );
      case 'unsupported':
        return new AppError(
          'GROUP_FAILED',
          'createGroup answered P2P_UNSUPPORTED',
        );
      case 'error':
        return this.createRadioError('createGroup answered ERROR');
    }
  }

  /** Android gives no reason. At 5 GHz, the usual one is no usable channel. */
  private createRadioError(message: string): AppError {
    const code =
      this.request.band === '5' ? 'BAND_UNSUPPORTED' : 'GROUP_FAILED';
    return new AppError(code, message);
  }
}
