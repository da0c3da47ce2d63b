import {Mutex} from 'async-mutex';

import {Operation, createSupersededError} from 'src/services/Operation';
import {AppError} from 'src/services/appError';
import type {NativeSharingModule} from 'src/services/nativeSharingModule';
import type {NotificationContent} from 'src/services/sharingBackend';
import {type Timer, withTimeout} from 'src/services/timer';

import {releaseLateResource} from './releaseLateResource';

/** Owns the foreground service, with its notification and wake lock. */
export class ForegroundService {
  /** Held during a stop, which would otherwise end a newer service too. */
  private readonly stopMutex = new Mutex();
  /** The start call that is pending or has succeeded. */
  private currentStart: Operation | null = null;
  private isRunning = false;

  constructor(
    private readonly nativeModule: NativeSharingModule,
    private readonly timer: Timer,
  ) {}

  async start(content: NotificationContent): Promise<void> {
    this.supersedeStart();
    const operation = new Operation(this.timer);
    this.currentStart = operation;

    const areNotificationsEnabled = await operation.runStep(() =>
      this.nativeModule.areNotificationsEnabled(),
    );
    if (!areNotificationsEnabled) {
      throw new AppError(
        'NOTIFICATION_DENIED',
        "The app's notifications or its sharing channel are turned off",
      );
    }
    await operation.runStep(() => this.stopMutex.waitForUnlock());
    await operation.runStep(async () => {
      await this.nativeModule.startService(content);
      if (operation === this.currentStart) {
        this.isRunning = true;
      } else {
        await releaseLateResource(this.timer, () => this.stopUnlessRestarted());
      }
    });
  }

  async updateNotification(content: NotificationContent): Promise<void> {
    if (this.isRunning) {
      await this.nativeModule.updateNotification(content);
    }
  }

  stop(): Promise<void> {
    this.supersedeStart();
    return this.stopMutex.runExclusive(() =>
      withTimeout(this.timer, this.nativeModule.stopService(), {
        operationName: 'stopService',
      }),
    );
  }

  private async stopUnlessRestarted(): Promise<void> {
    if (!this.currentStart) {
      await this.stop();
    }
  }

  private supersedeStart(): void {
    this.currentStart?.cancel(
      createSupersededError('SERVICE_FAILED', 'startForeground'),
    );
    this.currentStart = null;
    this.isRunning = false;
  }
}
