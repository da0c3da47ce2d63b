import type {Timer} from 'src/services/timer';
import {getGroupName} from 'src/settings/groupCredentials';
import {generateIdentifier} from 'src/storage/identifiers';
import type {Resource} from 'src/storage/sessionRecord';

import type {SessionRun} from './SessionRun';
import {STARTING_NOTIFICATION} from './notification';
import {checkPreconditions} from './preconditions';
import type {StartProgress} from './session';
import type {SessionDependencies} from './sessionDependencies';

const KEY_PROGRESS_INTERVAL_MS = 200;

type ProgressListener = (loadedCount: number, totalCount: number) => void;

/** A render for each of 253 keys takes longer than reading them. */
function throttleProgress(
  timer: Timer,
  listener: ProgressListener,
): ProgressListener {
  let calledAt = -Infinity;
  return (loadedCount, totalCount) => {
    if (timer.getTime() - calledAt >= KEY_PROGRESS_INTERVAL_MS) {
      calledAt = timer.getTime();
      listener(loadedCount, totalCount);
    }
  };
}

/**
 * Takes a session from `starting` to `active`. Rejects at the first failed
 * step, or at the next step once `run.lifetime` is cancelled.
 */
export async function runStartSequence(
  dependencies: SessionDependencies,
  run: SessionRun,
): Promise<void> {
  const {sharing, timer, profiles, secrets, journal} = dependencies;
  const {lifetime} = run;

  function showProgress(progress: StartProgress): void {
    lifetime.throwIfCancelled();
    journal.setSession({state: 'starting', progress});
  }

  function beginAcquiring(
    step: 'notification' | 'group' | 'tunnel',
    resources: Resource[],
  ): Promise<void> {
    showProgress({step});
    return journal.claimResources(resources);
  }

  const id = generateIdentifier(dependencies.getRandomBytes);
  journal.addDetails({id, startedAt: timer.getTime()});
  showProgress({step: 'checks'});
  await profiles.waitForPendingWrites();
  const profile = profiles.getProfile();
  await checkPreconditions(dependencies, lifetime, profile);

  const {settings, identity} = profile;
  const {band, settingsVersion} = settings;
  const groupName = getGroupName(settings);
  lifetime.throwIfCancelled();
  journal.addDetails({band, groupName, settingsVersion});

  await beginAcquiring('notification', ['notification']);
  await lifetime.runCall('startForeground', () =>
    sharing.startForeground(STARTING_NOTIFICATION),
  );

  const showKeyProgress = throttleProgress(timer, (loadedCount, totalCount) =>
    showProgress({step: 'keys', loadedCount, totalCount}),
  );
  showKeyProgress(0, profile.clients.filter(client => client.enabled).length);
  // These come first, so that a failure of the whole key store is not
  // attributed to a client.
  const privateKey = await secrets.readSecret(identity.privateKeyRef);
  const passphrase = await secrets.readSecret(settings.passphraseRef);
  await run.presharedKeys.loadEnabledKeys((loadedCount, totalCount) => {
    lifetime.throwIfCancelled();
    showKeyProgress(loadedCount, totalCount);
  });

  await beginAcquiring('group', ['group']);
  run.group = await lifetime.runCall('startGroup', () =>
    sharing.startGroup(band, groupName, passphrase),
  );
  const {ownerIp} = run.group;
  lifetime.throwIfCancelled();
  journal.addDetails({ownerIp});
  await profiles.update(latest =>
    latest.ownerIp === ownerIp ? latest : {...latest, ownerIp},
  );

  await beginAcquiring('tunnel', ['tunnel', 'sockets']);
  await run.startTunnel({
    listenAddress: ownerIp,
    listenPort: settings.tunnelPort,
    privateKey,
    serverAddress: identity.serverAddress,
    tunnelSubnet: identity.tunnelSubnet,
  });
  // Clients may have been edited while the tunnel was starting.
  await run.synchronizePeers();
  run.applyStats(await lifetime.runCall('getStats', () => sharing.getStats()));

  lifetime.throwIfCancelled();
  journal.setSession({
    state: 'active',
    id,
    band,
    groupName,
    group: run.group,
    startedAt: timer.getTime(),
    settingsVersion,
  });
}
