import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {TouchableRipple} from 'react-native-paper';

import {ExportFeedback} from 'src/components/export/ExportFeedback';
import {useExportFlow} from 'src/components/export/useExportFlow';
import {ActionIcon} from 'src/components/icons/ActionIcon';
import {Section} from 'src/components/layout/Section';
import {ActionRow} from 'src/components/rows/ActionRow';
import {AppText} from 'src/components/text/AppText';
import type {Client} from 'src/storage/profile';
import {clientDetailText} from 'src/text/clientDetail';
import {exportText} from 'src/text/exports';
import {RADII} from 'src/theme/metrics';
import {usePalette} from 'src/theme/theme';

const EXPORT_TILES = [
  {kind: 'qrCode', icon: 'qrcode'},
  {kind: 'save', icon: 'tray-arrow-down'},
  {kind: 'share', icon: 'share-variant-outline'},
] as const;

type ConfigurationSectionProps = {client: Client};

export function ConfigurationSection({
  client,
}: ConfigurationSectionProps): ReactElement {
  const palette = usePalette();
  const navigation = useNavigation();
  const flow = useExportFlow(client.id);

  return (
    <Section title={clientDetailText.configuration}>
      <View style={styles.tiles}>
        {EXPORT_TILES.map(({kind, icon}) => (
          <TouchableRipple
            key={kind}
            borderless
            role="button"
            aria-label={exportText.actions[kind]}
            aria-busy={flow.pendingKind === kind}
            onPress={() => flow.requestExport(kind)}
            style={[styles.tile, {backgroundColor: palette.surface}]}>
            <View style={styles.tileContent}>
              <ActionIcon
                icon={icon}
                size={26}
                color="accent"
                isPending={flow.pendingKind === kind}
              />
              <AppText variant="label">{exportText.actions[kind]}</AppText>
            </View>
          </TouchableRipple>
        ))}
      </View>
      <ExportFeedback flow={flow} clientName={client.name} />
      <ActionRow
        isLink
        icon="format-list-numbered"
        tone="info"
        title={clientDetailText.guideTitle}
        caption={clientDetailText.guideCaption}
        onPress={() =>
          navigation.navigate('ConnectGuide', {clientId: client.id})
        }
      />
    </Section>
  );
}

const styles = StyleSheet.create({
  tiles: {flexDirection: 'row', flexWrap: 'wrap', gap: 8},
  tile: {flexGrow: 1, minWidth: '31%', borderRadius: RADII.field},
  tileContent: {
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: 8,
    paddingVertical: 16,
  },
});
