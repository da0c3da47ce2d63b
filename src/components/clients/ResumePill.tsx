import type {ReactElement} from 'react';

import {Pill} from 'src/components/buttons/Pill';
import {useSnackbarAction} from 'src/hooks/useAction';
import {useRuntime} from 'src/hooks/useRuntime';
import {useSnackbar} from 'src/hooks/useSnackbar';
import type {Client} from 'src/storage/profile';
import {clientText} from 'src/text/clients';

type ResumePillProps = {client: Client};

export function ResumePill({client}: ResumePillProps): ReactElement {
  const {session} = useRuntime();
  const {showMessage} = useSnackbar();
  const resume = useSnackbarAction(async () => {
    await session.resumeClient(client.id);
    showMessage(clientText.describeResumed(client.name));
  });
  return (
    <Pill
      variant="primary"
      icon="play"
      label={clientText.resume}
      accessibilityLabel={clientText.labelResume(client.name)}
      isPending={resume.isPending}
      onPress={resume.run}
    />
  );
}
