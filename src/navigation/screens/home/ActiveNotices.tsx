import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';

import {Pill} from 'src/components/buttons/Pill';
import {SystemSettingsPill} from 'src/components/buttons/SystemSettingsPill';
import {PausedNotice} from 'src/components/clients/PausedNotice';
import {Notice} from 'src/components/feedback/Notice';
import {useAppSelector} from 'src/hooks/useAppSelector';
import {selectPausedClients} from 'src/redux/clientSelectors';
import {selectUpstream} from 'src/redux/selectors';
import {homeText} from 'src/text/home';

/** What keeps devices offline although the session is active. */
export function ActiveNotices(): ReactElement {
  const navigation = useNavigation();
  const upstream = useAppSelector(selectUpstream);
  const pausedClients = useAppSelector(selectPausedClients);

  return (
    <>
      {upstream === null && (
        <Notice
          tone="warning"
          icon="cloud-off-outline"
          {...homeText.noUpstream}
          actions={<SystemSettingsPill page="network" variant="inset" />}
        />
      )}
      {upstream?.isVpn && (
        <Notice
          tone="info"
          icon="shield-alert-outline"
          {...homeText.vpn}
          actions={<SystemSettingsPill page="vpn" variant="inset" />}
        />
      )}
      {pausedClients.length > 1 ? (
        <Notice
          tone="warning"
          icon="pause-circle-outline"
          title={homeText.paused.describeMany(pausedClients.length)}
          message={homeText.paused.messageForMany}
          actions={
            <Pill
              variant="primary"
              label={homeText.paused.showClients}
              onPress={() => navigation.navigate('Clients')}
            />
          }
        />
      ) : (
        pausedClients[0] && <PausedNotice client={pausedClients[0]} />
      )}
    </>
  );
}
