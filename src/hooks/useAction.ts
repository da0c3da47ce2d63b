import {useRef, useState} from 'react';

import {type ErrorCode, toAppError} from 'src/services/appError';

import {useSnackbar} from './useSnackbar';

export type Action<Args extends unknown[]> = {
  /** Ignored while the previous run is pending. */
  run: (...args: Args) => void;
  isPending: boolean;
  /** The failure of the last run. */
  errorCode: ErrorCode | null;
};

/** Tracks an asynchronous action. The caller shows its `errorCode`. */
export function useAction<Args extends unknown[]>(
  perform: (...args: Args) => Promise<unknown>,
  onError?: (errorCode: ErrorCode) => void,
): Action<Args> {
  const [isPending, setIsPending] = useState(false);
  const [errorCode, setErrorCode] = useState<ErrorCode | null>(null);
  // A second tap can arrive before `isPending` is rendered.
  const isRunningRef = useRef(false);

  const run = (...args: Args): void => {
    if (isRunningRef.current) {
      return;
    }
    isRunningRef.current = true;
    setIsPending(true);
    setErrorCode(null);
    perform(...args)
      .catch((error: unknown) => {
        const {code} = toAppError(error);
        setErrorCode(code);
        onError?.(code);
      })
      .finally(() => {
        isRunningRef.current = false;
        setIsPending(false);
      });
  };

  return {run, isPending, errorCode};
}

/** An action whose failure is shown in the snackbar. */
export function useSnackbarAction<Args extends unknown[]>(
  perform: (...args: Args) => Promise<unknown>,
): Action<Args> {
  return useAction(perform, useSnackbar().showError);
}
