import {EventEmitter} from 'eventemitter3';

import {AppError, type ErrorCode, toAppError} from 'src/services/appError';
import type {NativeSharingModule} from 'src/services/nativeSharingModule';
import {
  ANDROID_OWNER_IP,
  type SharingBackend,
  type SharingBackendEvents,
} from 'src/services/sharingBackend';
import type {Timer} from 'src/services/timer';

import {ForegroundService} from './ForegroundService';
import {GroupController} from './group/GroupController';
import {checkRadio} from './group/checkRadio';
import {TunnelController} from './tunnel/TunnelController';

/** Runs `call`, and gives a failure without a known cause the code `code`. */
async function runWithErrorCode<Result>(
  code: ErrorCode,
  call: () => Promise<Result>,
): Promise<Result> {
  try {
    return await call();
  } catch (error) {
    throw toAppError(error, code);
  }
}

/** Call once per JavaScript runtime: its listeners are never removed. */
export function createSharingBackend(
  nativeModule: NativeSharingModule,
  timer: Timer,
): SharingBackend {
  const events = new EventEmitter<SharingBackendEvents>();
  const service = new ForegroundService(nativeModule, timer);
  const groups = new GroupController(nativeModule, timer, change =>
    events.emit('stateChanged', change),
  );
  const tunnels = new TunnelController(nativeModule, timer, events);

  nativeModule.addListener('upstreamChanged', ({upstream}) =>
    events.emit('stateChanged', {kind: 'upstreamChanged', upstream}),
  );
  nativeModule.addListener('serviceDestroyed', () =>
    events.emit('stateChanged', {
      kind: 'failed',
      error: new AppError('INTERRUPTED', 'Android destroyed SharingService'),
    }),
  );
  nativeModule.addListener('stopRequested', () => events.emit('stopRequested'));
  nativeModule.addListener('startRequested', () =>
    events.emit('startRequested'),
  );

  return {
    events,
    defaultOwnerIp: ANDROID_OWNER_IP,

    checkRadio: band =>
      runWithErrorCode('GROUP_FAILED', () => checkRadio(nativeModule, band)),
    getUpstream: () =>
      runWithErrorCode('UNEXPECTED', () => nativeModule.getUpstream()),

    startForeground: content =>
      runWithErrorCode('SERVICE_FAILED', () => service.start(content)),
    updateNotification: content =>
      runWithErrorCode('SERVICE_FAILED', () =>
        service.updateNotification(content),
      ),
    stopForeground: () =>
      runWithErrorCode('SERVICE_FAILED', () => service.stop()),

    startGroup: (band, name, passphrase) =>
      runWithErrorCode('GROUP_FAILED', () =>
        groups.startGroup({band, name, passphrase}),
      ),
    removeGroup: () =>
      runWithErrorCode('GROUP_FAILED', () => groups.removeGroup()),

    startTunnel: (endpoint, peers) =>
      runWithErrorCode('TUNNEL_FAILED', () =>
        tunnels.startTunnel(endpoint, peers),
      ),
    savePeer: peer =>
      runWithErrorCode('TUNNEL_FAILED', () =>
        tunnels.getTunnel().savePeer(peer),
      ),
    setPeerEnabled: (id, isEnabled) =>
      runWithErrorCode('TUNNEL_FAILED', () =>
        tunnels.getTunnel().setPeerEnabled(id, isEnabled),
      ),
    getStats: () =>
      runWithErrorCode('TUNNEL_FAILED', () => tunnels.getTunnel().getStats()),
    closeFlows: () =>
      runWithErrorCode('TUNNEL_FAILED', () => tunnels.closeFlows()),
    stopTunnel: () =>
      runWithErrorCode('TUNNEL_FAILED', () => tunnels.stopTunnel()),

    consumeStartRequest: () =>
      runWithErrorCode('UNEXPECTED', () => nativeModule.consumeStartRequest()),
  };
}
