import {useEffect} from 'react';

import {useIsScreenVisible} from 'src/hooks/useIsScreenVisible';
import {useRuntime} from 'src/hooks/useRuntime';

const POLL_INTERVAL_MS = 2000;

/** Notices changes made in Quick Settings, which sends the app no event. */
export function useDevicePolling(): void {
  const {deviceMonitor} = useRuntime();
  const isVisible = useIsScreenVisible();

  useEffect(() => {
    if (!isVisible) {
      return;
    }
    // After a failure the last values stay until the next poll.
    const poll = (): void =>
      void Promise.allSettled([
        deviceMonitor.refreshDevice(),
        deviceMonitor.refreshRadio(),
      ]);
    poll();
    const interval = setInterval(poll, POLL_INTERVAL_MS);
    return () => clearInterval(interval);
  }, [deviceMonitor, isVisible]);
}
