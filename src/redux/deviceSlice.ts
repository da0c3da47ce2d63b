import {type PayloadAction, createSlice} from '@reduxjs/toolkit';

import type {
  BatteryUsage,
  PermissionStatuses,
} from 'src/services/platformServices';
import type {Upstream} from 'src/services/sharingBackend';

export type DeviceState = {
  permissions: PermissionStatuses;
  batteryUsage: BatteryUsage;
  upstream: Upstream | null;
};

const initialState: DeviceState = {
  permissions: {wifi: 'undetermined', notifications: 'undetermined'},
  batteryUsage: 'optimized',
  upstream: null,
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
