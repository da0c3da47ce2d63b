import {type ErrorCode, toAppError} from 'src/services/appError';
import {type Timer, withTimeout} from 'src/services/timer';

/** Awaits a call to a store. Any failure or timeout rejects with `errorCode`. */
export async function callStore<Result>(
  timer: Timer,
  call: Promise<Result>,
  errorCode: ErrorCode,
): Promise<Result> {
  try {
    return await withTimeout(timer, call, {
      operationName: 'Store access',
      errorCode,
    });
  } catch (error) {
    throw toAppError(error, errorCode);
  }
}
