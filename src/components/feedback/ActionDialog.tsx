import type {ComponentProps, ReactElement} from 'react';

import {useAction} from 'src/hooks/useAction';

import {ConfirmDialog} from './ConfirmDialog';

type ActionDialogProps = Pick<
  ComponentProps<typeof ConfirmDialog>,
  'icon' | 'title' | 'message' | 'confirmLabel' | 'isDestructive'
> & {
  perform: () => Promise<void>;
  /** Called on cancel and on success. A failure keeps the dialog open. */
  onClose: () => void;
};

/** Asks for a confirmation, then runs the action and shows its progress. */
export function ActionDialog({
  perform,
  onClose,
  ...dialogProps
}: ActionDialogProps): ReactElement {
  const action = useAction(async () => {
    await perform();
    onClose();
  });
  return (
    <ConfirmDialog
      {...dialogProps}
      isPending={action.isPending}
      errorCode={action.errorCode}
      onConfirm={action.run}
      onCancel={onClose}
    />
  );
}
