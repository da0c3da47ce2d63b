import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';

import {Pill} from 'src/components/buttons/Pill';
import {PausedNotice} from 'src/components/clients/PausedNotice';
import {Notice} from 'src/components/feedback/Notice';
import {useAppSelector} from 'src/hooks/useAppSelector';
import {selectPausedClients} from 'src/redux/clientSelectors';
import {homeText} from 'src/text/home';

export function PausedClientsNotice(): ReactElement | null {
  const navigation = useNavigation();
  const pausedClients = useAppSelector(selectPausedClients);
  const [firstClient] = pausedClients;

  if (firstClient === undefined) {
    return null;
  }
  if (pausedClients.length === 1) {
    return <PausedNotice client={firstClient} />;
  }
  return (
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
  );
}
