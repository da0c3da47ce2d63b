import type {Operation} from 'src/services/Operation';
import {AppError} from 'src/services/appError';
import type {NativeSharingModule} from 'src/services/nativeSharingModule';

import {
  type GroupObservation,
  observeGroup,
  rejectUnidentifiedGroup,
} from './observeGroup';

const POLL_INTERVAL_MS = 200;

/**
 * Android removes whichever group exists. After a slower answer, another app's
 * group could have replaced the one described, so the query is repeated.
 */
const MAX_OBSERVATION_AGE_MS = 400;

/**
 * Removes the phone's group if it is this app's, and resolves what remains.
 * It polls until `operation` is cancelled, because Android accepts a removal
 * before it has finished.
 *
 * @param isOwnershipKnown Whether an `unidentified` group is this app's.
 */
export async function removeOwnGroup(
  nativeModule: NativeSharingModule,
  operation: Operation,
  isOwnershipKnown: boolean = false,
): Promise<GroupObservation> {
  let isAccepted = false;
  let mayRemoveUnidentified = isOwnershipKnown;
  while (true) {
    const queryTime = operation.timer.getTime();
    const observation = await observeGroup(nativeModule, operation);
    if (observation.kind !== 'own' && observation.kind !== 'unidentified') {
      return observation;
    }
    const ageMs = operation.timer.getTime() - queryTime;
    if (!isAccepted && ageMs <= MAX_OBSERVATION_AGE_MS) {
      if (observation.kind === 'unidentified' && !mayRemoveUnidentified) {
        return rejectUnidentifiedGroup(nativeModule, operation);
      }
      const result = await operation.runStep(() => nativeModule.removeGroup());
      if (result === 'permissionDenied') {
        throw new AppError(
          'PERMISSION_DENIED',
          'The app lacks the permission to remove its group',
        );
      }
      isAccepted = result === 'accepted';
      // A refusal can mean that the group had ended, and another may follow it.
      mayRemoveUnidentified = false;
    }
    await operation.delay(POLL_INTERVAL_MS);
  }
}
