import {
  allowScreenCaptureAsync,
  preventScreenCaptureAsync,
} from 'expo-screen-capture';

import type {
  LifecycleService,
  ScreenCaptureService,
} from 'src/services/platformServices';

const RESTORE_KEY = 'restoreBlock';

function isMissingActivityError(error: unknown): boolean {
  return (
    error instanceof Error &&
    'code' in error &&
    error.code === 'ERR_MISSING_ACTIVITY'
  );
}

/** The block is a flag on the activity's window, and ends with that window. */
export function createScreenCaptureService(
  lifecycle: Pick<LifecycleService, 'addForegroundListener'>,
): ScreenCaptureService {
  const blockingKeys = new Set<string>();

  // expo-screen-capture sets the flag only for a key that is new to it, and
  // clears it only after the last key. A temporary key thus sets the flag on
  // the window of a recreated activity.
  async function restoreBlock(): Promise<void> {
    await preventScreenCaptureAsync(RESTORE_KEY);
    await allowScreenCaptureAsync(RESTORE_KEY);
  }

  lifecycle.addForegroundListener(isInForeground => {
    if (isInForeground && blockingKeys.size > 0) {
      // This fails only without an activity, and the next one repeats it.
      restoreBlock().catch(() => undefined);
    }
  });

  return {
    async blockCapture(key) {
      blockingKeys.add(key);
      await preventScreenCaptureAsync(key);
    },
    async allowCapture(key) {
      blockingKeys.delete(key);
      try {
        await allowScreenCaptureAsync(key);
      } catch (error) {
        // Screens unmount after their activity is destroyed.
        if (!isMissingActivityError(error)) {
          throw error;
        }
      }
    },
  };
}
