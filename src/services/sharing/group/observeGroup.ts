import type {Operation} from 'src/services/Operation';
import {AppError} from 'src/services/appError';
import type {NativeSharingModule} from 'src/services/nativeSharingModule';
import {GROUP_NAME_PREFIX} from 'src/services/sharingBackend';

import {checkRadio} from './checkRadio';

export type OwnGroup = {
  kind: 'own';
  name: string;
  ownerIp: string | null;
  frequencyMhz: number;
  stationCount: number;
};

/** The phone's one Wi-Fi Direct group, as far as Android reveals it. */
export type GroupObservation =
  | {kind: 'none'}
  /** Android answered both queries with null. */
  | {kind: 'unknown'}
  | {kind: 'foreign'}
  /**
   * This phone owns a group whose name Android withholds. Android 10 to 12 do
   * so whenever the app is in the background.
   */
  | {kind: 'unidentified'}
  | OwnGroup;

export async function observeGroup(
  nativeModule: NativeSharingModule,
  operation: Operation,
): Promise<GroupObservation> {
  let connection = await operation.runStep(() =>
    nativeModule.getConnectionInfo(),
  );
  if (connection && !connection.isGroupFormed) {
    return {kind: 'none'};
  }

  const group = await operation.runStep(() => nativeModule.getGroupInfo());
  if (group) {
    const {name, isGroupOwner, frequencyMhz, stationCount} = group;
    const ownerIp = connection?.ownerIp ?? null;
    return isGroupOwner && name.startsWith(GROUP_NAME_PREFIX)
      ? {kind: 'own', name, ownerIp, frequencyMhz, stationCount}
      : {kind: 'foreign'};
  }

  // The group may have ended between the two queries.
  connection = await operation.runStep(() => nativeModule.getConnectionInfo());
  if (!connection) {
    return {kind: 'unknown'};
  }
  if (!connection.isGroupFormed) {
    return {kind: 'none'};
  }
  return {kind: connection.isGroupOwner ? 'unidentified' : 'foreign'};
}

/** Rejects with the reason why a group is `unidentified`. */
export async function rejectUnidentifiedGroup(
  nativeModule: NativeSharingModule,
  operation: Operation,
): Promise<never> {
  await operation.runStep(() => checkRadio(nativeModule));
  throw new AppError(
    'PERMISSION_DENIED',
    'A group exists, but the app lacks the permission to read its name',
  );
}
