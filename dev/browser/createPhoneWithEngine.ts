import {SimulatedPhone} from 'dev/nativeModule/SimulatedPhone';
import {systemTimer} from 'dev/standIns/timers';

import type {HostConnection} from './connectToHost';

const GROUP_STORAGE_KEY = 'standIn.group';

/** Its group outlives a reload, as a real one can outlive the app's process. */
export function createPhoneWithEngine(host: HostConnection): SimulatedPhone {
  const phone = new SimulatedPhone(systemTimer, host.engines);
  phone.resolveDns = host.resolveDns;

  const {radio} = phone;
  radio.ownerIp = host.tunnelAddress;
  radio.group = JSON.parse(localStorage.getItem(GROUP_STORAGE_KEY) ?? 'null');
  radio.events.on('radioChanged', () =>
    localStorage.setItem(GROUP_STORAGE_KEY, JSON.stringify(radio.group)),
  );
  return phone;
}
