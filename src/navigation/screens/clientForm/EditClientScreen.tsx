import {type ReactElement, useCallback} from 'react';

import {useClient} from 'src/hooks/useClient';
import {useRuntime} from 'src/hooks/useRuntime';
import {useSnackbar} from 'src/hooks/useSnackbar';
import type {ScreenProps} from 'src/navigation/routes';
import {clientText} from 'src/text/clients';

import {ClientFormScreen} from './ClientFormScreen';

export function EditClientScreen({
  navigation,
  route,
}: ScreenProps<'EditClient'>): ReactElement {
  const {clients} = useRuntime();
  const {showMessage} = useSnackbar();
  const {id, name, deviceType} = useClient(route.params.clientId);
  const closeScreen = useCallback(() => {
    showMessage(clientText.form.saved);
    navigation.goBack();
  }, [navigation, showMessage]);

  return (
    <ClientFormScreen
      title={clientText.form.editTitle}
      initialValues={{name, deviceType}}
      saveClient={async form => {
        await clients.editClient(id, form);
        return id;
      }}
      onSaved={closeScreen}
    />
  );
}
