import {
  type NavigationContainerRef,
  StackActions,
} from '@react-navigation/native';
import {useEffect} from 'react';
import {useSelector} from 'react-redux';

import {useRuntime} from 'src/hooks/useRuntime';
import type {RootState} from 'src/redux/store';

import type {RouteParams} from './routes';

type NavigationRef = NavigationContainerRef<RouteParams>;

/** Returns to Home when the notification or the tile is tapped. */
export function useHomeRequests(navigationRef: NavigationRef): void {
  const {lifecycle} = useRuntime().services;
  useEffect(
    () =>
      lifecycle.addHomeRequestListener(() => {
        if (navigationRef.isReady() && navigationRef.canGoBack()) {
          navigationRef.dispatch(StackActions.popToTop());
        }
      }),
    [lifecycle, navigationRef],
  );
}

/** Closes every screen of a deleted client, at any depth of the stack. */
export function useDeletedClientCleanup(navigationRef: NavigationRef): void {
  const clients = useSelector((state: RootState) => state.profile?.clients);
  useEffect(() => {
    const state = navigationRef.isReady() && navigationRef.getRootState();
    if (!clients || !state) {
      return;
    }
    const routes = state.routes.filter(
      ({params}) =>
        !(params && 'clientId' in params) ||
        clients.some(({id}) => id === params.clientId),
    );
    if (routes.length < state.routes.length) {
      navigationRef.reset({...state, routes, index: routes.length - 1});
    }
  }, [clients, navigationRef]);
}
