import {useEffect, useState} from 'react';

import {type ErrorCode, toAppError} from 'src/services/appError';

type Outcome<Value> = {value: Value | null; errorCode: ErrorCode | null};

export type AsyncValue<Value> = Outcome<Value> & {
  isLoading: boolean;
  retry: () => void;
};

/** Calls `load`, which must be memoized. Null drops the loaded value. */
export function useAsyncValue<Value>(
  load: (() => Promise<Value>) | null,
): AsyncValue<Value> {
  const [outcome, setOutcome] = useState<Outcome<Value> | null>(null);
  const [attemptCount, setAttemptCount] = useState(0);

  useEffect(() => {
    let isCurrent = true;
    const settle = (next: Outcome<Value>): void => {
      if (isCurrent) {
        setOutcome(next);
      }
    };
    load?.().then(
      value => settle({value, errorCode: null}),
      error => settle({value: null, errorCode: toAppError(error).code}),
    );
    return () => {
      isCurrent = false;
      setOutcome(null);
    };
  }, [load, attemptCount]);

  return {
    ...((load && outcome) ?? {value: null, errorCode: null}),
    isLoading: load !== null && outcome === null,
    retry: () => setAttemptCount(count => count + 1),
  };
}
