import type {PlatformServices} from 'src/services/platformServices';
import type {SessionController} from 'src/session/SessionController';

/**
 * Starts sharing after a tap on the Quick Settings tile. The tap opens the app,
 * and Android allows the foreground service only once the app is visible.
 */
export function subscribeToTileRequests(
  {sharing, lifecycle}: PlatformServices,
  session: SessionController,
  launched: Promise<void>,
): void {
  async function startIfRequested(): Promise<void> {
    if (lifecycle.isInForeground() && (await sharing.consumeStartRequest())) {
      await launched;
      await session.startSharing();
    }
  }

  function checkForRequest(): void {
    startIfRequested().catch(() => {
      // Without a confirmed tap, nothing starts.
    });
  }

  sharing.events.on('startRequested', checkForRequest);
  lifecycle.addForegroundListener(checkForRequest);
  checkForRequest();
}
