import {createSelector} from '@reduxjs/toolkit';

import {getEndpoint} from 'src/clients/configuration';
import type {Snapshot} from 'src/diagnostics/snapshot';
import type {Upstream} from 'src/services/sharingBackend';
import {
  type Session,
  getSessionFailure,
  isSessionRunning,
  mayEngineBeRunning,
} from 'src/session/session';
import type {Traffic} from 'src/session/traffic';
import {getGroupName} from 'src/settings/groupCredentials';
import type {GroupSettings, Profile} from 'src/storage/profile';

import type {DeviceState} from './deviceSlice';
import type {Launch} from './launchSlice';
import type {RootState} from './store';

export const selectLaunch = (state: RootState): Launch => state.launch;
export const selectDevice = (state: RootState): DeviceState => state.device;
export const selectSession = (state: RootState): Session => state.session;
export const selectTraffic = (state: RootState): Traffic => state.traffic;

export const selectUpstream = (state: RootState): Upstream | null =>
  state.device.upstream;

/** For screens of the `main` phase, which exist only once there is a profile. */
export function selectProfile(state: RootState): Profile {
  if (state.profile === null) {
    throw new Error('selectProfile was called before the profile was read');
  }
  return state.profile;
}

export const selectSettings = (state: RootState): GroupSettings =>
  selectProfile(state).settings;

export const selectGroupName = createSelector(selectSettings, getGroupName);

export const selectEndpoint = (state: RootState): string =>
  getEndpoint(selectProfile(state));

export const selectIsSessionActive = (state: RootState): boolean =>
  state.session.state === 'active';

export const selectAreSettingsLocked = (state: RootState): boolean =>
  isSessionRunning(state.session);

export const selectCanErase = (state: RootState): boolean =>
  !mayEngineBeRunning(state.session);

export const selectSnapshot = createSelector(
  [selectDevice, selectSession, selectTraffic, selectProfile],
  (device, session, traffic, profile): Snapshot => ({
    ...device,
    session,
    traffic,
    profile,
  }),
);

/** Chooses the navigator. */
export type AppPhase = 'launch' | 'permissions' | 'main';

export function selectAppPhase({launch, device, session}: RootState): AppPhase {
  if (launch.status !== 'ready') {
    return 'launch';
  }
  const isPermissionMissing = Object.values(device.permissions).some(
    status => status !== 'granted',
  );
  // Home must stay reachable while it has a session or a failure to show.
  const isHomeRequired =
    session.state !== 'idle' || getSessionFailure(session) !== null;
  return isPermissionMissing && !isHomeRequired ? 'permissions' : 'main';
}
