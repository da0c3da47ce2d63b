import type {ReactElement} from 'react';
import {FlatList, StyleSheet} from 'react-native';
import {Divider} from 'react-native-paper';

import {Button} from 'src/components/buttons/Button';
import {ScreenFrame} from 'src/components/layout/ScreenFrame';
import {ActionRow} from 'src/components/rows/ActionRow';
import {AppText} from 'src/components/text/AppText';
import {useAppSelector} from 'src/hooks/useAppSelector';
import type {ScreenProps} from 'src/navigation/routes';
import {selectClients} from 'src/redux/clientSelectors';
import {diagnosticsText} from 'src/text/diagnostics';
import {GUTTER} from 'src/theme/metrics';

import {ChecksSection} from './ChecksSection';
import {ClientCheckRow} from './ClientCheckRow';
import {DropsSection} from './DropsSection';
import {useDevicePolling} from './useDevicePolling';

function Separator(): ReactElement {
  return <Divider bold />;
}

export function DiagnosticsScreen({
  navigation,
}: ScreenProps<'Diagnostics'>): ReactElement {
  const clients = useAppSelector(selectClients);
  useDevicePolling();

  return (
    <ScreenFrame
      title={diagnosticsText.title}
      footer={
        <Button
          icon="share-variant-outline"
          label={diagnosticsText.shareReport}
          onPress={() => navigation.navigate('Report')}
        />
      }>
      <FlatList
        data={clients}
        keyExtractor={client => client.id}
        renderItem={({item}) => <ClientCheckRow client={item} />}
        ItemSeparatorComponent={Separator}
        ListHeaderComponent={
          <>
            <ChecksSection />
            <AppText role="heading" variant="section" style={styles.heading}>
              {diagnosticsText.clientsSection}
            </AppText>
          </>
        }
        ListEmptyComponent={
          <ActionRow
            isLink
            icon="plus"
            tone="accent"
            {...diagnosticsText.noClients}
            onPress={() => navigation.navigate('AddClient')}
          />
        }
        ListFooterComponent={DropsSection}
        ListFooterComponentStyle={styles.footer}
        windowSize={5}
        contentContainerStyle={styles.content}
      />
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  content: {paddingHorizontal: GUTTER, paddingBottom: 8},
  heading: {marginTop: 20},
  footer: {marginTop: 12},
});
