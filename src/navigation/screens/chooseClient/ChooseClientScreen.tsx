import {StackActions, useNavigation} from '@react-navigation/native';
import {type ReactElement, memo} from 'react';
import {StyleSheet, View} from 'react-native';
import {TouchableRipple} from 'react-native-paper';

import {ClientList} from 'src/components/clients/ClientList';
import {ClientSummary} from 'src/components/clients/ClientSummary';
import {Icon} from 'src/components/icons/Icon';
import {ScreenFrame} from 'src/components/layout/ScreenFrame';
import {Caption} from 'src/components/text/Caption';
import {useAppSelector} from 'src/hooks/useAppSelector';
import {selectClients} from 'src/redux/clientSelectors';
import type {Client} from 'src/storage/profile';
import {guideText} from 'src/text/guide';
import {GUTTER} from 'src/theme/metrics';

type ChoiceRowProps = {client: Client};

const ChoiceRow = memo(function ChoiceRow({
  client,
}: ChoiceRowProps): ReactElement {
  const navigation = useNavigation();
  // The guide replaces this screen, so that its Done leads to Home.
  const openGuide = (): void =>
    navigation.dispatch(
      StackActions.replace('ConnectGuide', {clientId: client.id}),
    );
  return (
    <TouchableRipple role="button" onPress={openGuide}>
      <View style={styles.row}>
        <ClientSummary client={client} />
        <Icon name="chevron-right" color="secondaryText" />
      </View>
    </TouchableRipple>
  );
});

export function ChooseClientScreen(): ReactElement {
  const clients = useAppSelector(selectClients);
  return (
    <ScreenFrame title={guideText.chooseTitle}>
      <ClientList
        clients={clients}
        header={<Caption>{guideText.chooseHint}</Caption>}
        RowComponent={ChoiceRow}
      />
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: GUTTER,
    paddingVertical: 14,
  },
});
