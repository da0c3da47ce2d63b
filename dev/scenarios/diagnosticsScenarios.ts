import {CELLULAR_UPSTREAM} from 'dev/standIns/FakeSharingBackend';

import type {Scenario} from './ScenarioPhone';
import {launchSharing, launchWithLaptop} from './sampleData';

export const diagnosticsScenarios: Record<string, Scenario> = {
  'several-problems': async phone => {
    phone.services.device.batteryUsage = 'restricted';
    await launchSharing(phone);
    const {sharing} = phone.services;
    sharing.setUpstream({...CELLULAR_UPSTREAM, isVpn: true});
    sharing.changeGroup({stationCount: 3});
    const tunnel = sharing.getTunnel();
    tunnel.dns = {queryCount: 412, failureCount: 96};
    tunnel.drops = {
      ...tunnel.drops,
      icmpPacketCount: 12,
      blockedDestinationCount: 1408,
    };
    phone.runSession(1);
  },
  'wifi-off-before-start': async phone => {
    phone.services.sharing.script.setDefaultResult('checkRadio', {
      kind: 'fail',
      code: 'WIFI_DISABLED',
    });
    await launchWithLaptop(phone);
  },
};
