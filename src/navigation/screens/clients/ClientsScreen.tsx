import type {ReactElement} from 'react';

import {MAX_CLIENT_COUNT} from 'src/clients/tunnelAddresses';
import {Button} from 'src/components/buttons/Button';
import {ClientList} from 'src/components/clients/ClientList';
import {EmptyState} from 'src/components/feedback/EmptyState';
import {Screen} from 'src/components/layout/Screen';
import {ScreenFrame} from 'src/components/layout/ScreenFrame';
import {Caption} from 'src/components/text/Caption';
import {useAppSelector} from 'src/hooks/useAppSelector';
import type {ScreenProps} from 'src/navigation/routes';
import {
  selectClients,
  selectConnectedClients,
  selectEnabledClients,
} from 'src/redux/clientSelectors';
import {selectIsSessionActive} from 'src/redux/selectors';
import type {RootState} from 'src/redux/store';
import {clientText} from 'src/text/clients';

import {ClientRow} from './ClientRow';

function selectCountText(state: RootState): string {
  const enabledCount = selectEnabledClients(state).length;
  return selectIsSessionActive(state)
    ? clientText.countConnected(
        selectConnectedClients(state).length,
        enabledCount,
      )
    : clientText.countEnabled(enabledCount, selectClients(state).length);
}

function ClientCount(): ReactElement {
  const countText = useAppSelector(selectCountText);
  return <Caption accessibilityLiveRegion="polite">{countText}</Caption>;
}

export function ClientsScreen({
  navigation,
}: ScreenProps<'Clients'>): ReactElement {
  const clients = useAppSelector(selectClients);
  const openAddClient = (): void => navigation.navigate('AddClient');

  if (clients.length === 0) {
    return (
      <Screen title={clientText.listTitle}>
        <EmptyState icon="devices" {...clientText.empty}>
          <Button icon="plus" label={clientText.add} onPress={openAddClient} />
        </EmptyState>
      </Screen>
    );
  }
  return (
    <ScreenFrame
      title={clientText.listTitle}
      footer={
        clients.length < MAX_CLIENT_COUNT ? (
          <Button
            icon="plus"
            label={clientText.addClient}
            onPress={openAddClient}
          />
        ) : (
          <Caption isCentered>{clientText.listIsFull}</Caption>
        )
      }>
      <ClientList
        clients={clients}
        header={<ClientCount />}
        RowComponent={ClientRow}
      />
    </ScreenFrame>
  );
}
