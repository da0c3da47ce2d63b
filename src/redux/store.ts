import {type Store, combineSlices, configureStore} from '@reduxjs/toolkit';

import {deviceSlice} from './deviceSlice';
import {launchSlice} from './launchSlice';
import {profileSlice} from './profileSlice';
import {sessionSlice} from './sessionSlice';
import {trafficSlice} from './trafficSlice';

const rootReducer = combineSlices(
  launchSlice,
  deviceSlice,
  profileSlice,
  sessionSlice,
  trafficSlice,
);

export type RootState = ReturnType<typeof rootReducer>;
export type AppStore = Store<RootState>;

/**
 * The store mirrors the runtime's state for rendering. Commands go to the
 * runtime and not through thunks, so no secret is ever part of an action.
 */
export function createStore(): AppStore {
  return configureStore({
    reducer: rootReducer,
    // These development checks walk all 253 clients on every tick.
    middleware: getDefaultMiddleware =>
      getDefaultMiddleware({immutableCheck: false, serializableCheck: false}),
  });
}
