import {markConfigurationCurrent} from 'src/clients/configuration';
import type {Profile} from 'src/storage/profile';

import {getSessionHandshakeAt} from './peerStats';
import {type Traffic, getPeerStats} from './traffic';

/**
 * Copies a session's handshakes into the client records. A handshake also proves
 * that the device holds its current configuration. Returns `profile` itself if
 * there is no new one.
 */
export function recordHandshakes(profile: Profile, traffic: Traffic): Profile {
  const clients = profile.clients.map(client => {
    const stats = getPeerStats(traffic, client.id);
    const lastHandshakeAt = getSessionHandshakeAt(client, stats);
    return lastHandshakeAt === null ||
      lastHandshakeAt === client.lastHandshakeAt
      ? client
      : {...markConfigurationCurrent(client, profile), lastHandshakeAt};
  });
  const hasChanges = clients.some(
    (client, index) => client !== profile.clients[index],
  );
  return hasChanges ? {...profile, clients} : profile;
}
