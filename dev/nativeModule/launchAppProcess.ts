import type {NativeSharingModule} from 'src/services/nativeSharingModule';

import {type AsyncMethodName, createPendingPromise} from './CallFaults';
import type {SimulatedPhone} from './SimulatedPhone';

export type AppProcess = {
  nativeModule: NativeSharingModule;
  /** Ends the service and the engines with the process. The group remains. */
  kill(): void;
};

/** Creates the NativeSharingModule of one app process on `phone`. */
export function launchAppProcess(phone: SimulatedPhone): AppProcess {
  const {radio, service, engines} = phone;
  const engineProcessIds = new Set<number>();
  const timerCancellers = new Map<number, () => void>();
  let isAlive = true;

  function runCall<Result>(
    methodName: AsyncMethodName,
    call: () => Result | Promise<Result>,
  ): Promise<Result> {
    return isAlive
      ? phone.faults.runCall(methodName, () =>
          isAlive ? call() : createPendingPromise(),
        )
      : createPendingPromise();
  }

  const nativeModule: NativeSharingModule = {
    get apiLevel() {
      return phone.apiLevel;
    },
    addListener(eventName, listener) {
      const forwardEvent = (event?: unknown): void => {
        if (isAlive) {
          (listener as (event: unknown) => void)(event);
        }
      };
      phone.events.on(eventName, forwardEvent);
      return {remove: () => phone.events.off(eventName, forwardEvent)};
    },

    getRadioState: () => runCall('getRadioState', () => radio.getRadioState()),
    createGroup: (name, passphrase, band) =>
      runCall('createGroup', () => radio.createGroup(name, passphrase, band)),
    removeGroup: () => runCall('removeGroup', () => radio.removeGroup()),
    getConnectionInfo: () =>
      runCall('getConnectionInfo', () => radio.getConnectionInfo()),
    getGroupInfo: () => runCall('getGroupInfo', () => radio.getGroupInfo()),
    closeChannel: () => runCall('closeChannel', () => radio.closeChannel()),

    areNotificationsEnabled: () =>
      runCall('areNotificationsEnabled', () => service.areNotificationsEnabled),
    startService: content =>
      runCall('startService', () => service.start(content)),
    updateNotification: content =>
      runCall('updateNotification', () => service.updateNotification(content)),
    stopService: () => runCall('stopService', () => service.stop()),

    getUpstream: () => runCall('getUpstream', () => phone.upstream),
    resolveDns: query => runCall('resolveDns', () => phone.resolveDns(query)),

    startEngine: processId =>
      runCall('startEngine', () => {
        engineProcessIds.add(processId);
        return engines.startEngine(processId);
      }),
    writeEngineLine(processId, line) {
      if (isAlive) {
        engines.writeEngineLine(processId, line);
      }
    },
    stopEngine: processId =>
      runCall('stopEngine', () => engines.stopEngine(processId)),

    startTimer(timerId, delayMs) {
      const cancelTimer = phone.timer.schedule(delayMs, () => {
        timerCancellers.delete(timerId);
        phone.events.emit('timerFired', {timerId});
      });
      timerCancellers.set(timerId, cancelTimer);
    },
    cancelTimer(timerId) {
      timerCancellers.get(timerId)?.();
      timerCancellers.delete(timerId);
    },

    getBatteryUsage: () =>
      runCall('getBatteryUsage', () => 'optimized' as const),
    consumeStartRequest: () =>
      runCall('consumeStartRequest', () => phone.consumeStartRequest()),
  };

  function killProcess(): void {
    isAlive = false;
    timerCancellers.forEach(cancelTimer => cancelTimer());
    engineProcessIds.forEach(processId => void engines.stopEngine(processId));
    // The record of a tile tap is in the memory of the process.
    phone.consumeStartRequest();
    service.stop();
    radio.closeChannel();
  }

  return {nativeModule, kill: killProcess};
}
