import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';

import {Switch} from 'src/components/inputs/Switch';
import {Card} from 'src/components/layout/Card';
import {AppText} from 'src/components/text/AppText';
import {Caption} from 'src/components/text/Caption';
import {guideText} from 'src/text/guide';

type WorkVpnOptionProps = {
  isOn: boolean;
  onChange: (isOn: boolean) => void;
};

export function WorkVpnOption(switchProps: WorkVpnOptionProps): ReactElement {
  const {title, caption} = guideText.workVpn;
  return (
    <Card style={styles.card}>
      <View style={styles.row}>
        <AppText variant="label" style={styles.title}>
          {title}
        </AppText>
        <Switch label={title} {...switchProps} />
      </View>
      <Caption>{caption}</Caption>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {paddingTop: 2, paddingBottom: 12, paddingHorizontal: 14},
  row: {flexDirection: 'row', alignItems: 'center', gap: 8, marginBottom: -4},
  title: {flex: 1},
});
