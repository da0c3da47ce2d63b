import type {ReactElement} from 'react';

import type {ConfigurationVariant} from 'src/clients/configuration';
import {Pill} from 'src/components/buttons/Pill';
import {PillRow} from 'src/components/buttons/PillRow';
import {ExportFeedback} from 'src/components/export/ExportFeedback';
import {
  type ExportKind,
  useExportFlow,
} from 'src/components/export/useExportFlow';
import {Notice} from 'src/components/feedback/Notice';
import {useAppSelector} from 'src/hooks/useAppSelector';
import {selectClientStatus} from 'src/redux/clientSelectors';
import type {Client} from 'src/storage/profile';
import {exportText} from 'src/text/exports';
import {guideText} from 'src/text/guide';

type ImportActionsProps = {
  client: Client;
  variant: ConfigurationVariant;
  canScan: boolean;
};

export function ImportActions({
  client,
  variant,
  canScan,
}: ImportActionsProps): ReactElement {
  const flow = useExportFlow(client.id, variant);
  const isOutdated = useAppSelector(
    state => selectClientStatus(state, client) === 'needsConfiguration',
  );
  const kinds: ExportKind[] = canScan
    ? ['qrCode', 'save', 'share']
    : ['save', 'share'];

  return (
    <>
      {isOutdated && (
        <Notice tone="warning" {...guideText.outdatedConfiguration} />
      )}
      <PillRow>
        {kinds.map((kind, index) => (
          <Pill
            key={kind}
            variant={index === 0 ? 'primary' : 'secondary'}
            label={exportText.actions[kind]}
            isPending={flow.pendingKind === kind}
            onPress={() => flow.requestExport(kind)}
          />
        ))}
      </PillRow>
      <ExportFeedback flow={flow} clientName={client.name} />
    </>
  );
}
