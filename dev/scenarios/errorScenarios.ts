import {
  SESSION_ERROR_CODES,
  type SessionErrorCode,
} from 'src/services/appError';

import type {Scenario} from './ScenarioPhone';
import {launchSharing, launchWithHousehold} from './sampleData';

/** Returns a name such as `error-band-unsupported`. */
export function getErrorScenarioName(code: SessionErrorCode): string {
  return `error-${code.toLowerCase().replaceAll('_', '-')}`;
}

/** The first start fails with `code`, and the next one succeeds. */
function createFailedStartScenario(code: SessionErrorCode): Scenario {
  return async phone => {
    await launchWithHousehold(phone);
    phone.services.sharing.script.setNextResults('startGroup', {
      kind: 'fail',
      code,
    });
    await phone.runtime.session.startSharing();
  };
}

/** Errors whose screen depends on their real cause. */
const SPECIFIC_SCENARIOS: Partial<Record<SessionErrorCode, Scenario>> = {
  NO_ENABLED_CLIENTS: async phone => {
    await phone.launch();
    await phone.runtime.session.startSharing();
  },
  PERMISSION_DENIED: async phone => {
    await launchWithHousehold(phone);
    phone.services.permissions.statuses.wifi = 'denied';
    await phone.runtime.session.startSharing();
  },
  INTERRUPTED: async phone => {
    await launchSharing(phone);
    phone.killProcess();
    await phone.launch();
  },
};

export const errorScenarios: Record<string, Scenario> = {
  ...Object.fromEntries(
    SESSION_ERROR_CODES.map(code => [
      getErrorScenarioName(code),
      SPECIFIC_SCENARIOS[code] ?? createFailedStartScenario(code),
    ]),
  ),
  'error-client-key-lost': async phone => {
    await launchWithHousehold(phone);
    const {presharedKeyRef} = phone.getClient('Laptop');
    phone.killProcess();
    phone.services.secrets.entries.delete(presharedKeyRef);
    await phone.launch();
    await phone.runtime.session.startSharing();
  },
};
