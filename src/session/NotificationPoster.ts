import type {
  NotificationContent,
  SharingBackend,
} from 'src/services/sharingBackend';

import {isShallowEqual} from './isShallowEqual';

/** Updates the notification only when its content changes. */
export class NotificationPoster {
  private postedContent: NotificationContent | null = null;

  constructor(private readonly sharing: SharingBackend) {}

  /** A failure does not affect the session, and the next call tries again. */
  postContent(content: NotificationContent): void {
    if (!this.postedContent || !isShallowEqual(this.postedContent, content)) {
      this.postedContent = content;
      this.sharing.updateNotification(content).catch(() => {
        this.postedContent = null;
      });
    }
  }
}
