import type {Scenario} from './ScenarioPhone';
import {clientScenarios} from './clientScenarios';
import {errorScenarios} from './errorScenarios';
import {launchScenarios} from './launchScenarios';
import {sessionScenarios} from './sessionScenarios';

/** Every scenario, by the name in `?scenario=NAME`. */
export const SCENARIOS = new Map<string, Scenario>(
  Object.entries({
    ...launchScenarios,
    ...sessionScenarios,
    ...errorScenarios,
    ...clientScenarios,
  }),
);
