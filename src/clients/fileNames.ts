import slugify from 'slugify';

import type {Client} from 'src/storage/profile';

import type {ConfigurationVariant} from './configuration';
import {getHostNumber} from './tunnelAddresses';

// WireGuard names a tunnel after its file. Android and Linux have the strictest
// rule: 1 to 15 characters from this set.
const MAX_TUNNEL_NAME_LENGTH = 15;
const IMPORTABLE_FILE_NAME = /^[\w=+.-]{1,15}\.conf$/;
const FALLBACK_STEM = 'tunnel';

export function isImportableFileName(fileName: string): boolean {
  return IMPORTABLE_FILE_NAME.test(fileName);
}

/**
 * Returns a name such as `Laptop-2`. The host number makes it unique among
 * clients, and keeps it from being a name that Windows reserves, such as CON.
 */
export function getTunnelName(
  client: Pick<Client, 'name' | 'tunnelAddress'>,
  variant: ConfigurationVariant = 'standard',
): string {
  const hostNumber = getHostNumber(client.tunnelAddress);
  const suffix =
    variant === 'workVpn' ? `-${hostNumber}-vpn` : `-${hostNumber}`;
  const stem = slugify(client.name, {strict: true}) || FALLBACK_STEM;
  const maxStemLength = MAX_TUNNEL_NAME_LENGTH - suffix.length;
  return stem.slice(0, maxStemLength).replace(/-$/, '') + suffix;
}

export function getConfigurationFileName(
  client: Pick<Client, 'name' | 'tunnelAddress'>,
  variant: ConfigurationVariant = 'standard',
): string {
  return `${getTunnelName(client, variant)}.conf`;
}
