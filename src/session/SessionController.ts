import {EventEmitter} from 'eventemitter3';

import {AppError} from 'src/services/appError';
import type {
  BackendStateChange,
  SharingStats,
} from 'src/services/sharingBackend';

import {SessionRun} from './SessionRun';
import {runCleanup} from './cleanup';
import {recordHandshakes} from './handshakeHistory';
import {
  IDLE_SESSION,
  type Session,
  type SessionFailure,
  toSessionFailure,
} from './session';
import type {SessionDependencies} from './sessionDependencies';
import {runStartSequence} from './startSequence';

/**
 * Runs one session at a time. Its commands never reject: every outcome is a
 * state of the session. A command that does not apply to the state does nothing.
 */
export class SessionController {
  readonly events = new EventEmitter<{trafficChanged: []}>();

  private run: SessionRun | null = null;
  private cleanup = Promise.resolve();

  constructor(private readonly dependencies: SessionDependencies) {
    const {sharing, upstreamMonitor, lifecycle} = dependencies;
    sharing.events.on('stateChanged', change =>
      this.handleBackendStateChange(change),
    );
    sharing.events.on('statsTick', stats => this.handleTick(stats));
    sharing.events.on('stopRequested', () => this.handleStopRequest());
    upstreamMonitor.events.on('networkReplaced', () => this.handleNewNetwork());
    // Android can end the process without notice once the app is hidden.
    lifecycle.addForegroundListener(() => this.storeHandshakes());
  }

  getSession(): Session {
    return this.dependencies.journal.getSession();
  }

  /** Returns the session that is starting or active. */
  getRun(): SessionRun | null {
    return this.run;
  }

  /** Releases what the previous process left. Call once per JavaScript runtime. */
  async recoverSession(): Promise<void> {
    const recovery = await this.dependencies.journal.restoreRecord();
    if (recovery) {
      await this.startCleanup(recovery.failure);
    }
  }

  /** The profile is closed before recovery has run, and if it is unreadable. */
  async startSharing(): Promise<void> {
    const {profiles} = this.dependencies;
    if (!profiles.isOpen() || this.getSession().state !== 'idle') {
      return;
    }
    const run = new SessionRun(this.dependencies);
    this.run = run;
    await this.endOnFailure(run, async () => {
      await runStartSequence(this.dependencies, run);
      this.publishStatus();
    });
  }

  /** Also cancels a start. Resolves once the cleanup has run. */
  stopSharing(): Promise<void> {
    return this.run ? this.endRun(this.run, null) : this.cleanup;
  }

  async retryCleanup(): Promise<void> {
    const session = this.getSession();
    if (session.state === 'cleanupIncomplete') {
      await this.startCleanup(session.failure);
    }
  }

  dismissFailure(): void {
    if (this.getSession().state === 'idle') {
      this.dependencies.journal.setSession(IDLE_SESSION);
    }
  }

  /** Lets a client that is paused at its data limit use that amount again. */
  async resumeClient(clientId: string): Promise<void> {
    this.run?.restartDataLimit(clientId);
    this.publishStatus();
    await this.synchronizePeers();
  }

  /** Makes the peers match the profile. If that fails, the session stops. */
  async synchronizePeers(): Promise<void> {
    const {run} = this;
    if (run) {
      await this.endOnFailure(run, () => run.synchronizePeers());
    }
  }

  /** The notification is still there if the cleanup could not remove it. */
  private handleStopRequest(): void {
    void (this.run ? this.stopSharing() : this.retryCleanup());
  }

  private storeHandshakes(): void {
    const traffic = this.run?.getTraffic();
    if (traffic) {
      this.dependencies.profiles
        .update(profile => recordHandshakes(profile, traffic))
        .catch(() => {
          // Only the displayed handshake times are lost.
        });
    }
  }

  private handleBackendStateChange(change: BackendStateChange): void {
    const {run} = this;
    if (run && change.kind === 'failed') {
      void this.endRun(run, toSessionFailure(change.error));
    } else if (run && change.kind === 'groupChanged') {
      run.group = change.group;
      const session = this.getSession();
      if (session.state === 'active') {
        this.dependencies.journal.setSession({...session, group: change.group});
      }
    }
  }

  private handleTick(stats: SharingStats): void {
    if (this.getSession().state === 'active') {
      this.run?.applyStats(stats);
      this.publishStatus();
      // A client may have come near its data limit, or reached it.
      void this.synchronizePeers();
    }
  }

  private handleNewNetwork(): void {
    const {run} = this;
    if (run && this.getSession().state === 'active') {
      const {sharing} = this.dependencies;
      void this.endOnFailure(run, () =>
        run.lifetime.runCall('closeFlows', () => sharing.closeFlows()),
      );
      this.publishStatus();
    }
  }

  /** Sends the figures of an active session to the UI and the notification. */
  private publishStatus(): void {
    if (this.run && this.getSession().state === 'active') {
      this.events.emit('trafficChanged');
      this.run.updateNotification();
    }
  }

  private async endOnFailure(
    run: SessionRun,
    operation: () => Promise<void>,
  ): Promise<void> {
    try {
      await operation();
    } catch (error) {
      await this.endRun(run, toSessionFailure(error));
    }
  }

  /** The first cause wins; a run that has already ended is left alone. */
  private endRun(
    run: SessionRun,
    failure: SessionFailure | null,
  ): Promise<void> {
    if (this.run !== run) {
      return this.cleanup;
    }
    this.storeHandshakes();
    this.run = null;
    run.lifetime.cancel(new AppError('UNEXPECTED', 'The session has ended'));
    return this.startCleanup(failure);
  }

  private startCleanup(failure: SessionFailure | null): Promise<void> {
    const {dependencies} = this;
    this.cleanup = runCleanup(dependencies, dependencies.journal, failure);
    return this.cleanup;
  }
}
