import {z} from 'zod';

import {SESSION_ERROR_CODES} from 'src/services/appError';
import {BANDS} from 'src/services/sharingBackend';

import {type RecordServices, StoredRecord} from './StoredRecord';

export const SESSION_KEY = 'tetherline.session';

/** What a session can own, in the order of release. */
export const RESOURCES = [
  'sockets',
  'tunnel',
  'group',
  'notification',
] as const;

export type Resource = (typeof RESOURCES)[number];

/** A field is null until the start sequence knows it, and again when idle. */
const sessionRecordSchema = z.object({
  state: z.enum([
    'idle',
    'starting',
    'active',
    'stopping',
    'error',
    'cleanupIncomplete',
  ]),
  id: z.string().nullable(),
  band: z.enum(BANDS).nullable(),
  groupName: z.string().nullable(),
  ownerIp: z.string().nullable(),
  startedAt: z.number().nullable(),
  settingsVersion: z.int().nullable(),
  errorCode: z.enum(SESSION_ERROR_CODES).nullable(),
  errorDetail: z.string().nullable(),
  ownedResources: z.array(z.enum(RESOURCES)),
});

export type SessionRecord = z.infer<typeof sessionRecordSchema>;

export const IDLE_SESSION_RECORD: SessionRecord = {
  state: 'idle',
  id: null,
  band: null,
  groupName: null,
  ownerIp: null,
  startedAt: null,
  settingsVersion: null,
  errorCode: null,
  errorDetail: null,
  ownedResources: [],
};

export function createStoredSessionRecord(
  services: RecordServices,
): StoredRecord<SessionRecord> {
  return new StoredRecord(services, SESSION_KEY, sessionRecordSchema);
}
