import {useNavigation} from '@react-navigation/native';
import {type ReactElement, useState} from 'react';

import {ActionDialog} from 'src/components/feedback/ActionDialog';
import {Section} from 'src/components/layout/Section';
import {ActionRow} from 'src/components/rows/ActionRow';
import {RowGroup} from 'src/components/rows/RowGroup';
import {useRuntime} from 'src/hooks/useRuntime';
import {useSnackbar} from 'src/hooks/useSnackbar';
import type {Client} from 'src/storage/profile';
import {clientDetailText} from 'src/text/clientDetail';

type ManageSectionProps = {client: Client};

export function ManageSection({client}: ManageSectionProps): ReactElement {
  const {clients} = useRuntime();
  const navigation = useNavigation();
  const {showMessage} = useSnackbar();
  const [dialog, setDialog] = useState<'regenerate' | 'delete' | null>(null);
  const {regenerateDialog, deleteDialog} = clientDetailText;

  async function regenerateKeys(): Promise<void> {
    await clients.regenerateKeys(client.id);
    showMessage(clientDetailText.regenerated);
  }

  /** The navigator closes this screen once the record is gone. */
  async function deleteClient(): Promise<void> {
    await clients.deleteClient(client.id);
    showMessage(clientDetailText.deleted);
  }

  return (
    <Section title={clientDetailText.manage} gap={0}>
      <RowGroup>
        <ActionRow
          icon="pencil-outline"
          title={clientDetailText.rename}
          onPress={() =>
            navigation.navigate('EditClient', {clientId: client.id})
          }
        />
        <ActionRow
          icon="key-change"
          title={clientDetailText.regenerate}
          onPress={() => setDialog('regenerate')}
        />
        <ActionRow
          isDestructive
          icon="trash-can-outline"
          title={clientDetailText.delete}
          onPress={() => setDialog('delete')}
        />
      </RowGroup>
      {dialog === 'regenerate' && (
        <ActionDialog
          icon="key-change"
          title={regenerateDialog.title}
          message={regenerateDialog.describe(client.name)}
          confirmLabel={regenerateDialog.confirmLabel}
          perform={regenerateKeys}
          onClose={() => setDialog(null)}
        />
      )}
      {dialog === 'delete' && (
        <ActionDialog
          isDestructive
          icon="trash-can-outline"
          title={deleteDialog.title}
          message={deleteDialog.describe(client.name)}
          confirmLabel={deleteDialog.confirmLabel}
          perform={deleteClient}
          onClose={() => setDialog(null)}
        />
      )}
    </Section>
  );
}
