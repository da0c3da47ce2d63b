/** Test data. No key here protects anything. */
import {base64} from '@scure/base';

import type {Peer, TunnelEndpoint} from 'src/services/sharingBackend';

function createKey(fillByte: number): string {
  return base64.encode(new Uint8Array(32).fill(fillByte));
}

function createPeer(id: string, hostNumber: number): Peer {
  return {
    id,
    publicKey: createKey(hostNumber),
    presharedKey: createKey(100 + hostNumber),
    tunnelAddress: `10.66.0.${hostNumber}`,
  };
}

export const ENDPOINT: TunnelEndpoint = {
  listenAddress: '127.0.0.1',
  listenPort: 51820,
  privateKey: createKey(64),
  serverAddress: '10.66.0.1',
  tunnelSubnet: '10.66.0.0/24',
};

export const LAPTOP = createPeer('laptop', 2);
export const TABLET = createPeer('tablet', 3);
