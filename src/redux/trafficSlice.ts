import {type PayloadAction, createSlice} from '@reduxjs/toolkit';

import {EMPTY_TRAFFIC, type Traffic} from 'src/session/traffic';

import {setSession} from './sessionSlice';

export const trafficSlice = createSlice({
  name: 'traffic',
  initialState: EMPTY_TRAFFIC,
  reducers: {
    setTraffic: (_state, action: PayloadAction<Traffic>) => action.payload,
  },
  extraReducers: builder => {
    builder.addCase(setSession, (state, action) =>
      action.payload.state === 'active' ? state : EMPTY_TRAFFIC,
    );
  },
});

export const {setTraffic} = trafficSlice.actions;
