import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';

import {PillRow} from 'src/components/buttons/PillRow';
import {ClientAvatar} from 'src/components/clients/ClientAvatar';
import {ClientSwitch} from 'src/components/clients/ClientSwitch';
import {ResumePill} from 'src/components/clients/ResumePill';
import {Card} from 'src/components/layout/Card';
import {AppText} from 'src/components/text/AppText';
import {Caption} from 'src/components/text/Caption';
import {useAppSelector} from 'src/hooks/useAppSelector';
import {selectClientStatus, selectPeerStats} from 'src/redux/clientSelectors';
import type {ClientStatus} from 'src/session/clientStatus';
import type {Client} from 'src/storage/profile';
import {clientText} from 'src/text/clients';
import {formatRate} from 'src/text/units';
import type {ColorName} from 'src/theme/palette';

const CARD_COLORS: Record<ClientStatus, ColorName> = {
  connected: 'accentContainer',
  paused: 'warningContainer',
  needsConfiguration: 'warningContainer',
  disabled: 'surface',
  offline: 'surface',
  ready: 'surface',
};

type ClientProps = {client: Client};

function LiveRates({client}: ClientProps): ReactElement {
  const rates = useAppSelector(state => {
    const {txRate, rxRate} = selectPeerStats(state, client);
    return clientText.describeDirections(
      formatRate(txRate),
      formatRate(rxRate),
    );
  });
  return <Caption>{rates}</Caption>;
}

export function ClientStatusCard({client}: ClientProps): ReactElement {
  const status = useAppSelector(state => selectClientStatus(state, client));
  return (
    <Card color={CARD_COLORS[status]} style={styles.card}>
      <ClientAvatar client={client} backgroundColor="background" />
      <View testID="client-status" style={styles.text}>
        <AppText variant="row" accessibilityLiveRegion="polite">
          {clientText.statuses[status]}
        </AppText>
        {status === 'connected' ? (
          <LiveRates client={client} />
        ) : (
          <Caption>{clientText.statusHints[status]}</Caption>
        )}
        {status === 'paused' && (
          <PillRow style={styles.resume}>
            <ResumePill client={client} />
          </PillRow>
        )}
      </View>
      <ClientSwitch client={client} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {flexDirection: 'row', alignItems: 'flex-start', gap: 12},
  text: {flex: 1, alignSelf: 'center', gap: 1},
  resume: {marginTop: 4, marginBottom: -4},
});
