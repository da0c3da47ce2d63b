import {type PayloadAction, createSlice} from '@reduxjs/toolkit';

import type {ErrorCode} from 'src/services/appError';

export type Launch =
  | {status: 'loading'}
  | {status: 'unsupported'}
  | {status: 'failed'; code: ErrorCode; detail: string}
  | {status: 'ready'};

export const launchSlice = createSlice({
  name: 'launch',
  initialState: (): Launch => ({status: 'loading'}),
  reducers: {
    setLaunch: (_state, action: PayloadAction<Launch>) => action.payload,
  },
});

export const {setLaunch} = launchSlice.actions;
