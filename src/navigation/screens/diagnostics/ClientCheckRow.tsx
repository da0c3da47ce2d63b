import {StackActions, useNavigation} from '@react-navigation/native';
import {type ReactElement, memo} from 'react';
import {StyleSheet, View} from 'react-native';

import {Pill} from 'src/components/buttons/Pill';
import {PillRow} from 'src/components/buttons/PillRow';
import {ClientSummary} from 'src/components/clients/ClientSummary';
import {ClientSwitch} from 'src/components/clients/ClientSwitch';
import {ResumePill} from 'src/components/clients/ResumePill';
import {useAppSelector} from 'src/hooks/useAppSelector';
import {selectClientStatus} from 'src/redux/clientSelectors';
import type {Client} from 'src/storage/profile';
import {diagnosticsText} from 'src/text/diagnostics';

type ClientCheckRowProps = {client: Client};

/** A client's last handshake and status, with the action that gets it online. */
export const ClientCheckRow = memo(function ClientCheckRow({
  client,
}: ClientCheckRowProps): ReactElement {
  const navigation = useNavigation();
  const status = useAppSelector(state => selectClientStatus(state, client));
  const openGuide = (): void =>
    navigation.dispatch(
      StackActions.push('ConnectGuide', {clientId: client.id}),
    );

  return (
    <View style={styles.row}>
      <View style={styles.summary}>
        <ClientSummary client={client} />
        {status === 'disabled' && <ClientSwitch client={client} />}
      </View>
      {status === 'paused' && (
        <PillRow style={styles.fix}>
          <ResumePill client={client} />
        </PillRow>
      )}
      {(status === 'offline' || status === 'needsConfiguration') && (
        <PillRow style={styles.fix}>
          <Pill
            label={diagnosticsText.openGuide}
            accessibilityLabel={diagnosticsText.labelOpenGuide(client.name)}
            onPress={openGuide}
          />
        </PillRow>
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  row: {paddingVertical: 12},
  summary: {flexDirection: 'row', alignItems: 'center'},
  fix: {marginTop: 4, paddingLeft: 60},
});
