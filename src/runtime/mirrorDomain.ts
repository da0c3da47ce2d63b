import {updateDevice} from 'src/redux/deviceSlice';
import {setProfile} from 'src/redux/profileSlice';
import {setSession} from 'src/redux/sessionSlice';
import type {AppStore} from 'src/redux/store';
import {setTraffic} from 'src/redux/trafficSlice';
import type {LifecycleService} from 'src/services/platformServices';

import type {Domain} from './createDomain';

/** Copies the domain's state into the store. Ticks skip it in the background. */
export function mirrorDomain(
  {profiles, journal, upstreamMonitor, session}: Domain,
  store: AppStore,
  lifecycle: LifecycleService,
): void {
  function mirrorTraffic(): void {
    const run = session.getRun();
    if (run && lifecycle.isInForeground()) {
      store.dispatch(setTraffic(run.getTraffic()));
    }
  }

  profiles.events.on('profileChanged', profile =>
    store.dispatch(setProfile(profile)),
  );
  journal.events.on('sessionChanged', state =>
    store.dispatch(setSession(state)),
  );
  upstreamMonitor.events.on('upstreamChanged', upstream =>
    store.dispatch(updateDevice({upstream})),
  );
  session.events.on('trafficChanged', mirrorTraffic);
  lifecycle.addForegroundListener(mirrorTraffic);
}
