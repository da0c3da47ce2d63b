import {useNavigation} from '@react-navigation/native';
import {type ReactElement, useState} from 'react';

import {EraseDialog} from 'src/components/feedback/EraseDialog';
import {ActionRow} from 'src/components/rows/ActionRow';
import {DiagnosticsRow} from 'src/components/rows/DiagnosticsRow';
import {RowGroup} from 'src/components/rows/RowGroup';
import {Caption} from 'src/components/text/Caption';
import {useSnackbarAction} from 'src/hooks/useAction';
import {useAppSelector} from 'src/hooks/useAppSelector';
import {useRuntime} from 'src/hooks/useRuntime';
import {selectCanErase, selectDevice} from 'src/redux/selectors';
import {privacyText} from 'src/text/privacy';
import {settingsText} from 'src/text/settings';

export function SettingsLinks(): ReactElement {
  const {device} = useRuntime().services;
  const navigation = useNavigation();
  const {batteryUsage} = useAppSelector(selectDevice);
  const canErase = useAppSelector(selectCanErase);
  const [isEraseRequested, setIsEraseRequested] = useState(false);
  const openBatterySettings = useSnackbarAction(() =>
    device.openSystemSettings('battery'),
  );

  return (
    <>
      <RowGroup>
        <ActionRow
          isLink
          icon="battery-heart-outline"
          title={settingsText.battery}
          caption={settingsText.batteryUsages[batteryUsage]}
          onPress={openBatterySettings.run}
        />
        <DiagnosticsRow />
        <ActionRow
          isLink
          icon="shield-lock-outline"
          title={privacyText.title}
          onPress={() => navigation.navigate('Privacy')}
        />
        <ActionRow
          isDestructive
          icon="trash-can-outline"
          title={settingsText.erase}
          caption={canErase ? undefined : settingsText.eraseUnavailable}
          isDisabled={!canErase}
          onPress={() => setIsEraseRequested(true)}
        />
      </RowGroup>
      <Caption isCentered>
        {settingsText.describeVersion(device.info.appVersion)}
      </Caption>
      {isEraseRequested && (
        <EraseDialog onClose={() => setIsEraseRequested(false)} />
      )}
    </>
  );
}
