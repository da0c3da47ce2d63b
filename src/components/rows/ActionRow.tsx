import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {TouchableRipple} from 'react-native-paper';

import {Icon, type IconName} from 'src/components/icons/Icon';
import {IconTile} from 'src/components/icons/IconTile';
import {GUTTER} from 'src/theme/metrics';
import type {Tone} from 'src/theme/palette';

import {RowText} from './RowText';

type ActionRowProps = {
  icon: IconName;
  title: string;
  onPress: () => void;
  caption?: string;
  /** Draws the icon on a tile of this tone. */
  tone?: Tone;
  /** Adds a chevron: the row opens another screen. */
  isLink?: boolean;
  isDestructive?: boolean;
  isDisabled?: boolean;
};

export function ActionRow({
  icon,
  title,
  onPress,
  caption,
  tone,
  isLink = false,
  isDestructive = false,
  isDisabled = false,
}: ActionRowProps): ReactElement {
  const color = isDestructive ? 'error' : 'text';
  return (
    <TouchableRipple
      role="button"
      aria-label={caption ? `${title}, ${caption}` : title}
      disabled={isDisabled}
      onPress={onPress}
      style={[styles.touchTarget, isDisabled && styles.disabled]}>
      <View style={styles.row}>
        {tone ? (
          <IconTile icon={icon} tone={tone} />
        ) : (
          <Icon name={icon} color={color} />
        )}
        <RowText title={title} caption={caption} titleColor={color} />
        {isLink && <Icon name="chevron-right" color="secondaryText" />}
      </View>
    </TouchableRipple>
  );
}

const styles = StyleSheet.create({
  // The ripple reaches the edges of the screen.
  touchTarget: {marginHorizontal: -GUTTER, paddingHorizontal: GUTTER},
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 14,
    paddingVertical: 14,
  },
  disabled: {opacity: 0.45},
});
