/** Test support: the real backend on a simulated phone, in simulated time. */
import {ManualTimer} from 'dev/standIns/timers';
import {createSharingBackend} from 'src/services/sharing/createSharingBackend';
import type {
  BackendStateChange,
  NotificationContent,
  SharingBackend,
} from 'src/services/sharingBackend';
import {CALL_TIMEOUT_MS} from 'src/services/timer';

import {InMemoryEngineHost} from './InMemoryEngineHost';
import {SimulatedPhone} from './SimulatedPhone';
import {launchAppProcess} from './launchAppProcess';

const TIME_STEP_MS = 100;

export const GROUP_NAME = 'DIRECT-TL-test';
export const PASSPHRASE = 'correct horse battery';
export const NOTIFICATION: NotificationContent = {
  title: 'Starting',
  text: 'Setting up',
  hasProgressBar: true,
  stopLabel: 'Stop',
  channelName: 'Sharing',
};

export type BackendFixture = {
  timer: ManualTimer;
  phone: SimulatedPhone;
  engines: InMemoryEngineHost;
  backend: SharingBackend;
  changes: BackendStateChange[];
  /** Advances time until `call` settles. Fails at the caller's timeout. */
  completeCall<Result>(call: Promise<Result>): Promise<Result>;
};

/** Returns `call`, marked as handled so that it may reject before it is awaited. */
export function deferRejection<Result>(call: Promise<Result>): Promise<Result> {
  call.catch(() => {});
  return call;
}

export function createBackendFixture(): BackendFixture {
  const timer = new ManualTimer();
  const engines = new InMemoryEngineHost(timer);
  const phone = new SimulatedPhone(timer, engines);
  const {nativeModule} = launchAppProcess(phone);
  const backend = createSharingBackend(nativeModule, timer);
  const changes: BackendStateChange[] = [];
  backend.events.on('stateChanged', change => changes.push(change));

  async function completeCall<Result>(call: Promise<Result>): Promise<Result> {
    const deadline = timer.getTime() + CALL_TIMEOUT_MS;
    let isSettled = false;
    void Promise.allSettled([call]).then(() => (isSettled = true));
    await timer.advanceTime(0);
    while (!isSettled) {
      if (timer.getTime() >= deadline) {
        throw new Error(`The call did not settle in ${CALL_TIMEOUT_MS} ms`);
      }
      await timer.advanceTime(TIME_STEP_MS);
    }
    return call;
  }

  return {timer, phone, engines, backend, changes, completeCall};
}
