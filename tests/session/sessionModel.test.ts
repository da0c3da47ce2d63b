import * as fc from 'fast-check';

import {STEP_MS} from 'dev/sessionModel/ModelPhone';
import {SessionModel} from 'dev/sessionModel/SessionModel';
import type {ActionName} from 'dev/sessionModel/actions';
import * as arbitraries from 'dev/sessionModel/arbitraries';

const seed = Number(process.env.TETHERLINE_MODEL_SEED ?? 1);
const numRuns = Number(process.env.TETHERLINE_MODEL_RUNS ?? 500);

jest.setTimeout(60_000 + numRuns * 1000);

async function expectNewSessionToStart(model: SessionModel) {
  await model.prepareNewSession();
  await model.completeActions('tapStart');
  expect(model.phone.getSession()).toMatchObject({state: 'active'});
}

it('keeps every invariant and recovers, whatever the interleaving', async () => {
  const property = fc.asyncProperty(
    arbitraries.apiLevel,
    arbitraries.steps,
    async (apiLevel, steps) => {
      const model = await SessionModel.create(apiLevel);
      await model.runSteps(steps);
      await model.reachQuiescence();
      await expectNewSessionToStart(model);
    },
  );
  await fc.assert(property, {seed, numRuns, includeErrorInReport: true});
});

describe.each([
  {setUp: [], command: 'tapStart', state: 'starting'},
  {setUp: ['tapStart'], command: 'tapStop', state: 'stopping'},
] as {setUp: ActionName[]; command: ActionName; state: string}[])(
  'while $state',
  ({setUp, command, state}) => {
    it.each<ActionName>([
      'tapStop',
      'tapNotificationStop',
      'disableClient',
      'loseGroup',
      'killEngine',
      'killProcess',
    ])('keeps every invariant under %s at each step', async action => {
      let stepCount = 0;
      for (; ; stepCount++) {
        const model = await SessionModel.create();
        await model.completeActions(...setUp);
        await model.runSteps([
          {action: command, thenWaitMs: stepCount * STEP_MS},
        ]);
        if (model.phone.getSession().state !== state) {
          break;
        }
        await model.completeActions(action);
        await model.reachQuiescence();
      }
      expect(stepCount).toBeGreaterThan(10);
    });
  },
);

it('keeps a session through a long stay in the background', async () => {
  const model = await SessionModel.create(30);
  await model.completeActions('tapStart');
  const session = model.phone.getSession();
  await model.runSteps([{action: 'enterBackground', thenWaitMs: 600_000}]);
  await model.completeActions('enterForeground');
  expect(model.phone.getSession()).toEqual({...session, state: 'active'});
});

it("releases everything after the notification's Stop on Android 11", async () => {
  const model = await SessionModel.create(30);
  await model.completeActions(
    'tapStart',
    'enterBackground',
    'tapNotificationStop',
  );
  expect(model.phone.getSession()).toEqual({state: 'idle', failure: null});
  expect(model.phone.hasOwnGroup()).toBe(false);
});
