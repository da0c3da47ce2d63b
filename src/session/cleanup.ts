import type {PlatformServices} from 'src/services/platformServices';
import {withTimeout} from 'src/services/timer';
import {RESOURCES, type Resource} from 'src/storage/sessionRecord';

import type {SessionJournal} from './SessionJournal';
import {STOPPING_NOTIFICATION} from './notification';
import {
  type CleanupResult,
  type SessionFailure,
  toSessionFailure,
} from './session';

type CleanupServices = Pick<PlatformServices, 'sharing' | 'timer'>;

const RELEASE_METHODS = {
  sockets: 'closeFlows',
  tunnel: 'stopTunnel',
  group: 'removeGroup',
  notification: 'stopForeground',
} as const;

async function releaseResource(
  {sharing, timer}: CleanupServices,
  resource: Resource,
): Promise<SessionFailure | null> {
  const methodName = RELEASE_METHODS[resource];
  try {
    await withTimeout(timer, sharing[methodName](), {
      operationName: methodName,
    });
    return null;
  } catch (error) {
    return toSessionFailure(error);
  }
}

/**
 * Tries to release every owned resource, whatever the earlier steps did, and
 * ends in `idle` or `cleanupIncomplete`. `failure` is why the session ended,
 * or null for a requested stop. Never rejects.
 */
export async function runCleanup(
  services: CleanupServices,
  journal: SessionJournal,
  failure: SessionFailure | null,
): Promise<void> {
  const showStep = (step: Resource): void =>
    journal.setSession(
      failure ? {state: 'error', step, failure} : {state: 'stopping', step},
    );

  showStep('sockets');
  services.sharing.updateNotification(STOPPING_NOTIFICATION).catch(() => {
    // The notification is about to be removed anyway.
  });

  const stepFailures = new Map<Resource, SessionFailure | null>();
  for (const resource of RESOURCES) {
    if (journal.ownsResource(resource)) {
      showStep(resource);
      stepFailures.set(resource, await releaseResource(services, resource));
    }
  }
  if (stepFailures.get('tunnel') === null) {
    // The engine's exit closes every socket, even if closeFlows failed.
    stepFailures.set('sockets', null);
  }

  const results = RESOURCES.map((resource): CleanupResult => ({
    resource,
    failure: stepFailures.get(resource) ?? null,
  }));
  const heldResources = RESOURCES.filter(item => stepFailures.get(item));
  journal.setOwnedResources(heldResources);
  journal.setSession(
    heldResources.length === 0
      ? {state: 'idle', failure}
      : {state: 'cleanupIncomplete', results, failure},
  );
  await journal.waitForPendingWrites();
}
