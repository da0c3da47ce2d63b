import type {Client} from 'src/storage/profile';

const SEPARATOR = ':';

/**
 * A client gets a new peer id with new keys, so that a handshake with the old
 * keys is never taken for one with the new.
 */
export function getPeerId(client: Pick<Client, 'id' | 'publicKey'>): string {
  return client.id + SEPARATOR + client.publicKey;
}

export function getClientIdOfPeer(peerId: string): string {
  return peerId.slice(0, peerId.indexOf(SEPARATOR));
}
