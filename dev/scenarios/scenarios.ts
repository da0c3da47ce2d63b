import type {Scenario} from './ScenarioPhone';
import {clientScenarios} from './clientScenarios';
import {diagnosticsScenarios} from './diagnosticsScenarios';
import {errorScenarios} from './errorScenarios';
import {launchScenarios} from './launchScenarios';
import {limitScenarios} from './limitScenarios';
import {sessionScenarios} from './sessionScenarios';

/** Every scenario, by the name in `?scenario=NAME`. */
export const SCENARIOS = new Map<string, Scenario>(
  Object.entries({
    ...launchScenarios,
    ...sessionScenarios,
    ...errorScenarios,
    ...clientScenarios,
    ...limitScenarios,
    ...diagnosticsScenarios,
  }),
);
