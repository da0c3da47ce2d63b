import {type ReactElement, type ReactNode, useMemo, useState} from 'react';

import {
  SnackbarCommandsContext,
  type SnackbarMessage,
  SnackbarMessageContext,
} from 'src/hooks/useSnackbar';
import type {ErrorCode} from 'src/services/appError';
import {formatError} from 'src/text/errors';

type SnackbarProviderProps = {children: ReactNode};

/** Holds the message above the navigator, so that it outlives its screen. */
export function SnackbarProvider({
  children,
}: SnackbarProviderProps): ReactElement {
  const [message, setMessage] = useState<SnackbarMessage | null>(null);
  const commands = useMemo(
    () => ({
      showMessage: (text: string) => setMessage({text, isError: false}),
      showError: (errorCode: ErrorCode) =>
        setMessage({text: formatError(errorCode), isError: true}),
      hideMessage: () => setMessage(null),
    }),
    [],
  );

  return (
    <SnackbarCommandsContext value={commands}>
      <SnackbarMessageContext value={message}>
        {children}
      </SnackbarMessageContext>
    </SnackbarCommandsContext>
  );
}
