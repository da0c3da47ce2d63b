import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';

import {type ColorName, TONES, type Tone} from 'src/theme/palette';
import {usePalette} from 'src/theme/theme';

import {Icon, type IconName} from './Icon';

type IconTileProps = {
  icon: IconName;
  tone?: Tone;
  size?: number;
  isRound?: boolean;
  /** Defaults to the container color of `tone`. */
  backgroundColor?: ColorName;
};

export function IconTile({
  icon,
  tone = 'accent',
  size = 46,
  isRound = false,
  backgroundColor = TONES[tone].container,
}: IconTileProps): ReactElement {
  const palette = usePalette();
  return (
    <View
      style={[
        styles.tile,
        {
          width: size,
          height: size,
          borderRadius: size * (isRound ? 0.5 : 0.3),
          backgroundColor: palette[backgroundColor],
        },
      ]}>
      <Icon
        name={icon}
        size={Math.round(size / 2)}
        color={TONES[tone].foreground}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {alignItems: 'center', justifyContent: 'center'},
});
