import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import {TouchableRipple} from 'react-native-paper';

import {ActionIcon} from 'src/components/icons/ActionIcon';
import type {IconName} from 'src/components/icons/Icon';
import {MIN_TOUCH_SIZE} from 'src/theme/metrics';
import type {ColorName} from 'src/theme/palette';
import {usePalette} from 'src/theme/theme';

import type {ActionProps} from './actionProps';

type IconButtonProps = Omit<ActionProps, 'accessibilityLabel'> & {
  icon: IconName;
  color?: ColorName;
  isFilled?: boolean;
};

export function IconButton({
  label,
  onPress,
  icon,
  color = 'text',
  isFilled = false,
  isPending = false,
  isDisabled = false,
}: IconButtonProps): ReactElement {
  const palette = usePalette();
  return (
    <TouchableRipple
      borderless
      role="button"
      aria-label={label}
      aria-busy={isPending}
      disabled={isDisabled || isPending}
      onPress={onPress}
      style={[
        styles.button,
        isFilled && {backgroundColor: palette.surface},
        isDisabled && styles.disabled,
      ]}>
      <ActionIcon icon={icon} size={24} color={color} isPending={isPending} />
    </TouchableRipple>
  );
}

const styles = StyleSheet.create({
  button: {
    alignItems: 'center',
    justifyContent: 'center',
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    borderRadius: MIN_TOUCH_SIZE / 2,
  },
  disabled: {opacity: 0.45},
});
