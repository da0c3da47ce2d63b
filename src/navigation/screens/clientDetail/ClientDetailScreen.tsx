import type {ReactElement} from 'react';

import {Screen} from 'src/components/layout/Screen';
import {useClient} from 'src/hooks/useClient';
import type {ScreenProps} from 'src/navigation/routes';

import {ClientStatusCard} from './ClientStatusCard';
import {ConfigurationSection} from './ConfigurationSection';
import {DetailsSection} from './DetailsSection';
import {LimitsSection} from './LimitsSection';
import {ManageSection} from './ManageSection';

export function ClientDetailScreen({
  route,
}: ScreenProps<'ClientDetail'>): ReactElement {
  const client = useClient(route.params.clientId);
  return (
    <Screen title={client.name}>
      <ClientStatusCard client={client} />
      <ConfigurationSection client={client} />
      <DetailsSection client={client} />
      <LimitsSection client={client} />
      <ManageSection client={client} />
    </Screen>
  );
}
