import {setLaunch} from 'src/redux/launchSlice';
import type {AppStore} from 'src/redux/store';
import {AppError, toAppError} from 'src/services/appError';
import type {PlatformServices} from 'src/services/platformServices';
import {withTimeout} from 'src/services/timer';
import {mayEngineBeRunning} from 'src/session/session';

import type {DeviceMonitor} from './DeviceMonitor';
import type {Domain} from './createDomain';

/** Brings the app from process start, or from unreadable data, to `ready`. */
export class Launcher {
  constructor(
    private readonly services: PlatformServices,
    private readonly domain: Domain,
    private readonly store: AppStore,
    private readonly deviceMonitor: DeviceMonitor,
  ) {}

  /** Never rejects: the outcome is the store's `launch` state. */
  async launchApp(): Promise<void> {
    await Promise.all([
      this.domain.session.recoverSession(),
      this.domain.exporter.discardCachedFiles(),
    ]);
    await this.loadData();
  }

  /** The part of the launch that can be retried. Never rejects. */
  async loadData(): Promise<void> {
    const {device, timer} = this.services;
    this.store.dispatch(setLaunch({status: 'loading'}));
    try {
      const [isSupported] = await withTimeout(
        timer,
        Promise.all([
          device.isWifiDirectSupported(),
          this.deviceMonitor.refreshDevice(),
          this.domain.upstreamMonitor.refreshUpstream(),
        ]),
        {operationName: 'Reading the device state'},
      );
      if (isSupported) {
        await this.domain.profiles.open();
      }
      this.store.dispatch(
        setLaunch({status: isSupported ? 'ready' : 'unsupported'}),
      );
    } catch (error) {
      this.reportFailure(error);
    }
  }

  /** Also the way out of an unreadable record or a lost key. */
  async eraseAllCredentials(): Promise<void> {
    const {session, profiles, exporter} = this.domain;
    if (mayEngineBeRunning(session.getSession())) {
      throw new AppError('SESSION_RUNNING', 'Erase requires a stopped engine');
    }
    try {
      await Promise.all([profiles.erase(), exporter.discardCachedFiles()]);
    } catch (error) {
      if (!profiles.isOpen()) {
        this.reportFailure(error);
      }
      throw error;
    }
    session.dismissFailure();
    this.store.dispatch(setLaunch({status: 'ready'}));
  }

  private reportFailure(error: unknown): void {
    const {code, message} = toAppError(error);
    this.store.dispatch(setLaunch({status: 'failed', code, detail: message}));
  }
}
