import type {ReactElement} from 'react';

import {Section} from 'src/components/layout/Section';
import {RowGroup} from 'src/components/rows/RowGroup';
import {ValueRow} from 'src/components/rows/ValueRow';
import {useAppSelector} from 'src/hooks/useAppSelector';
import {useElapsedText} from 'src/hooks/useElapsedText';
import {
  selectLastHandshakeAt,
  selectPeerStats,
} from 'src/redux/clientSelectors';
import {selectIsSessionActive} from 'src/redux/selectors';
import type {Client} from 'src/storage/profile';
import {clientDetailText} from 'src/text/clientDetail';
import {clientText} from 'src/text/clients';
import {formatAge} from 'src/text/time';
import {formatBytes} from 'src/text/units';

type ClientProps = {client: Client};

function splitIntoTwoLines(key: string): string {
  const middleIndex = key.length / 2;
  return `${key.slice(0, middleIndex)}\n${key.slice(middleIndex)}`;
}

function HandshakeRow({client}: ClientProps): ReactElement {
  const handshakeAt = useAppSelector(state =>
    selectLastHandshakeAt(state, client),
  );
  const age = useElapsedText(handshakeAt, formatAge);
  return (
    <ValueRow
      label={clientDetailText.lastHandshake}
      value={age ?? clientDetailText.never}
    />
  );
}

function OpenFlowsRow({client}: ClientProps): ReactElement {
  const openFlows = useAppSelector(
    state => selectPeerStats(state, client).openFlows,
  );
  return <ValueRow label={clientDetailText.openFlows} value={`${openFlows}`} />;
}

function DataUsedRow({client}: ClientProps): ReactElement {
  const dataUsed = useAppSelector(state => {
    const {txBytes, rxBytes} = selectPeerStats(state, client);
    return clientText.describeDirections(
      formatBytes(txBytes),
      formatBytes(rxBytes),
    );
  });
  return <ValueRow label={clientDetailText.dataUsed} value={dataUsed} />;
}

export function DetailsSection({client}: ClientProps): ReactElement {
  const isSessionActive = useAppSelector(selectIsSessionActive);
  return (
    <Section title={clientDetailText.details} gap={0}>
      <RowGroup>
        <ValueRow
          label={clientDetailText.tunnelAddress}
          value={client.tunnelAddress}
        />
        <HandshakeRow client={client} />
        {isSessionActive && <OpenFlowsRow client={client} />}
        {isSessionActive && <DataUsedRow client={client} />}
        <ValueRow
          isCode
          label={clientDetailText.publicKey}
          value={splitIntoTwoLines(client.publicKey)}
        />
      </RowGroup>
    </Section>
  );
}
