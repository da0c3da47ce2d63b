import {generateKeyPair} from 'src/clients/keys';
import {SERVER_ADDRESS, TUNNEL_SUBNET} from 'src/clients/tunnelAddresses';
import type {PlatformServices} from 'src/services/platformServices';
import {generateNameSuffix, generatePassphrase} from 'src/settings/randomText';
import {DEFAULT_TUNNEL_PORT} from 'src/settings/settingsForm';
import type {SecretRepository} from 'src/storage/SecretRepository';
import {generateIdentifier} from 'src/storage/identifiers';
import type {Profile} from 'src/storage/profile';

/** Stores a new identity and passphrase, and resolves a profile without clients. */
export async function createInitialProfile(
  {getRandomBytes, timer, sharing}: PlatformServices,
  secrets: SecretRepository,
): Promise<Profile> {
  const {privateKey, publicKey} = generateKeyPair(getRandomBytes);
  const privateKeyRef = await secrets.addSecret(privateKey);
  const passphraseRef = await secrets.addSecret(
    generatePassphrase(getRandomBytes),
  );
  const now = timer.getTime();
  return {
    settings: {
      id: generateIdentifier(getRandomBytes),
      band: '2.4',
      nameSuffix: generateNameSuffix(getRandomBytes),
      passphraseRef,
      tunnelPort: DEFAULT_TUNNEL_PORT,
      settingsVersion: 1,
      updatedAt: now,
    },
    identity: {
      publicKey,
      privateKeyRef,
      tunnelSubnet: TUNNEL_SUBNET,
      serverAddress: SERVER_ADDRESS,
      createdAt: now,
    },
    ownerIp: sharing.defaultOwnerIp,
    clients: [],
  };
}
