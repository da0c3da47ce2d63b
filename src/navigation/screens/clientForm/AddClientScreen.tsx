import {type ReactElement, useCallback} from 'react';

import {Notice} from 'src/components/feedback/Notice';
import {useRuntime} from 'src/hooks/useRuntime';
import {useSnackbar} from 'src/hooks/useSnackbar';
import type {ScreenProps} from 'src/navigation/routes';
import {clientText} from 'src/text/clients';

import {ClientFormScreen} from './ClientFormScreen';

export function AddClientScreen({
  navigation,
}: ScreenProps<'AddClient'>): ReactElement {
  const {clients} = useRuntime();
  const {showMessage} = useSnackbar();
  const openClient = useCallback(
    (clientId: string) => {
      showMessage(clientText.form.added);
      navigation.replace('ClientDetail', {clientId});
    },
    [navigation, showMessage],
  );

  return (
    <ClientFormScreen
      title={clientText.addClient}
      initialValues={{name: '', deviceType: 'other'}}
      saveClient={form => clients.addClient(form)}
      onSaved={openClient}>
      <Notice
        tone="neutral"
        icon="key-outline"
        {...clientText.form.automaticSetup}
      />
    </ClientFormScreen>
  );
}
