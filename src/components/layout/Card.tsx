import type {ReactElement} from 'react';
import {StyleSheet, View, type ViewProps} from 'react-native';

import {GUTTER, RADII} from 'src/theme/metrics';
import type {ColorName} from 'src/theme/palette';
import {usePalette} from 'src/theme/theme';

type CardProps = ViewProps & {
  /** Without a color the card is outlined. */
  color?: ColorName;
};

export function Card({color, style, ...viewProps}: CardProps): ReactElement {
  const palette = usePalette();
  const colorStyle = color
    ? {backgroundColor: palette[color]}
    : {borderWidth: 1, borderColor: palette.divider};
  return <View {...viewProps} style={[styles.card, colorStyle, style]} />;
}

const styles = StyleSheet.create({
  card: {padding: GUTTER, borderRadius: RADII.card, overflow: 'hidden'},
});
