import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';

import {IconButton} from 'src/components/buttons/IconButton';
import {Screen} from 'src/components/layout/Screen';
import {useIsWindowShort} from 'src/hooks/useIsWindowShort';
import type {ScreenProps} from 'src/navigation/routes';
import {commonText} from 'src/text/common';
import {settingsText} from 'src/text/settings';

import {HomeLinks} from './HomeLinks';
import {SessionButton} from './SessionButton';
import {SessionDetails} from './SessionDetails';
import {StatusCard} from './StatusCard';

export function HomeScreen({navigation}: ScreenProps<'Home'>): ReactElement {
  const isWindowShort = useIsWindowShort();
  const columnStyle = isWindowShort && styles.column;

  return (
    <Screen
      title={commonText.appName}
      hasBackButton={false}
      headerAction={
        <IconButton
          isFilled
          icon="cog-outline"
          label={settingsText.title}
          onPress={() => navigation.navigate('Settings')}
        />
      }
      footer={<SessionButton />}>
      <View style={[styles.summary, isWindowShort && styles.row]}>
        <View style={columnStyle}>
          <StatusCard />
        </View>
        <View style={[styles.details, columnStyle]}>
          <SessionDetails />
        </View>
      </View>
      <HomeLinks />
    </Screen>
  );
}

const styles = StyleSheet.create({
  summary: {gap: 12},
  row: {flexDirection: 'row'},
  column: {flex: 1},
  details: {gap: 12},
});
