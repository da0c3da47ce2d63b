import {type PayloadAction, createSlice} from '@reduxjs/toolkit';

import {IDLE_SESSION, type Session} from 'src/session/session';

export const sessionSlice = createSlice({
  name: 'session',
  initialState: (): Session => IDLE_SESSION,
  reducers: {
    setSession: (_state, action: PayloadAction<Session>) => action.payload,
  },
});

export const {setSession} = sessionSlice.actions;
