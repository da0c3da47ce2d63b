import {type PayloadAction, createSlice} from '@reduxjs/toolkit';

import type {ErrorCode} from 'src/services/appError';
import type {
  BatteryUsage,
  PermissionStatuses,
} from 'src/services/platformServices';
import type {Upstream} from 'src/services/sharingBackend';

export type DeviceState = {
  permissions: PermissionStatuses;
  batteryUsage: BatteryUsage;
  upstream: Upstream | null;
  /** Why the radio could not host the group at the last check, if it could not. */
  radioErrorCode: ErrorCode | null;
};

const initialState: DeviceState = {
  permissions: {wifi: 'undetermined', notifications: 'undetermined'},
  batteryUsage: 'optimized',
  upstream: null,
  radioErrorCode: null,
};

export const deviceSlice = createSlice({
  name: 'device',
  initialState,
  reducers: {
    updateDevice: (state, action: PayloadAction<Partial<DeviceState>>) => ({
      ...state,
      ...action.payload,
    }),
  },
});

export const {updateDevice} = deviceSlice.actions;
