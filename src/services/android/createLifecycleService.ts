import {AppState} from 'react-native';

import type {NativeSharingModule} from 'src/services/nativeSharingModule';
import type {LifecycleService} from 'src/services/platformServices';

export function createLifecycleService(
  nativeModule: Pick<NativeSharingModule, 'addListener'>,
): LifecycleService {
  return {
    isInForeground: () => AppState.currentState === 'active',
    addForegroundListener(listener) {
      AppState.addEventListener('change', state =>
        listener(state === 'active'),
      );
    },
    addHomeRequestListener(listener) {
      const subscription = nativeModule.addListener('homeRequested', listener);
      return () => subscription.remove();
    },
  };
}
