import {
  AppError,
  SESSION_ERROR_CODES,
  type SessionErrorCode,
  toAppError,
} from 'src/services/appError';
import type {Band, Group} from 'src/services/sharingBackend';
import type {Resource} from 'src/storage/sessionRecord';

export type SessionFailure = {
  code: SessionErrorCode;
  detail: string;
  /** The client whose key could not be read, if that is the cause. */
  clientId?: string;
};

export type StartProgress =
  | {step: 'checks' | 'notification' | 'group' | 'tunnel'}
  | {step: 'keys'; loadedCount: number; totalCount: number};

/** `failure` is null when the resource is released or was never owned. */
export type CleanupResult = {
  resource: Resource;
  failure: SessionFailure | null;
};

export type ActiveSession = {
  state: 'active';
  id: string;
  band: Band;
  groupName: string;
  group: Group;
  startedAt: number;
  settingsVersion: number;
};

/** `step` is the resource being released, in `stopping` and in `error`. */
export type Session =
  | {state: 'idle'; failure: SessionFailure | null}
  | {state: 'starting'; progress: StartProgress}
  | ActiveSession
  | {state: 'stopping'; step: Resource}
  | {state: 'error'; step: Resource; failure: SessionFailure}
  | {
      state: 'cleanupIncomplete';
      results: CleanupResult[];
      failure: SessionFailure | null;
    };

export const IDLE_SESSION: Session = {state: 'idle', failure: null};

/** True from Start until the cleanup has run, whatever its result. */
export function isSessionRunning(session: Session): boolean {
  return session.state !== 'idle' && session.state !== 'cleanupIncomplete';
}

/** False only when the engine is known to have exited. */
export function mayEngineBeRunning(session: Session): boolean {
  if (session.state === 'cleanupIncomplete') {
    return session.results.some(
      ({resource, failure}) => resource === 'tunnel' && failure !== null,
    );
  }
  return session.state !== 'idle';
}

export function getSessionFailure(session: Session): SessionFailure | null {
  return 'failure' in session ? session.failure : null;
}

export class ClientKeyError extends AppError {
  constructor(
    readonly clientId: string,
    cause: unknown,
  ) {
    super('KEYSTORE_UNAVAILABLE', toAppError(cause).message);
  }
}

export function toSessionFailure(error: unknown): SessionFailure {
  const {code, message} = toAppError(error);
  const failure: SessionFailure = {
    code: SESSION_ERROR_CODES.find(item => item === code) ?? 'UNEXPECTED',
    detail: message,
  };
  return error instanceof ClientKeyError
    ? {...failure, clientId: error.clientId}
    : failure;
}
