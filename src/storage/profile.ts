import {z} from 'zod';

import {BANDS} from 'src/services/sharingBackend';

export const DEVICE_TYPES = [
  'windows',
  'macos',
  'linux',
  'steamDeck',
  'ios',
  'android',
  'other',
] as const;

const identifierSchema = z.string().regex(/^[\w-]+$/);
const publicKeySchema = z.base64().length(44);
/** Epoch milliseconds. */
const timeSchema = z.number();

const groupSettingsSchema = z.object({
  id: identifierSchema,
  band: z.enum(BANDS),
  nameSuffix: z.string().regex(/^[A-Za-z0-9-]{1,20}$/),
  passphraseRef: identifierSchema,
  tunnelPort: z.int().min(1024).max(65535),
  settingsVersion: z.int().positive(),
  updatedAt: timeSchema,
});

const serverIdentitySchema = z.object({
  publicKey: publicKeySchema,
  privateKeyRef: identifierSchema,
  tunnelSubnet: z.cidrv4(),
  serverAddress: z.ipv4(),
  createdAt: timeSchema,
});

const clientSchema = z.object({
  id: identifierSchema,
  name: z.string().min(1),
  deviceType: z.enum(DEVICE_TYPES),
  tunnelAddress: z.ipv4(),
  publicKey: publicKeySchema,
  privateKeyRef: identifierSchema,
  presharedKeyRef: identifierSchema,
  enabled: z.boolean(),
  createdAt: timeSchema,
  updatedAt: timeSchema,
  lastHandshakeAt: timeSchema.nullable(),
  /** What the device is known to hold: its first export or its last handshake. */
  exportedConfiguration: z
    .object({endpoint: z.string(), publicKey: publicKeySchema})
    .nullable(),
  speedLimitBitsPerSecond: z.int().positive().optional(),
  dataLimitBytes: z.int().positive().optional(),
});

function areDistinct(values: string[]): boolean {
  return new Set(values).size === values.length;
}

/** All lasting data is one record, so that every change is one atomic write. */
export const profileSchema = z.object({
  settings: groupSettingsSchema,
  identity: serverIdentitySchema,
  /** The owner IP of the most recent group. */
  ownerIp: z.ipv4(),
  clients: z
    .array(clientSchema)
    .refine(clients => areDistinct(clients.map(({id}) => id)))
    .refine(clients => areDistinct(clients.map(item => item.tunnelAddress))),
});

export type DeviceType = (typeof DEVICE_TYPES)[number];
export type GroupSettings = z.infer<typeof groupSettingsSchema>;
export type ServerIdentity = z.infer<typeof serverIdentitySchema>;
export type Client = z.infer<typeof clientSchema>;
export type Profile = z.infer<typeof profileSchema>;

export function listSecretRefs(profile: Profile): string[] {
  return [
    profile.settings.passphraseRef,
    profile.identity.privateKeyRef,
    ...profile.clients.flatMap(client => [
      client.privateKeyRef,
      client.presharedKeyRef,
    ]),
  ];
}
