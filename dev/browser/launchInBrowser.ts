import {launchAppProcess} from 'dev/nativeModule/launchAppProcess';
import {loadScenario} from 'dev/scenarios/loadScenario';
import {
  type StandInServices,
  createStandInServices,
} from 'dev/standIns/createStandInServices';
import {MemoryRecordStore, MemorySecretStore} from 'dev/standIns/memoryStores';
import {systemTimer} from 'dev/standIns/timers';
import {type Runtime, createRuntime} from 'src/runtime/createRuntime';
import {createSharingBackend} from 'src/services/sharing/createSharingBackend';

import {PersistentMap} from './PersistentMap';
import {connectToHost} from './connectToHost';
import {createPhoneWithEngine} from './createPhoneWithEngine';
import {downloadFile} from './downloadFile';
import {
  type SystemUi,
  createFakeSystemUi,
  createSimulatedSystemUi,
} from './systemUi';

export type DevApp = {runtime: Runtime; systemUi: SystemUi | null};

function connectBrowserFeatures({files, lifecycle}: StandInServices): void {
  files.deliverFile = downloadFile;
  document.addEventListener('visibilitychange', () =>
    lifecycle.setInForeground(!document.hidden),
  );
}

async function launchScenario(scenarioName: string): Promise<DevApp> {
  const runtime = await loadScenario(scenarioName);
  const services = runtime.services as StandInServices;
  connectBrowserFeatures(services);
  return {
    runtime,
    systemUi: createFakeSystemUi(services.sharing, services.lifecycle),
  };
}

/** The stores outlive a reload, so a reload is the death of the app's process. */
async function launchWithStoredData(): Promise<DevApp> {
  const services: StandInServices = {
    ...createStandInServices(systemTimer),
    records: new MemoryRecordStore(
      systemTimer,
      new PersistentMap('standIn.records'),
    ),
    secrets: new MemorySecretStore(
      systemTimer,
      new PersistentMap('standIn.secrets'),
    ),
  };
  connectBrowserFeatures(services);

  const host = await connectToHost().catch((error: Error) => {
    console.info(`${error.message}, so the app runs on the scripted fake.`);
    return null;
  });
  if (!host) {
    return {
      runtime: createRuntime(services),
      systemUi: createFakeSystemUi(services.sharing, services.lifecycle),
    };
  }

  const phone = createPhoneWithEngine(host);
  const {nativeModule} = launchAppProcess(phone);
  const sharing = {
    ...createSharingBackend(nativeModule, systemTimer),
    defaultOwnerIp: host.tunnelAddress,
  };
  return {
    runtime: createRuntime({...services, sharing}),
    systemUi: createSimulatedSystemUi(phone, services.lifecycle),
  };
}

/** Reads the URL parameters `scenario=NAME` and `strip=off`. */
export async function launchInBrowser(): Promise<DevApp> {
  const parameters = new URLSearchParams(location.search);
  const scenarioName = parameters.get('scenario');
  const app = await (scenarioName
    ? launchScenario(scenarioName)
    : launchWithStoredData());
  return parameters.get('strip') === 'off' ? {...app, systemUi: null} : app;
}
