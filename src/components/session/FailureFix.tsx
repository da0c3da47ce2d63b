import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';

import {Pill} from 'src/components/buttons/Pill';
import {SystemSettingsPill} from 'src/components/buttons/SystemSettingsPill';
import {useSnackbarAction} from 'src/hooks/useAction';
import {useAppSelector} from 'src/hooks/useAppSelector';
import {useRuntime} from 'src/hooks/useRuntime';
import {selectClient, selectClients} from 'src/redux/clientSelectors';
import type {SessionFailure} from 'src/session/session';
import {fixText} from 'src/text/errors';

type InAppFixProps = {
  label: string;
  applyFix: () => Promise<void> | void;
};

/** A fix inside the app, after which the failure no longer applies. */
function InAppFix({label, applyFix}: InAppFixProps): ReactElement {
  const {session} = useRuntime();
  const fix = useSnackbarAction(async () => {
    await applyFix();
    session.dismissFailure();
  });
  return (
    <Pill
      variant="primary"
      label={label}
      isPending={fix.isPending}
      onPress={fix.run}
    />
  );
}

type FailureFixProps = {failure: SessionFailure};

/** The action that removes the cause of a failure. */
export function FailureFix({failure}: FailureFixProps): ReactElement {
  const {session, settings, deviceMonitor} = useRuntime();
  const navigation = useNavigation();
  const hasClients = useAppSelector(state => selectClients(state).length > 0);
  const client = useAppSelector(state =>
    failure.clientId ? selectClient(state, failure.clientId) : undefined,
  );
  const renderLink = (
    label: string,
    routeName: 'AddClient' | 'Clients' | 'Settings',
  ): ReactElement => (
    <InAppFix label={label} applyFix={() => navigation.navigate(routeName)} />
  );

  switch (failure.code) {
    case 'PERMISSION_DENIED':
      // Without a failure to show, the navigator returns to Permissions.
      return (
        <InAppFix
          label={fixText.reviewPermissions}
          applyFix={() => deviceMonitor.refreshDevice()}
        />
      );
    case 'NO_ENABLED_CLIENTS':
      return hasClients
        ? renderLink(fixText.openClients, 'Clients')
        : renderLink(fixText.addClient, 'AddClient');
    case 'BAND_UNSUPPORTED':
      return (
        <InAppFix
          label={fixText.useLowBand}
          applyFix={async () => {
            await settings.setBand('2.4');
            void session.startSharing();
          }}
        />
      );
    case 'PORT_IN_USE':
      return renderLink(fixText.changePort, 'Settings');
    case 'KEYSTORE_UNAVAILABLE':
      return client ? (
        <InAppFix
          label={fixText.openClient}
          applyFix={() =>
            navigation.navigate('ClientDetail', {clientId: client.id})
          }
        />
      ) : (
        renderLink(fixText.openSettings, 'Settings')
      );
    case 'NOTIFICATION_DENIED':
      return <SystemSettingsPill page="notifications" />;
    case 'NO_UPSTREAM':
    case 'GROUP_BUSY':
      return <SystemSettingsPill page="network" />;
    case 'WIFI_DISABLED':
    case 'GROUP_FAILED':
    case 'GROUP_LOST':
    case 'TIMEOUT':
      return <SystemSettingsPill page="wifi" />;
    case 'LOCATION_DISABLED':
      return <SystemSettingsPill page="location" />;
    case 'ENGINE_EXITED':
    case 'SERVICE_FAILED':
    case 'INTERRUPTED':
      return <SystemSettingsPill page="battery" />;
    case 'STORAGE_FAILED':
      return <SystemSettingsPill page="app" />;
    case 'TUNNEL_FAILED':
    case 'UNEXPECTED':
      // The failure stays, because the diagnostics report includes it.
      return (
        <Pill
          variant="primary"
          label={fixText.openDiagnostics}
          onPress={() => navigation.navigate('Diagnostics')}
        />
      );
  }
}
