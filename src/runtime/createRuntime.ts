import {type AppStore, createStore} from 'src/redux/store';
import type {PlatformServices} from 'src/services/platformServices';

import {DeviceMonitor} from './DeviceMonitor';
import {Launcher} from './Launcher';
import {type Domain, createDomain} from './createDomain';
import {mirrorDomain} from './mirrorDomain';
import {subscribeToTileRequests} from './subscribeToTileRequests';

/** Screens read from `store` and send commands to the other members. */
export type Runtime = Pick<
  Domain,
  'session' | 'clients' | 'exporter' | 'settings'
> & {
  store: AppStore;
  services: PlatformServices;
  launcher: Launcher;
  deviceMonitor: DeviceMonitor;
  /** Resolves once the launch has an outcome. */
  launched: Promise<void>;
};

/**
 * Creates the app's state and launches it. Call once per JavaScript runtime and
 * outside React: Android can destroy the activity while sharing continues.
 */
export function createRuntime(services: PlatformServices): Runtime {
  const store = createStore();
  const domain = createDomain(services);
  mirrorDomain(domain, store, services.lifecycle);

  const deviceMonitor = new DeviceMonitor(services, store);
  const launcher = new Launcher(services, domain, store, deviceMonitor);
  const {session, clients, exporter, settings} = domain;
  const launched = launcher.launchApp();
  subscribeToTileRequests(services, session, launched);

  return {
    store,
    services,
    session,
    clients,
    exporter,
    settings,
    launcher,
    deviceMonitor,
    launched,
  };
}
