/** Causes that prevent a session from starting, or that end one. */
export const SESSION_ERROR_CODES = [
  'PERMISSION_DENIED',
  'NOTIFICATION_DENIED',
  'NO_ENABLED_CLIENTS',
  'NO_UPSTREAM',
  'WIFI_DISABLED',
  'LOCATION_DISABLED',
  'BAND_UNSUPPORTED',
  'GROUP_BUSY',
  'GROUP_FAILED',
  'GROUP_LOST',
  'PORT_IN_USE',
  'TUNNEL_FAILED',
  'ENGINE_EXITED',
  'SERVICE_FAILED',
  'INTERRUPTED',
  'TIMEOUT',
  'KEYSTORE_UNAVAILABLE',
  'STORAGE_FAILED',
  'UNEXPECTED',
] as const;

export type SessionErrorCode = (typeof SESSION_ERROR_CODES)[number];

export type ErrorCode =
  | SessionErrorCode
  | 'RECORD_CORRUPT'
  | 'RECORD_TOO_NEW'
  | 'CLIENT_NOT_FOUND'
  | 'CLIENT_LIMIT_REACHED'
  | 'ADDRESSES_RESERVED'
  | 'SESSION_RUNNING'
  | 'EXPORT_FAILED'
  | 'INVALID_INPUT';

/**
 * A failure with a known cause. The UI turns `code` into text. `message` is
 * technical detail and never holds a secret or a client's name.
 */
export class AppError extends Error {
  readonly code: ErrorCode;

  constructor(code: ErrorCode, message: string) {
    super(message);
    this.name = 'AppError';
    this.code = code;
  }
}

/** Returns an AppError unchanged, and wraps any other value under `code`. */
export function toAppError(
  error: unknown,
  code: ErrorCode = 'UNEXPECTED',
): AppError {
  if (error instanceof AppError) {
    return error;
  }
  return new AppError(code, String(error));
}
