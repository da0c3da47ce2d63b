import {type LoadFunction, getSyntheticLoad} from 'dev/standIns/FakeTunnel';
import {getHostNumber} from 'src/clients/tunnelAddresses';

import type {ScenarioPhone} from './ScenarioPhone';

const DAY_MS = 86_400_000;

/** Only the clients with these host numbers have an active tunnel. */
export function createLoadOfHosts(...hostNumbers: number[]): LoadFunction {
  return (peer, tickIndex) =>
    hostNumbers.includes(Number(getHostNumber(peer.tunnelAddress)))
      ? getSyntheticLoad(peer, tickIndex)
      : null;
}

/** One new client, "Laptop". */
export async function launchWithLaptop(phone: ScenarioPhone): Promise<void> {
  await phone.launch();
  await phone.addClient('Laptop', 'windows');
}

/**
 * Laptop and Steam Deck, which work; Kitchen iPad, which needs its new
 * configuration; and Guest phone, which is turned off.
 */
export async function launchWithHousehold(phone: ScenarioPhone): Promise<void> {
  await launchWithLaptop(phone);
  const {clients, exporter, session, settings} = phone.runtime;
  await phone.addClient('Steam Deck', 'steamDeck');
  const tabletId = await phone.addClient('Kitchen iPad', 'ios');
  const guestId = await phone.addClient('Guest phone', 'android');
  await clients.setClientEnabled(guestId, false);
  await exporter.readConfiguration(tabletId);
  await settings.setBand('5');

  await session.startSharing();
  phone.runSession(1);
  await session.stopSharing();
  await clients.regenerateKeys(tabletId);
  phone.advanceClock(3 * DAY_MS);
  phone.services.sharing.getLoad = createLoadOfHosts(2, 3);
}

/** The household, 24 minutes into a session with two devices online. */
export async function launchSharing(phone: ScenarioPhone): Promise<void> {
  await launchWithHousehold(phone);
  await phone.runtime.session.startSharing();
  phone.services.sharing.changeGroup({stationCount: 2});
  phone.runSession(24 * 60 + 13);
}
