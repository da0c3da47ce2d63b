import type {Operation} from 'src/services/Operation';
import {AppError} from 'src/services/appError';
import type {Profile} from 'src/storage/profile';

import type {SessionDependencies} from './sessionDependencies';

/** Rejects with the first reason why a session cannot start. Never prompts. */
export async function checkPreconditions(
  {permissions, sharing, upstreamMonitor}: SessionDependencies,
  lifetime: Operation,
  profile: Profile,
): Promise<void> {
  const {wifi, notifications} = await lifetime.runCall('getStatuses', () =>
    permissions.getStatuses(),
  );
  if (wifi !== 'granted') {
    throw new AppError('PERMISSION_DENIED', `Wi-Fi permission is ${wifi}`);
  }
  if (notifications !== 'granted') {
    throw new AppError(
      'NOTIFICATION_DENIED',
      `Notification permission is ${notifications}`,
    );
  }
  if (!profile.clients.some(client => client.enabled)) {
    throw new AppError('NO_ENABLED_CLIENTS', 'No client is enabled');
  }
  await lifetime.runCall('checkRadio', () =>
    sharing.checkRadio(profile.settings.band),
  );
  const upstream = await lifetime.runCall('getUpstream', () =>
    upstreamMonitor.refreshUpstream(),
  );
  if (upstream === null) {
    throw new AppError('NO_UPSTREAM', 'The phone has no default network');
  }
}
