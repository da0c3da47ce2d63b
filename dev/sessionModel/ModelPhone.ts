import {InMemoryEngineHost} from 'dev/nativeModule/InMemoryEngineHost';
import {SimulatedPhone} from 'dev/nativeModule/SimulatedPhone';
import {launchAppProcess} from 'dev/nativeModule/launchAppProcess';
import {
  type StandInServices,
  createStandInServices,
} from 'dev/standIns/createStandInServices';
import {MemoryRecordStore, MemorySecretStore} from 'dev/standIns/memoryStores';
import {ManualTimer} from 'dev/standIns/timers';
import {selectClients} from 'src/redux/clientSelectors';
import {type Runtime, createRuntime} from 'src/runtime/createRuntime';
import {createSharingBackend} from 'src/services/sharing/createSharingBackend';
import {GROUP_NAME_PREFIX} from 'src/services/sharingBackend';
import type {Timer} from 'src/services/timer';
import type {Session} from 'src/session/session';
import type {Client} from 'src/storage/profile';
import {SESSION_KEY} from 'src/storage/sessionRecord';

/** Every system call takes this long, so an action can fall between any two. */
export const STEP_MS = 10;

/** A command of the runtime that has not settled yet. */
export type PendingCommand = {clientId?: string};

/** What belongs to one process of the app, and ends with it. */
export type ModelProcess = {
  runtime: Runtime;
  services: StandInServices;
  pendingCommands: Set<PendingCommand>;
  /** True from a tap on Start or the idle tile until a session uses it. */
  hasUnusedTap: boolean;
  /** From then on, a group can form that no stored record lists. */
  hasFinishedCleanup: boolean;
  kill(): void;
};

/** The whole app, with the real backend, on a simulated phone. */
export class ModelPhone {
  readonly timer = new ManualTimer();
  readonly engines = new InMemoryEngineHost(this.timer);
  readonly system = new SimulatedPhone(this.timer, this.engines);
  process: ModelProcess;
  /** A process died with a late group that no stored record lists. */
  mayHaveOrphanedGroup = false;

  /** @param observeState Runs after each state change and before each step. */
  constructor(
    apiLevel: number,
    private readonly observeState: () => void,
  ) {
    this.system.apiLevel = apiLevel;
    this.system.faults.latencyMs = STEP_MS;
    this.engines.latencyMs = STEP_MS;
    this.system.radio.formationDelayMs = 10 * STEP_MS;
    this.system.radio.removalDelayMs = 10 * STEP_MS;
    this.process = this.launchProcess(new Map(), new Map());
  }

  getSession(): Session {
    return this.process.runtime.session.getSession();
  }

  /** Until the launch has finished, the app shows no screen to act on. */
  isReady(): boolean {
    return this.process.runtime.store.getState().launch.status === 'ready';
  }

  getClients(): Client[] {
    return this.isReady()
      ? selectClients(this.process.runtime.store.getState())
      : [];
  }

  hasOwnGroup(): boolean {
    return this.system.radio.group?.name.startsWith(GROUP_NAME_PREFIX) ?? false;
  }

  /** Whether the stored record would make a launch remove the group. */
  isGroupRecorded(): boolean {
    const record = this.process.services.records.entries.get(SESSION_KEY);
    return record?.includes('"group"') ?? false;
  }

  /** Starts a command without waiting for it. It may fail, but must settle. */
  runCommand(
    command: (runtime: Runtime) => Promise<unknown>,
    clientId?: string,
  ): void {
    const {runtime, pendingCommands} = this.process;
    const pendingCommand = {clientId};
    pendingCommands.add(pendingCommand);
    void Promise.allSettled([command(runtime)]).then(() =>
      pendingCommands.delete(pendingCommand),
    );
  }

  /** Kills the process and launches a new one on a copy of its stores. */
  restartProcess(): void {
    const {records, secrets} = this.process.services;
    this.process.kill();
    this.process = this.launchProcess(
      new Map(records.entries),
      new Map(secrets.entries),
    );
  }

  private launchProcess(
    recordEntries: Map<string, string>,
    secretEntries: Map<string, string>,
  ): ModelProcess {
    let isAlive = true;
    const timer: Timer = {
      getTime: () => this.timer.getTime(),
      schedule: (delayMs, callback) =>
        this.timer.schedule(delayMs, () => {
          if (isAlive) {
            this.observeState();
            callback();
          }
        }),
    };

    const records = new MemoryRecordStore(timer, recordEntries);
    const secrets = new MemorySecretStore(timer, secretEntries);
    const latency = {kind: 'delay', delayMs: STEP_MS} as const;
    records.script.setDefaultResult('getItem', latency);
    records.script.setDefaultResult('setItem', latency);
    secrets.script.setDefaultResult('readSecret', latency);
    secrets.script.setDefaultResult('writeSecret', latency);
    const services = {...createStandInServices(timer), records, secrets};
    if (!this.system.radio.hasPermission) {
      services.permissions.statuses.wifi = 'denied';
    }

    const appProcess = launchAppProcess(this.system);
    const sharing = createSharingBackend(appProcess.nativeModule, timer);
    const runtime = createRuntime({...services, sharing});
    runtime.store.subscribe(() => isAlive && this.observeState());
    return {
      runtime,
      services,
      pendingCommands: new Set(),
      hasUnusedTap: false,
      hasFinishedCleanup: false,
      kill() {
        isAlive = false;
        appProcess.kill();
      },
    };
  }
}
