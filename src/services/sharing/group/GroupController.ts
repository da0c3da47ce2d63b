import {Mutex} from 'async-mutex';

import {Operation, createSupersededError} from 'src/services/Operation';
import type {NativeSharingModule} from 'src/services/nativeSharingModule';
import type {BackendStateChange, Group} from 'src/services/sharingBackend';
import {CALL_TIMEOUT_MS, type Timer} from 'src/services/timer';

import {GroupCreation, type GroupRequest} from './GroupCreation';
import {GroupMonitor} from './GroupMonitor';
import {removeOwnGroup} from './removeOwnGroup';
import {watchLateGroup} from './watchLateGroup';

/** Precedes the caller's timeout, which could not name the cause. */
const GROUP_TIMEOUT_MS = CALL_TIMEOUT_MS - 2000;

/** Owns the Wi-Fi Direct group: runs one start or removal at a time. */
export class GroupController {
  private readonly mutex = new Mutex();
  private latestStart: Operation | null = null;
  private monitor: GroupMonitor | null = null;
  private isLateGroupPossible = false;
  private stopLateGroupWatch: (() => void) | null = null;

  constructor(
    private readonly nativeModule: NativeSharingModule,
    private readonly timer: Timer,
    private readonly emitChange: (change: BackendStateChange) => void,
  ) {}

  startGroup(request: GroupRequest): Promise<Group> {
    const {nativeModule, timer, emitChange} = this;
    this.supersedeStart();
    const operation = new Operation(timer);
    this.latestStart = operation;

    return this.runExclusive('startGroup', operation, async () => {
      const creation = new GroupCreation(nativeModule, operation, request);
      try {
        const group = await creation.createGroup();
        operation.throwIfCancelled();
        this.monitor = new GroupMonitor(
          nativeModule,
          timer,
          request.name,
          group,
          emitChange,
        );
        return group;
      } catch (error) {
        this.isLateGroupPossible ||= creation.canFormGroup;
        throw error;
      }
    });
  }

  async removeGroup(): Promise<void> {
    // Without a start in this process, this is the recovery of an earlier one,
    // which may have died while its group was forming.
    this.isLateGroupPossible ||= this.latestStart === null;
    const isOwnershipKnown = this.monitor?.isOwnershipKnown;
    this.supersedeStart();
    const operation = new Operation(this.timer);
    await this.runExclusive('removeGroup', operation, () =>
      removeOwnGroup(this.nativeModule, operation, isOwnershipKnown),
    );
  }

  private supersedeStart(): void {
    this.latestStart?.cancel(
      createSupersededError('GROUP_FAILED', 'startGroup'),
    );
    this.monitor?.stop();
    this.monitor = null;
  }

  private runExclusive<Result>(
    operationName: string,
    operation: Operation,
    task: () => Promise<Result>,
  ): Promise<Result> {
    return operation.runWithTimeout(operationName, GROUP_TIMEOUT_MS, () =>
      this.mutex.runExclusive(async () => {
        this.stopLateGroupWatch?.();
        try {
          return await task();
        } finally {
          if (!this.monitor) {
            this.releaseRadio();
          }
        }
      }),
    );
  }

  /** Closes the channel as soon as no abandoned request can form a group. */
  private releaseRadio(): void {
    if (this.isLateGroupPossible) {
      this.stopLateGroupWatch = watchLateGroup(
        this.nativeModule,
        this.timer,
        () => {
          this.isLateGroupPossible = false;
          this.releaseRadio();
        },
      );
    } else {
      // An open channel holds no group, so a failure here fails no cleanup.
      this.nativeModule.closeChannel().catch(() => {});
    }
  }
}
