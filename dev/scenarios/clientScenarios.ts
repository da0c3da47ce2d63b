import type {LoadFunction} from 'dev/standIns/FakeTunnel';
import {MAX_CLIENT_COUNT} from 'src/clients/tunnelAddresses';
import {DEVICE_TYPES} from 'src/storage/profile';
import {clientText} from 'src/text/clients';

import type {Scenario} from './ScenarioPhone';
import {createLoadOfHosts, launchWithLaptop} from './sampleData';

const NO_LOAD: LoadFunction = () => null;
const KEEPALIVE_LOAD: LoadFunction = () => ({
  rxBytes: 32,
  txBytes: 0,
  openFlows: 0,
});

function createGuideScenario(
  stationCount: number,
  getLoad: LoadFunction,
): Scenario {
  return async phone => {
    await launchWithLaptop(phone);
    phone.services.sharing.getLoad = getLoad;
    await phone.runtime.session.startSharing();
    phone.services.sharing.changeGroup({stationCount});
    phone.runSession(3);
  };
}

export const clientScenarios: Record<string, Scenario> = {
  'one-client': launchWithLaptop,
  'all-clients-off': async phone => {
    await launchWithLaptop(phone);
    const {id} = phone.getClient('Laptop');
    await phone.runtime.clients.setClientEnabled(id, false);
  },
  'max-clients': async phone => {
    await phone.launch();
    for (let index = 0; index < MAX_CLIENT_COUNT; index += 1) {
      const deviceType = DEVICE_TYPES[index % DEVICE_TYPES.length] ?? 'other';
      const name = `${clientText.deviceTypes[deviceType]} ${index + 1}`;
      await phone.addClient(name, deviceType);
    }
    phone.services.sharing.getLoad = createLoadOfHosts(2, 3, 5, 6);
    await phone.runtime.session.startSharing();
    phone.runSession(60);
  },
  'long-names': async phone => {
    await phone.launch();
    await phone.addClient(
      'Laptop of the second-floor meeting room, the one with the cracked lid',
      'macos',
    );
    await phone.addClient('W'.repeat(200));
    await phone.runtime.session.startSharing();
    phone.runSession(60);
  },
  'keystore-failing': async phone => {
    await launchWithLaptop(phone);
    const {script} = phone.services.secrets;
    script.setDefaultResult('readSecret', {kind: 'fail'});
    script.setDefaultResult('writeSecret', {kind: 'fail'});
  },
  'keystore-slow': async phone => {
    await launchWithLaptop(phone);
    const {script} = phone.services.secrets;
    script.setDefaultResult('readSecret', {kind: 'delay', delayMs: 6000});
    script.setDefaultResult('writeSecret', {kind: 'delay', delayMs: 6000});
  },
  'file-name-taken': async phone => {
    await launchWithLaptop(phone);
    phone.services.files.chooseFileName = name =>
      name.replace('.conf', ' (1).conf');
  },
  'guide-waiting': createGuideScenario(0, NO_LOAD),
  'guide-joined': createGuideScenario(1, NO_LOAD),
  'guide-handshake': createGuideScenario(1, KEEPALIVE_LOAD),
  'guide-traffic': createGuideScenario(1, createLoadOfHosts(2)),
};
