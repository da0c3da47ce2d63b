import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';

import {ActionRow} from 'src/components/rows/ActionRow';
import {DiagnosticsRow} from 'src/components/rows/DiagnosticsRow';
import {RowGroup} from 'src/components/rows/RowGroup';
import {useAppSelector} from 'src/hooks/useAppSelector';
import {
  selectClients,
  selectConnectedClients,
  selectEnabledClients,
} from 'src/redux/clientSelectors';
import type {RootState} from 'src/redux/store';
import {clientText} from 'src/text/clients';
import {homeText} from 'src/text/home';

function selectClientsCaption(state: RootState): string {
  const connectedClients = selectConnectedClients(state);
  if (connectedClients.length > 0) {
    return homeText.listConnected(connectedClients.map(client => client.name));
  }
  return selectClients(state).length === 0
    ? homeText.noClients
    : homeText.countEnabled(selectEnabledClients(state).length);
}

export function HomeLinks(): ReactElement {
  const navigation = useNavigation();
  const clients = useAppSelector(selectClients);
  const clientsCaption = useAppSelector(selectClientsCaption);

  function openGuide(): void {
    const [firstClient] = clients;
    if (firstClient === undefined) {
      navigation.navigate('AddClient');
    } else if (clients.length === 1) {
      navigation.navigate('ConnectGuide', {clientId: firstClient.id});
    } else {
      navigation.navigate('ChooseClient');
    }
  }

  return (
    <RowGroup>
      <ActionRow
        isLink
        icon="devices"
        tone="accent"
        title={clientText.listTitle}
        caption={clientsCaption}
        onPress={() => navigation.navigate('Clients')}
      />
      <ActionRow
        isLink
        icon="qrcode"
        tone="info"
        title={homeText.connectTitle}
        caption={homeText.connectCaption}
        onPress={openGuide}
      />
      <DiagnosticsRow tone="indigo" />
    </RowGroup>
  );
}
