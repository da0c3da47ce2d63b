import {randomBytes} from 'node:crypto';

import {generateKeyPair} from '../testbed/keys';
import {
  allocateServerEndpoint,
  computeHash,
  downloadAndHash,
} from '../testbed/tcp';
import {startWireGuard} from '../testbed/wireGuard';
import {expect, test} from './fixtures';

const INNER_SERVER = {address: '10.99.0.1', port: 80};
const INNER_CLIENT_ADDRESS = '10.99.0.2';

for (const [mtu, description] of [
  [1340, 'fit in ours'],
  [1420, 'must be fragmented'],
] as const) {
  test(`carries a WireGuard tunnel whose packets ${description}`, async ({
    laptop,
    internet,
  }) => {
    const endpoint = allocateServerEndpoint();
    const [serverKeys, clientKeys] = [generateKeyPair(), generateKeyPair()];
    await startWireGuard(internet, {
      address: `${INNER_SERVER.address}/24`,
      mtu,
      listenPort: endpoint.port,
      privateKey: serverKeys.privateKey,
      peers: [
        {publicKey: clientKeys.publicKey, allowedIps: INNER_CLIENT_ADDRESS},
      ],
    });
    await startWireGuard(laptop.host, {
      address: `${INNER_CLIENT_ADDRESS}/24`,
      mtu,
      privateKey: clientKeys.privateKey,
      peers: [
        {
          publicKey: serverKeys.publicKey,
          allowedIps: INNER_SERVER.address,
          endpoint,
        },
      ],
    });
    await internet.sockets.listenTcp(INNER_SERVER, echo => echo.pipe(echo));
    const content = randomBytes(10e6);

    const socket = await laptop.host.sockets.connectTcp(INNER_SERVER);

    expect(await downloadAndHash(socket.end(content))).toBe(
      computeHash(content),
    );
  });
}
