import * as fc from 'fast-check';

import type {AsyncMethodName, CallFault} from 'dev/nativeModule/CallFaults';
import {CALL_TIMEOUT_MS} from 'src/services/timer';

import {STEP_MS} from './ModelPhone';
import type {Step} from './SessionModel';
import {ACTIONS, type ActionName} from './actions';

const START_METHODS: AsyncMethodName[] = [
  'startService',
  'createGroup',
  'startEngine',
];

const QUERY_METHODS: AsyncMethodName[] = [
  'areNotificationsEnabled',
  'getRadioState',
  'getConnectionInfo',
  'getGroupInfo',
  'getUpstream',
];

/** Only their result can be late: Android runs them before any later call. */
const ORDERED_METHODS: AsyncMethodName[] = [
  'stopService',
  'removeGroup',
  'stopEngine',
  'closeChannel',
  'updateNotification',
];

const CLIENT_ACTIONS: ActionName[] = [
  'addClient',
  'enableClient',
  'disableClient',
  'regenerateKeys',
  'deleteClient',
];

const GROUP_ACTIONS: ActionName[] = [
  'loseGroup',
  'requestForeignGroup',
  'enterBackground',
  'killProcess',
];

const delayMs = fc.constantFrom(500, 5000, CALL_TIMEOUT_MS + 1000, 40_000);

function createFaultStep(
  methodNames: AsyncMethodName[],
  delayKind: 'delay' | 'delayResult',
): fc.Arbitrary<Step> {
  return fc.record({
    methodName: fc.constantFrom(...methodNames),
    fault: fc.oneof(
      fc.constantFrom<CallFault>(
        {kind: 'reject'},
        {kind: 'hang'},
        {kind: 'loseResult'},
      ),
      fc.record({kind: fc.constant(delayKind), delayMs}),
    ),
  });
}

/** Mostly a few system calls; sometimes a whole sequence or a timeout. */
const waitMs = fc.oneof(
  {weight: 2, arbitrary: fc.nat(5).map(count => count * STEP_MS)},
  {weight: 3, arbitrary: fc.nat(60).map(count => count * STEP_MS)},
  {weight: 2, arbitrary: fc.constantFrom(1500, CALL_TIMEOUT_MS + 500)},
);

function createActionStep(actionNames: ActionName[]): fc.Arbitrary<Step> {
  return fc.record({
    action: fc.constantFrom(...actionNames),
    clientIndex: fc.nat(2),
    thenWaitMs: waitMs,
  });
}

const step = fc.oneof(
  {weight: 6, arbitrary: createActionStep(['tapStart'])},
  {
    weight: 3,
    arbitrary: createActionStep([
      'tapStop',
      'tapNotificationStop',
      'retryCleanup',
    ]),
  },
  {weight: 4, arbitrary: createActionStep(CLIENT_ACTIONS)},
  {weight: 3, arbitrary: createActionStep(GROUP_ACTIONS)},
  {
    weight: 7,
    arbitrary: createActionStep(Object.keys(ACTIONS) as ActionName[]),
  },
  {weight: 2, arbitrary: createFaultStep(START_METHODS, 'delay')},
  {weight: 1, arbitrary: createFaultStep(QUERY_METHODS, 'delay')},
  {
    weight: 1,
    arbitrary: createFaultStep(
      [...START_METHODS, ...QUERY_METHODS],
      'delayResult',
    ),
  },
  {weight: 1, arbitrary: createFaultStep(ORDERED_METHODS, 'delayResult')},
);

export const steps = fc.array(step, {maxLength: 40, size: 'max'});

export const apiLevel = fc.constantFrom(35, 30);
