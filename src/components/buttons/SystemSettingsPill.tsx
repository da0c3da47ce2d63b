import type {ComponentProps, ReactElement} from 'react';

import {useSnackbarAction} from 'src/hooks/useAction';
import {useRuntime} from 'src/hooks/useRuntime';
import type {SystemSettingsPage} from 'src/services/platformServices';
import {systemSettingsText} from 'src/text/errors';

import {Pill} from './Pill';

type SystemSettingsPillProps = Partial<
  Pick<ComponentProps<typeof Pill>, 'label' | 'variant' | 'accessibilityLabel'>
> & {page: SystemSettingsPage};

export function SystemSettingsPill({
  page,
  ...pillProps
}: SystemSettingsPillProps): ReactElement {
  const {device} = useRuntime().services;
  const openPage = useSnackbarAction(() => device.openSystemSettings(page));
  return (
    <Pill
      label={systemSettingsText[page]}
      variant="primary"
      {...pillProps}
      isPending={openPage.isPending}
      onPress={openPage.run}
    />
  );
}
