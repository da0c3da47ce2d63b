import type {ReactElement, ReactNode} from 'react';
import {StyleSheet, type TextProps} from 'react-native';
import {Text} from 'react-native-paper';

import type {ColorName} from 'src/theme/palette';
import {usePalette} from 'src/theme/theme';
import {TEXT_STYLES, type TextVariant} from 'src/theme/typography';

/** Large type grows less than body text, as in Android 14's own scaling. */
const MAX_FONT_SCALES: Partial<Record<TextVariant, number>> = {title: 1.5};

type AppTextProps = TextProps & {
  children: ReactNode;
  variant?: TextVariant;
  color?: ColorName;
  isCentered?: boolean;
};

export function AppText({
  variant = 'body',
  color = 'text',
  isCentered = false,
  style,
  ...textProps
}: AppTextProps): ReactElement {
  const palette = usePalette();
  return (
    <Text
      maxFontSizeMultiplier={MAX_FONT_SCALES[variant]}
      {...textProps}
      style={[
        styles.text,
        TEXT_STYLES[variant],
        {color: palette[color]},
        isCentered && styles.centered,
        style,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  text: {flexShrink: 1},
  centered: {textAlign: 'center'},
});
