import {type PayloadAction, createSlice} from '@reduxjs/toolkit';

import type {Profile} from 'src/storage/profile';

/** Null until the stored profile has been read. It holds refs, never secrets. */
export const profileSlice = createSlice({
  name: 'profile',
  initialState: (): Profile | null => null,
  reducers: {
    setProfile: (_state, action: PayloadAction<Profile>) => action.payload,
  },
});

export const {setProfile} = profileSlice.actions;
