import type {Runtime} from 'src/runtime/createRuntime';

import {ScenarioPhone} from './ScenarioPhone';
import {SCENARIOS} from './scenarios';

declare global {
  /** Lets the console and browser tests script the stand-ins of a scenario. */
  var scenarioPhone: ScenarioPhone;
}

export async function loadScenario(name: string): Promise<Runtime> {
  const scenario = SCENARIOS.get(name);
  if (scenario === undefined) {
    const names = [...SCENARIOS.keys()].join(', ');
    throw new Error(`No scenario is named ${name}. Choose one of: ${names}`);
  }
  globalThis.scenarioPhone = new ScenarioPhone();
  await scenario(globalThis.scenarioPhone);
  return globalThis.scenarioPhone.runtime;
}
