import {CELLULAR_UPSTREAM} from 'dev/standIns/FakeSharingBackend';
import {toLimitsForm} from 'src/clients/limitsForm';
import type {ErrorCode} from 'src/services/appError';

import type {Scenario} from './ScenarioPhone';
import {launchSharing, launchWithHousehold} from './sampleData';

function createFailedCleanupScenario(code: ErrorCode): Scenario {
  return async phone => {
    await launchSharing(phone);
    phone.services.sharing.script.setNextResults('removeGroup', {
      kind: 'fail',
      code,
    });
    await phone.runtime.session.stopSharing();
  };
}

/** A hanging step stays on screen until its 15 s timeout. */
export const sessionScenarios: Record<string, Scenario> = {
  'first-use': phone => phone.launch(),
  idle: launchWithHousehold,
  starting: async phone => {
    await launchWithHousehold(phone);
    phone.services.sharing.script.setNextResults('startGroup', {kind: 'hang'});
    void phone.runtime.session.startSharing();
  },
  active: launchSharing,
  'no-upstream': async phone => {
    await launchSharing(phone);
    const {sharing} = phone.services;
    sharing.setUpstream(null);
    sharing.getLoad = () => null;
    phone.runSession(15);
  },
  'vpn-on-phone': async phone => {
    await launchSharing(phone);
    phone.services.sharing.setUpstream({...CELLULAR_UPSTREAM, isVpn: true});
  },
  'two-clients-paused': async phone => {
    await launchSharing(phone);
    const limits = toLimitsForm({dataLimitBytes: 1e9});
    for (const name of ['Laptop', 'Steam Deck']) {
      await phone.runtime.clients.setClientLimits(
        phone.getClient(name).id,
        limits,
      );
    }
    phone.runSession(8);
  },
  stopping: async phone => {
    await launchSharing(phone);
    phone.services.sharing.script.setNextResults('removeGroup', {kind: 'hang'});
    void phone.runtime.session.stopSharing();
  },
  'cleanup-after-error': async phone => {
    await launchSharing(phone);
    phone.services.sharing.script.setNextResults('removeGroup', {kind: 'hang'});
    phone.services.sharing.reportFailure('ENGINE_EXITED');
  },
  'cleanup-incomplete': createFailedCleanupScenario('TIMEOUT'),
  'cleanup-without-permission':
    createFailedCleanupScenario('PERMISSION_DENIED'),
};
