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

function Rates({client}: ClientProps): ReactElement {
  const download = useAppSelector(state =>
    formatRate(selectPeerStats(state, client).txRate),
  );
  const upload = useAppSelector(state =>
    formatRate(selectPeerStats(state, client).rxRate),
  );
  return (
    <View
      role="img"
      aria-label={clientText.describeDirections(download, upload)}
      style={styles.rates}>
      <View style={styles.rate}>
        <Icon name="arrow-down" size={14} color="accent" />
        <Caption color="text" style={styles.figure}>
          {download}
        </Caption>
      </View>
      <View style={styles.rate}>
        <Icon name="arrow-up" size={14} color="info" />
        <Caption color="text" style={styles.figure}>
          {upload}
        </Caption>
      </View>
    </View>
  );
}

function StatusLine({client}: ClientProps): ReactElement {
  const status = useAppSelector(state => selectClientStatus(state, client));
  if (status === 'connected') {
    return <Rates client={client} />;
  }
  const needsAttention = status === 'paused' || status === 'needsConfiguration';
  return (
    <Caption color={needsAttention ? 'warning' : 'secondaryText'}>
      {clientText.statuses[status]}
    </Caption>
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
  rates: {flexDirection: 'row', flexWrap: 'wrap', columnGap: 10},
  rate: {flexDirection: 'row', alignItems: 'center', gap: 3, maxWidth: '100%'},
  figure: {fontVariant: ['tabular-nums']},
});
