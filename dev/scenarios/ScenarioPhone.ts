import {
  type StandInServices,
  createStandInServices,
} from 'dev/standIns/createStandInServices';
import {systemTimer} from 'dev/standIns/timers';
import {selectClients} from 'src/redux/clientSelectors';
import {type Runtime, createRuntime} from 'src/runtime/createRuntime';
import type {RandomSource} from 'src/services/platformServices';
import type {Timer} from 'src/services/timer';
import type {Client, DeviceType} from 'src/storage/profile';

/** Sets up a state of the app, and leaves `phone` launched or launching. */
export type Scenario = (phone: ScenarioPhone) => Promise<void> | void;

/** Gives a scenario the same names and keys on every load. Not secure. */
function createSeededRandomSource(): RandomSource {
  let state = 2027;
  return byteCount =>
    Uint8Array.from({length: byteCount}, () => {
      state = (Math.imul(state, 1_664_525) + 1_013_904_223) >>> 0;
      return state >>> 24;
    });
}

/** The app on stand-ins, with a real-time clock that can jump forward. */
export class ScenarioPhone {
  private clockOffsetMs = 0;
  private launchedRuntime: Runtime | null = null;
  private readonly timer: Timer = {
    ...systemTimer,
    getTime: () => Date.now() + this.clockOffsetMs,
  };

  services: StandInServices = createStandInServices(
    this.timer,
    createSeededRandomSource(),
  );

  get runtime(): Runtime {
    if (this.launchedRuntime === null) {
      throw new Error('The scenario has not called launch or beginLaunch');
    }
    return this.launchedRuntime;
  }

  /** For a launch that is scripted not to finish. */
  beginLaunch(): void {
    this.launchedRuntime = createRuntime(this.services);
  }

  async launch(): Promise<void> {
    this.beginLaunch();
    await this.runtime.launched;
  }

  /** Keeps only what outlives a process: the stores, permissions and group. */
  killProcess(): void {
    const {records, secrets, permissions, sharing, getRandomBytes} =
      this.services;
    sharing.events.removeAllListeners();
    this.services = {
      ...createStandInServices(this.timer, getRandomBytes),
      records,
      secrets,
      permissions,
    };
    this.services.sharing.group = sharing.group;
    this.launchedRuntime = null;
  }

  advanceClock(durationMs: number): void {
    this.clockOffsetMs += durationMs;
  }

  /** Advances the clock of an active session, with one tick for each second. */
  runSession(durationSeconds: number): void {
    for (let second = 0; second < durationSeconds; second += 1) {
      this.advanceClock(1000);
      this.services.sharing.emitTicks(1);
    }
  }

  addClient(name: string, deviceType: DeviceType = 'other'): Promise<string> {
    return this.runtime.clients.addClient({name, deviceType});
  }

  getClient(name: string): Client {
    const clients = selectClients(this.runtime.store.getState());
    const client = clients.find(item => item.name === name);
    if (client === undefined) {
      throw new Error(`No client is named ${name}`);
    }
    return client;
  }
}
