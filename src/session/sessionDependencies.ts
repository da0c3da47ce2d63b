import type {PlatformServices} from 'src/services/platformServices';
import type {ProfileRepository} from 'src/storage/ProfileRepository';
import type {SecretRepository} from 'src/storage/SecretRepository';

import type {SessionJournal} from './SessionJournal';
import type {UpstreamMonitor} from './UpstreamMonitor';

/** The objects that outlive a session. */
export type SessionDependencies = Pick<
  PlatformServices,
  'sharing' | 'permissions' | 'timer' | 'getRandomBytes'
> & {
  profiles: ProfileRepository;
  secrets: SecretRepository;
  journal: SessionJournal;
  upstreamMonitor: UpstreamMonitor;
  /** Clients that get no peer while a write that concerns them is under way. */
  suspendedClientIds: Set<string>;
};
