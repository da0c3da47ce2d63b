import {toLimitsForm} from 'src/clients/limitsForm';

import type {Scenario} from './ScenarioPhone';
import {launchSharing} from './sampleData';

export const limitScenarios: Record<string, Scenario> = {
  'data-limit-reached': async phone => {
    await launchSharing(phone);
    await phone.runtime.clients.setClientLimits(
      phone.getClient('Laptop').id,
      toLimitsForm({speedLimitBitsPerSecond: 20e6, dataLimitBytes: 1.5e9}),
    );
    phone.runSession(8);
  },
};
