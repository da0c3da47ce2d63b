import {test as base} from '@playwright/test';

import {buildEngine} from 'dev/host/buildEngine';

import {
  Client,
  type ClientIdentity,
  createClientIdentity,
} from '../testbed/Client';
import {Engine} from '../testbed/Engine';
import type {Host} from '../testbed/Host';
import {Testbed} from '../testbed/Testbed';
import {generateKeyPair} from '../testbed/keys';

export {expect} from '@playwright/test';

export const SERVER_KEYS = generateKeyPair();
export const LAPTOP = createClientIdentity(0);
export const TABLET = createClientIdentity(1);

type Fixtures = {
  testbed: Testbed;
  phone: Host;
  internet: Host;
  /** A running tunnel whose peers are LAPTOP and TABLET. */
  engine: Engine;
  /** Starts Debian's wireguard-go on a host of its own. */
  startClient: (identity: ClientIdentity) => Promise<Client>;
  laptop: Client;
  tablet: Client;
};

export const test = base.extend<Fixtures>({
  // eslint-disable-next-line no-empty-pattern -- Playwright requires the pattern.
  testbed: async ({}, provide) => {
    const testbed = await Testbed.create();
    await provide(testbed);
    await testbed.close();
  },
  phone: ({testbed}, provide) => provide(testbed.phone),
  internet: ({testbed}, provide) => provide(testbed.internet),
  engine: async ({phone}, provide, testInfo) => {
    const engine = new Engine(phone, await buildEngine());
    await engine.startTunnel(SERVER_KEYS.privateKey, [LAPTOP, TABLET]);
    await provide(engine);
    await testInfo.attach('engine log', {body: engine.log});
  },
  // Depends on `engine`, so that a client's first handshake is answered.
  startClient: ({testbed, engine: _engine}, provide) =>
    provide(async identity =>
      Client.start(
        await testbed.addClientHost(),
        identity,
        SERVER_KEYS.publicKey,
      ),
    ),
  laptop: async ({startClient}, provide) => provide(await startClient(LAPTOP)),
  tablet: async ({startClient}, provide) => provide(await startClient(TABLET)),
});
