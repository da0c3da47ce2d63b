import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';

import {AppText} from 'src/components/text/AppText';

type ValueRowProps = {
  label: string;
  value: string;
  isCode?: boolean;
};

/** A label and its value, which moves below the label if both do not fit. */
export function ValueRow({
  label,
  value,
  isCode = false,
}: ValueRowProps): ReactElement {
  return (
    <View accessible style={styles.row}>
      <AppText color="secondaryText">{label}</AppText>
      <AppText variant={isCode ? 'code' : 'label'} style={styles.value}>
        {value}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: 16,
    rowGap: 4,
    paddingVertical: 13,
  },
  value: {maxWidth: '100%'},
});
