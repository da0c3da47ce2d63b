import {createSelector} from '@reduxjs/toolkit';

import {
  type ClientStatus,
  getClientStatus,
  getLastHandshakeAt,
} from 'src/session/clientStatus';
import type {PeerStats} from 'src/session/peerStats';
import {
  getPeerStats,
  listConnectedClients,
  listPausedClients,
} from 'src/session/traffic';
import type {Client} from 'src/storage/profile';

import {
  selectEndpoint,
  selectIsSessionActive,
  selectProfile,
  selectTraffic,
} from './selectors';
import type {RootState} from './store';

function haveSameItems(first: Client[], second: Client[]): boolean {
  return (
    first.length === second.length &&
    first.every((client, index) => client === second[index])
  );
}

/** Keeps the previous list while its members are unchanged, across ticks. */
const STABLE_LIST_OPTIONS = {
  memoizeOptions: {resultEqualityCheck: haveSameItems},
};

/** In the order of registration. */
export const selectClients = (state: RootState): Client[] =>
  selectProfile(state).clients;

/** Undefined once the client is deleted. */
export const selectClient = (
  state: RootState,
  clientId: string,
): Client | undefined => selectClients(state).find(({id}) => id === clientId);

export const selectEnabledClients = createSelector(selectClients, clients =>
  clients.filter(client => client.enabled),
);

export const selectConnectedClients = createSelector(
  [selectClients, selectTraffic],
  listConnectedClients,
  STABLE_LIST_OPTIONS,
);

export const selectPausedClients = createSelector(
  [selectClients, selectTraffic],
  listPausedClients,
  STABLE_LIST_OPTIONS,
);

/** The same object until a tick changes one of this client's figures. */
export const selectPeerStats = (state: RootState, client: Client): PeerStats =>
  getPeerStats(state.traffic, client.id);

export const selectClientStatus = (
  state: RootState,
  client: Client,
): ClientStatus =>
  getClientStatus(
    client,
    selectPeerStats(state, client),
    selectEndpoint(state),
    selectIsSessionActive(state),
  );

export const selectLastHandshakeAt = (
  state: RootState,
  client: Client,
): number | null => getLastHandshakeAt(client, selectPeerStats(state, client));
