import {
  type NavigationAction,
  useNavigation,
  usePreventRemove,
} from '@react-navigation/native';
import {type ReactElement, useState} from 'react';

import {commonText} from 'src/text/common';

import {ConfirmDialog} from './ConfirmDialog';

type DiscardGuardProps = {hasUnsavedChanges: boolean};

/** Asks before the screen is left, by any route, with unsaved changes. */
export function DiscardGuard({
  hasUnsavedChanges,
}: DiscardGuardProps): ReactElement | null {
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(
    null,
  );
  usePreventRemove(hasUnsavedChanges, ({data}) =>
    setBlockedAction(data.action),
  );

  if (blockedAction === null) {
    return null;
  }
  return (
    <ConfirmDialog
      icon="pencil-off-outline"
      {...commonText.discardDialog}
      onConfirm={() => {
        setBlockedAction(null);
        navigation.dispatch(blockedAction);
      }}
      onCancel={() => setBlockedAction(null)}
    />
  );
}
