import {useNavigation} from '@react-navigation/native';
import {type ReactElement, memo} from 'react';
import {StyleSheet, View} from 'react-native';
import {TouchableRipple} from 'react-native-paper';

import {PillRow} from 'src/components/buttons/PillRow';
import {ClientSummary} from 'src/components/clients/ClientSummary';
import {ClientSwitch} from 'src/components/clients/ClientSwitch';
import {ResumePill} from 'src/components/clients/ResumePill';
import {useAppSelector} from 'src/hooks/useAppSelector';
import {selectClientStatus} from 'src/redux/clientSelectors';
import type {Client} from 'src/storage/profile';
import {GUTTER} from 'src/theme/metrics';

type ClientRowProps = {client: Client};

export const ClientRow = memo(function ClientRow({
  client,
}: ClientRowProps): ReactElement {
  const navigation = useNavigation();
  const isPaused = useAppSelector(
    state => selectClientStatus(state, client) === 'paused',
  );

  return (
    <View testID="client-row">
      {/* The switch is beside the button, so TalkBack can focus each. */}
      <View style={styles.row}>
        <TouchableRipple
          role="button"
          onPress={() =>
            navigation.navigate('ClientDetail', {clientId: client.id})
          }
          style={styles.summary}>
          <ClientSummary client={client} />
        </TouchableRipple>
        <ClientSwitch client={client} />
      </View>
      {isPaused && (
        <PillRow style={styles.resume}>
          <ResumePill client={client} />
        </PillRow>
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'center', paddingRight: GUTTER - 1},
  summary: {
    flex: 1,
    flexDirection: 'row',
    paddingLeft: GUTTER,
    paddingRight: 6,
    paddingVertical: 14,
  },
  resume: {marginTop: -8, marginBottom: 10, paddingLeft: 76},
});
