import type {PlatformServices} from 'src/services/platformServices';
import type {ProfileRepository} from 'src/storage/ProfileRepository';
import type {SecretRepository} from 'src/storage/SecretRepository';

import type {SessionJournal} from './SessionJournal';
import type {UpstreamMonitor} from './UpstreamMonitor';

/** The objects that outlive a session. */
export type SessionDependencies = Pick<
  PlatformServices,
  'sharing' | 'permissions' | 'lifecycle' | 'timer' | 'getRandomBytes'
> & {
  profiles: ProfileRepository;
  secrets: SecretRepository;
  journal: SessionJournal;
  upstreamMonitor: UpstreamMonitor;
  /** One entry for each write under way that keeps its client from being served. */
  suspensions: Set<{clientId: string}>;
};
