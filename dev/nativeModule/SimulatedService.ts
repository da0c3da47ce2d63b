import {EventEmitter} from 'eventemitter3';

import type {NotificationContent} from 'src/services/sharingBackend';

/** The foreground service, with its notification and its wake lock. */
export class SimulatedService {
  readonly events = new EventEmitter<{notificationChanged: []}>();
  areNotificationsEnabled = true;
  notification: NotificationContent | null = null;
  isWakeLockHeld = false;

  start(content: NotificationContent): void {
    this.isWakeLockHeld = true;
    this.setNotification(content);
  }

  updateNotification(content: NotificationContent): void {
    if (this.notification) {
      this.setNotification(content);
    }
  }

  stop(): void {
    this.isWakeLockHeld = false;
    this.setNotification(null);
  }

  private setNotification(content: NotificationContent | null): void {
    this.notification = content;
    this.events.emit('notificationChanged');
  }
}
