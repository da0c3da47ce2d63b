import {createContext} from 'react';

import type {ErrorCode} from 'src/services/appError';

import {useRequiredContext} from './useRequiredContext';

export type SnackbarMessage = {text: string; isError: boolean};

type SnackbarCommands = {
  showMessage: (text: string) => void;
  showError: (errorCode: ErrorCode) => void;
  hideMessage: () => void;
};

export const SnackbarMessageContext = createContext<SnackbarMessage | null>(
  null,
);
export const SnackbarCommandsContext = createContext<SnackbarCommands | null>(
  null,
);

export function useSnackbar(): SnackbarCommands {
  return useRequiredContext(SnackbarCommandsContext, 'SnackbarCommandsContext');
}
