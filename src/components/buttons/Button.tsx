import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import {Button as PaperButton} from 'react-native-paper';

import {ActionIcon} from 'src/components/icons/ActionIcon';
import {CONTROL_HEIGHT, RADII} from 'src/theme/metrics';
import type {ColorName} from 'src/theme/palette';
import {usePalette} from 'src/theme/theme';
import {TEXT_STYLES} from 'src/theme/typography';

import type {ActionProps} from './actionProps';

type ButtonColors = {label: ColorName; container?: ColorName};

const VARIANT_COLORS = {
  primary: {label: 'background', container: 'text'},
  destructive: {label: 'background', container: 'error'},
  text: {label: 'text'},
} satisfies Record<string, ButtonColors>;

type ButtonProps = ActionProps & {variant?: keyof typeof VARIANT_COLORS};

/** The main action of a screen or dialog. Its label is limited to one line. */
export function Button({
  label,
  onPress,
  icon,
  variant = 'primary',
  isPending = false,
  isDisabled = false,
  accessibilityLabel = label,
}: ButtonProps): ReactElement {
  const palette = usePalette();
  const colors: ButtonColors = VARIANT_COLORS[variant];
  const renderIcon = (): ReactElement => (
    <ActionIcon
      icon={icon}
      size={20}
      color={isDisabled ? 'secondaryText' : colors.label}
      isPending={isPending}
    />
  );

  return (
    <PaperButton
      mode={colors.container ? 'contained' : 'text'}
      buttonColor={colors.container && palette[colors.container]}
      textColor={palette[colors.label]}
      icon={icon || isPending ? renderIcon : undefined}
      accessibilityLabel={accessibilityLabel}
      disabled={isDisabled}
      onPress={isPending ? undefined : onPress}
      style={styles.button}
      contentStyle={styles.content}
      labelStyle={styles.label}>
      {label}
    </PaperButton>
  );
}

const styles = StyleSheet.create({
  button: {borderRadius: RADII.button},
  content: {minHeight: CONTROL_HEIGHT},
  label: {...TEXT_STYLES.row, flexShrink: 1},
});
