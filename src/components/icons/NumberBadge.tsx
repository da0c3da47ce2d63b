import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';

import {AppText} from 'src/components/text/AppText';
import {usePalette} from 'src/theme/theme';

type NumberBadgeProps = {value: number};

export function NumberBadge({value}: NumberBadgeProps): ReactElement {
  const palette = usePalette();
  return (
    <View
      aria-hidden
      style={[styles.badge, {backgroundColor: palette.accentContainer}]}>
      <AppText variant="chip" color="accentText">
        {value}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    alignItems: 'center',
    justifyContent: 'center',
    alignSelf: 'flex-start',
    minWidth: 26,
    minHeight: 26,
    paddingHorizontal: 5,
    borderRadius: 18,
  },
});
