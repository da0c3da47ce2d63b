import type {PermissionStatuses} from 'src/services/platformServices';
import {PROFILE_KEY} from 'src/storage/ProfileRepository';

import type {Scenario} from './ScenarioPhone';
import {launchSharing, launchWithLaptop} from './sampleData';

function createPermissionScenario(statuses: PermissionStatuses): Scenario {
  return phone => {
    phone.services.permissions.statuses = statuses;
    return phone.launch();
  };
}

function createStoredProfileScenario(recordText: string): Scenario {
  return phone => {
    phone.services.records.entries.set(PROFILE_KEY, recordText);
    return phone.launch();
  };
}

export const launchScenarios: Record<string, Scenario> = {
  'launch-loading': phone => {
    phone.services.secrets.script.setDefaultResult('writeSecret', {
      kind: 'hang',
    });
    phone.beginLaunch();
  },
  'launch-recovering': async phone => {
    await launchSharing(phone);
    phone.killProcess();
    phone.services.sharing.script.setDefaultResult('removeGroup', {
      kind: 'hang',
    });
    phone.beginLaunch();
  },
  'launch-unsupported': phone => {
    phone.services.device.hasWifiDirect = false;
    return phone.launch();
  },
  'launch-record-corrupt': createStoredProfileScenario('{"schemaVer'),
  'launch-record-too-new': createStoredProfileScenario('{"schemaVersion":99}'),
  'launch-keystore-unavailable': phone => {
    phone.services.secrets.script.setNextResults('writeSecret', {kind: 'fail'});
    return phone.launch();
  },

  'permissions-not-asked': createPermissionScenario({
    wifi: 'undetermined',
    notifications: 'undetermined',
  }),
  'permissions-one-left': createPermissionScenario({
    wifi: 'granted',
    notifications: 'undetermined',
  }),
  'permissions-denied': createPermissionScenario({
    wifi: 'denied',
    notifications: 'granted',
  }),
  'permissions-blocked': createPermissionScenario({
    wifi: 'blocked',
    notifications: 'granted',
  }),
  'restart-after-grant': async phone => {
    phone.services.permissions.statuses.wifi = 'undetermined';
    await launchWithLaptop(phone);
    await phone.runtime.deviceMonitor.requestPermission('wifi');
    phone.killProcess();
    await phone.launch();
  },
  'permissions-older-android': phone => {
    const {permissions} = phone.services;
    permissions.wifiPermissionKind = 'location';
    permissions.statuses = {wifi: 'undetermined', notifications: 'granted'};
    return phone.launch();
  },
};
