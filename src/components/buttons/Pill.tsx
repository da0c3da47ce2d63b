import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {TouchableRipple} from 'react-native-paper';

import {ActionIcon} from 'src/components/icons/ActionIcon';
import {AppText} from 'src/components/text/AppText';
import {MIN_TOUCH_SIZE, RADII} from 'src/theme/metrics';
import type {ColorName} from 'src/theme/palette';
import {usePalette} from 'src/theme/theme';

import type {ActionProps} from './actionProps';

const VARIANT_COLORS = {
  primary: {label: 'background', container: 'text'},
  secondary: {label: 'text', container: 'surface'},
  /** For a pill on a colored container. */
  inset: {label: 'text', container: 'background'},
} satisfies Record<string, {label: ColorName; container: ColorName}>;

type PillProps = ActionProps & {
  variant?: keyof typeof VARIANT_COLORS;
  /** When defined, the pill is a radio button. */
  isSelected?: boolean;
};

/** A compact action or option. Unlike Paper's Chip, its label can wrap. */
export function Pill({
  label,
  onPress,
  icon,
  variant = 'secondary',
  isSelected,
  isPending = false,
  isDisabled = false,
  accessibilityLabel = label,
}: PillProps): ReactElement {
  const palette = usePalette();
  const colors = VARIANT_COLORS[isSelected ? 'primary' : variant];

  return (
    <TouchableRipple
      borderless
      role={isSelected === undefined ? 'button' : 'radio'}
      aria-label={accessibilityLabel}
      aria-checked={isSelected}
      aria-busy={isPending}
      disabled={isDisabled || isPending}
      rippleColor={`${palette[colors.label]}22`}
      onPress={onPress}
      style={[styles.touchTarget, isDisabled && styles.disabled]}>
      <View style={[styles.pill, {backgroundColor: palette[colors.container]}]}>
        <ActionIcon
          icon={icon}
          size={18}
          color={colors.label}
          isPending={isPending}
        />
        <AppText variant="label" color={colors.label} isCentered>
          {label}
        </AppText>
      </View>
    </TouchableRipple>
  );
}

const styles = StyleSheet.create({
  touchTarget: {
    minHeight: MIN_TOUCH_SIZE,
    maxWidth: '100%',
    paddingVertical: 4,
    borderRadius: RADII.pill,
  },
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    minHeight: 40,
    paddingHorizontal: 16,
    paddingVertical: 8,
    borderRadius: RADII.pill,
  },
  disabled: {opacity: 0.45},
});
