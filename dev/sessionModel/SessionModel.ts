import type {AsyncMethodName, CallFault} from 'dev/nativeModule/CallFaults';
import {type Session, isSessionRunning} from 'src/session/session';

import {ModelPhone, type ModelProcess} from './ModelPhone';
import {ACTIONS, type ActionName, hidesGroupName} from './actions';
import {checkQuiescence, checkSafety, checkTransition} from './invariants';

/** Longer than a cleanup in which every step times out, or any late result. */
const QUIESCENCE_MS = 90_000;
const UNDISTURBED_COMMAND_MS = 2000;
const GROUP_QUERIES: AsyncMethodName[] = ['getConnectionInfo', 'getGroupInfo'];

export type Step =
  | {action: ActionName; clientIndex?: number; thenWaitMs: number}
  | {methodName: AsyncMethodName; fault: CallFault};

/** Applies steps to a phone, and throws as soon as an invariant breaks. */
export class SessionModel {
  readonly phone: ModelPhone;

  private readonly brokenRules = new Set<string>();
  private readonly observedStates = new WeakMap<
    ModelProcess,
    Session['state']
  >();

  private constructor(apiLevel: number) {
    this.phone = new ModelPhone(apiLevel, () => this.observeState());
  }

  /** Resolves an idle app with two enabled clients. */
  static async create(apiLevel: number = 35): Promise<SessionModel> {
    const model = new SessionModel(apiLevel);
    await model.wait(UNDISTURBED_COMMAND_MS);
    await model.completeActions('addClient', 'addClient');
    return model;
  }

  async runSteps(steps: Step[]): Promise<void> {
    for (const step of steps) {
      if ('action' in step) {
        ACTIONS[step.action](this.phone, step.clientIndex ?? 0);
        await this.wait(step.thenWaitMs);
      } else if (
        !hidesGroupName(this.phone) ||
        !GROUP_QUERIES.includes(step.methodName)
      ) {
        // With the name hidden and the queries stalled, no app could notice
        // that its group was replaced.
        this.phone.system.faults.inject(step.methodName, step.fault);
      }
    }
  }

  /** Gives each action the time that it needs on a healthy phone. */
  completeActions(...actions: ActionName[]): Promise<void> {
    return this.runSteps(
      actions.map(action => ({action, thenWaitMs: UNDISTURBED_COMMAND_MS})),
    );
  }

  /** Lets every timeout and late result pass, with the app visible and permitted. */
  async reachQuiescence(): Promise<void> {
    this.phone.system.faults.clear();
    await this.completeActions('grantPermission', 'enterForeground');
    await this.wait(QUIESCENCE_MS);
    this.throwIfBroken(checkQuiescence(this.phone));
  }

  /** Removes every obstacle to a new session, as the owner would. */
  async prepareNewSession(): Promise<void> {
    const {phone} = this;
    const {records, secrets} = phone.process.services;
    records.script.setNextResults('setItem');
    secrets.script.setNextResults('readSecret');
    phone.system.radio.formationDelayMs = 0;
    phone.engines.processes.forEach(engine => (engine.isResponsive = true));
    await this.completeActions(
      'retryLaunch',
      'turnWifiOn',
      'tapStop',
      'retryCleanup',
      'addClient',
    );
    if (!phone.hasOwnGroup()) {
      await this.completeActions('loseGroup');
    }
    this.throwIfBroken(checkQuiescence(phone));
  }

  private async wait(durationMs: number): Promise<void> {
    await this.phone.timer.advanceTime(durationMs);
    this.observeState();
    this.throwIfBroken([...this.brokenRules]);
  }

  /** Runs inside the app's callbacks, which would swallow an exception. */
  private observeState(): void {
    const {phone} = this;
    const {state} = phone.getSession();
    const previousState = this.observedStates.get(phone.process) ?? 'idle';
    const brokenRules = checkSafety(phone);
    if (state !== previousState) {
      this.observedStates.set(phone.process, state);
      brokenRules.push(...checkTransition(phone, previousState));
      phone.process.hasUnusedTap &&= state !== 'starting';
      phone.process.hasFinishedCleanup ||= !isSessionRunning(
        phone.getSession(),
      );
    }
    brokenRules.forEach(rule => this.brokenRules.add(rule));
  }

  private throwIfBroken(brokenRules: string[]): void {
    if (brokenRules.length > 0) {
      const session = JSON.stringify(this.phone.getSession());
      throw new Error(
        `Broken rules: ${brokenRules.join('; ')}. Session: ${session}`,
      );
    }
  }
}
