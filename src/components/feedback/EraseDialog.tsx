import type {ReactElement} from 'react';

import {useRuntime} from 'src/hooks/useRuntime';
import {useSnackbar} from 'src/hooks/useSnackbar';
import {settingsText} from 'src/text/settings';

import {ActionDialog} from './ActionDialog';

type EraseDialogProps = {onClose: () => void};

export function EraseDialog({onClose}: EraseDialogProps): ReactElement {
  const {launcher} = useRuntime();
  const {showMessage} = useSnackbar();
  return (
    <ActionDialog
      isDestructive
      icon="trash-can-outline"
      {...settingsText.eraseDialog}
      perform={async () => {
        await launcher.eraseAllCredentials();
        showMessage(settingsText.erased);
      }}
      onClose={onClose}
    />
  );
}
