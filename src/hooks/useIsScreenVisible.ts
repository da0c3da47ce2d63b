import {useIsFocused} from '@react-navigation/native';
import {useSyncExternalStore} from 'react';
import {AppState} from 'react-native';

function subscribeToAppState(onChange: () => void): () => void {
  const subscription = AppState.addEventListener('change', onChange);
  return () => subscription.remove();
}

function getIsInForeground(): boolean {
  return AppState.currentState !== 'background';
}

/** False while another screen covers this one or the app is in the background. */
export function useIsScreenVisible(): boolean {
  const isFocused = useIsFocused();
  const isInForeground = useSyncExternalStore(
    subscribeToAppState,
    getIsInForeground,
  );
  return isFocused && isInForeground;
}
