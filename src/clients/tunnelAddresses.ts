import {AppError} from 'src/services/appError';
import type {Client} from 'src/storage/profile';

const SUBNET_PREFIX = '10.66.0.';
const FIRST_HOST_NUMBER = 2;

export const TUNNEL_SUBNET = `${SUBNET_PREFIX}0/24`;
export const SERVER_ADDRESS = `${SUBNET_PREFIX}1`;
export const MAX_CLIENT_COUNT = 253;

const CLIENT_ADDRESSES = Array.from(
  {length: MAX_CLIENT_COUNT},
  (_, index) => `${SUBNET_PREFIX}${FIRST_HOST_NUMBER + index}`,
);

/** Returns the lowest address that no client has and no session has reserved. */
export function allocateTunnelAddress(
  clients: Client[],
  reservedAddresses: ReadonlySet<string>,
): string {
  if (clients.length >= MAX_CLIENT_COUNT) {
    throw new AppError(
      'CLIENT_LIMIT_REACHED',
      `All ${MAX_CLIENT_COUNT} tunnel addresses are assigned`,
    );
  }
  const usedAddresses = new Set(clients.map(client => client.tunnelAddress));
  const freeAddress = CLIENT_ADDRESSES.find(
    address => !usedAddresses.has(address) && !reservedAddresses.has(address),
  );
  if (freeAddress === undefined) {
    throw new AppError(
      'ADDRESSES_RESERVED',
      'Every unassigned tunnel address was used in this session',
    );
  }
  return freeAddress;
}

/** Returns the last octet, which is unique among clients. */
export function getHostNumber(tunnelAddress: string): string {
  return tunnelAddress.slice(SUBNET_PREFIX.length);
}
