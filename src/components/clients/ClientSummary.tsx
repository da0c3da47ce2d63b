import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';

import {Icon} from 'src/components/icons/Icon';
import {AppText} from 'src/components/text/AppText';
import {Caption} from 'src/components/text/Caption';
import {useAppSelector} from 'src/hooks/useAppSelector';
import {useElapsedText} from 'src/hooks/useElapsedText';
import {
  selectClientStatus,
  selectLastHandshakeAt,
  selectPeerStats,
} from 'src/redux/clientSelectors';
import {selectIsSessionActive} from 'src/redux/selectors';
import type {Client} from 'src/storage/profile';
import {clientText} from 'src/text/clients';
import {commonText} from 'src/text/common';
import {formatAge} from 'src/text/time';
import {formatRate} from 'src/text/units';

import {ClientAvatar} from './ClientAvatar';

type ClientProps = {client: Client};

function AddressLine({client}: ClientProps): ReactElement {
  const handshakeAt = useAppSelector(state =>
    selectLastHandshakeAt(state, client),
  );
  const age = useElapsedText(handshakeAt, formatAge);
  const handshake =
    age === null
      ? clientText.neverConnected
      : clientText.describeHandshake(age);
  return (
    <Caption>{commonText.joinFacts(client.tunnelAddress, handshake)}</Caption>
  );
}

type RatesProps = ClientProps & {isMuted: boolean};

function Rates({client, isMuted}: RatesProps): ReactElement {
  const download = useAppSelector(state =>
    formatRate(selectPeerStats(state, client).txRate),
  );
  const upload = useAppSelector(state =>
    formatRate(selectPeerStats(state, client).rxRate),
  );
  const directions = [
    {icon: 'arrow-down', color: 'accent', rate: download},
    {icon: 'arrow-up', color: 'info', rate: upload},
  ] as const;

  return (
    <View
      role="img"
      aria-label={clientText.labelRates(download, upload)}
      style={styles.line}>
      {directions.map(({icon, color, rate}) => (
        <View key={icon} style={styles.rate}>
          <Icon
            name={icon}
            size={14}
            color={isMuted ? 'secondaryText' : color}
          />
          <Caption
            color={isMuted ? 'secondaryText' : 'text'}
            style={styles.figure}>
            {rate}
          </Caption>
        </View>
      ))}
    </View>
  );
}

function StatusLine({client}: ClientProps): ReactElement {
  const status = useAppSelector(state => selectClientStatus(state, client));
  const isSessionActive = useAppSelector(selectIsSessionActive);
  if (status === 'paused' || status === 'needsConfiguration') {
    return <Caption color="warning">{clientText.statuses[status]}</Caption>;
  }
  const isConnected = status === 'connected';
  return (
    <View style={styles.line}>
      {!isConnected && <Caption>{clientText.statuses[status]}</Caption>}
      {isSessionActive && <Rates client={client} isMuted={!isConnected} />}
    </View>
  );
}

/** Each line subscribes by itself, so a tick re-renders only changed lines. */
export function ClientSummary({client}: ClientProps): ReactElement {
  return (
    <View style={styles.summary}>
      <ClientAvatar client={client} />
      <View style={styles.text}>
        <AppText variant="row" numberOfLines={2}>
          {client.name}
        </AppText>
        <AddressLine client={client} />
        <StatusLine client={client} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  summary: {flex: 1, flexDirection: 'row', alignItems: 'center', gap: 14},
  text: {flex: 1, gap: 1},
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: 8,
    maxWidth: '100%',
  },
  rate: {flexDirection: 'row', alignItems: 'center', gap: 3, maxWidth: '100%'},
  figure: {fontVariant: ['tabular-nums']},
});
