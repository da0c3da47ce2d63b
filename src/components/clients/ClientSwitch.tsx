import type {ReactElement} from 'react';

import {Switch} from 'src/components/inputs/Switch';
import {useSnackbarAction} from 'src/hooks/useAction';
import {useRuntime} from 'src/hooks/useRuntime';
import type {Client} from 'src/storage/profile';
import {clientText} from 'src/text/clients';

type ClientSwitchProps = {client: Client};

export function ClientSwitch({client}: ClientSwitchProps): ReactElement {
  const {clients} = useRuntime();
  const setEnabled = useSnackbarAction((isEnabled: boolean) =>
    clients.setClientEnabled(client.id, isEnabled),
  );
  return (
    <Switch
      label={clientText.labelSwitch(client.name)}
      isOn={client.enabled}
      isPending={setEnabled.isPending}
      onChange={setEnabled.run}
    />
  );
}
