import type {ErrorCode} from 'src/services/appError';
import type {
  BatteryUsage,
  PermissionStatuses,
} from 'src/services/platformServices';
import type {Upstream} from 'src/services/sharingBackend';
import type {Session} from 'src/session/session';
import type {Traffic} from 'src/session/traffic';
import type {Profile} from 'src/storage/profile';

/** Everything that the checks and the report are derived from. */
export type Snapshot = {
  permissions: PermissionStatuses;
  batteryUsage: BatteryUsage;
  upstream: Upstream | null;
  /** Why the radio could not host the group now, or null if it could. */
  radioErrorCode: ErrorCode | null;
  session: Session;
  traffic: Traffic;
  profile: Profile;
};
