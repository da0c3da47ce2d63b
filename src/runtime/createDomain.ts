import {ClientService} from 'src/clients/ClientService';
import {ExportService} from 'src/clients/ExportService';
import type {PlatformServices} from 'src/services/platformServices';
import {SessionController} from 'src/session/SessionController';
import {SessionJournal} from 'src/session/SessionJournal';
import {UpstreamMonitor} from 'src/session/UpstreamMonitor';
import {createLivePeers} from 'src/session/createLivePeers';
import {isSessionRunning} from 'src/session/session';
import type {SessionDependencies} from 'src/session/sessionDependencies';
import {SettingsService} from 'src/settings/SettingsService';
import {ProfileRepository} from 'src/storage/ProfileRepository';
import {SecretRepository} from 'src/storage/SecretRepository';

import {createInitialProfile} from './createInitialProfile';

/** The objects that hold the app's state and rules, independent of any screen. */
export type Domain = {
  profiles: ProfileRepository;
  journal: SessionJournal;
  upstreamMonitor: UpstreamMonitor;
  session: SessionController;
  clients: ClientService;
  exporter: ExportService;
  settings: SettingsService;
};

export function createDomain(services: PlatformServices): Domain {
  const secrets = new SecretRepository(services);
  const profiles = new ProfileRepository(services, secrets, () =>
    createInitialProfile(services, secrets),
  );
  const journal = new SessionJournal(services);
  const upstreamMonitor = new UpstreamMonitor(services.sharing);
  const dependencies: SessionDependencies = {
    ...services,
    secrets,
    profiles,
    journal,
    upstreamMonitor,
    suspensions: new Set(),
  };
  const session = new SessionController(dependencies);
  const livePeers = createLivePeers(session, dependencies);
  const exporter = new ExportService(services, profiles, secrets);

  return {
    profiles,
    journal,
    upstreamMonitor,
    session,
    exporter,
    clients: new ClientService(
      services,
      profiles,
      secrets,
      livePeers,
      exporter,
    ),
    settings: new SettingsService(services, profiles, secrets, () =>
      isSessionRunning(journal.getSession()),
    ),
  };
}
