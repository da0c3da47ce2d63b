import type {ReactElement} from 'react';

import {Pill} from 'src/components/buttons/Pill';
import {SystemSettingsPill} from 'src/components/buttons/SystemSettingsPill';
import {useSnackbarAction} from 'src/hooks/useAction';
import {useRuntime} from 'src/hooks/useRuntime';
import type {PermissionName} from 'src/services/platformServices';
import {systemSettingsText} from 'src/text/errors';
import {permissionText} from 'src/text/permissions';

type PermissionActionProps = {
  name: PermissionName;
  title: string;
  isBlocked: boolean;
};

export function PermissionAction({
  name,
  title,
  isBlocked,
}: PermissionActionProps): ReactElement {
  const {deviceMonitor} = useRuntime();
  const request = useSnackbarAction(() =>
    deviceMonitor.requestPermission(name),
  );
  const label = isBlocked ? systemSettingsText.app : permissionText.grant;
  const labelProps = {
    label,
    accessibilityLabel: permissionText.labelAction(label, title),
  };

  return isBlocked ? (
    <SystemSettingsPill
      {...labelProps}
      page={name === 'notifications' ? 'notifications' : 'app'}
    />
  ) : (
    <Pill
      {...labelProps}
      variant="primary"
      isPending={request.isPending}
      onPress={request.run}
    />
  );
}
