import {
  selectClientStatus,
  selectConnectedClients,
  selectPeerStats,
} from 'src/redux/clientSelectors';
import {selectSession, selectUpstream} from 'src/redux/selectors';
import type {RootState} from 'src/redux/store';
import type {Client} from 'src/storage/profile';

/** More than hours of handshakes and keepalives alone would add up to. */
const MIN_TRAFFIC_BYTES = 50_000;

export type ConnectionStage =
  | 'disabled'
  | 'paused'
  | 'notSharing'
  | 'starting'
  | 'waiting'
  | 'joined'
  | 'handshake'
  | 'noUpstream'
  | 'traffic';

export function selectConnectionStage(
  state: RootState,
  client: Client,
): ConnectionStage {
  const session = selectSession(state);
  const status = selectClientStatus(state, client);
  if (status === 'disabled' || status === 'paused') {
    return status;
  }
  if (session.state !== 'active') {
    return session.state === 'starting' ? 'starting' : 'notSharing';
  }
  if (status === 'connected' && selectUpstream(state) === null) {
    return 'noUpstream';
  }
  if (status === 'connected') {
    const {openFlows, txBytes} = selectPeerStats(state, client);
    return openFlows > 0 || txBytes > MIN_TRAFFIC_BYTES
      ? 'traffic'
      : 'handshake';
  }
  // Android tells how many devices joined, but not which client each one is.
  return session.group.stationCount > selectConnectedClients(state).length
    ? 'joined'
    : 'waiting';
}
