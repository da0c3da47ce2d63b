import {type ReactElement, type ReactNode, type Ref, useState} from 'react';
import {StyleSheet, TextInput, type TextInputProps, View} from 'react-native';

import {CONTROL_HEIGHT, GUTTER, RADII} from 'src/theme/metrics';
import type {ColorName} from 'src/theme/palette';
import {usePalette} from 'src/theme/theme';
import {TEXT_STYLES} from 'src/theme/typography';

export type TextBoxProps = Omit<TextInputProps, 'style' | 'editable'> & {
  label: string;
  leading?: ReactNode;
  trailing?: ReactNode;
  /** For text that is read character by character. */
  isCode?: boolean;
  hasError?: boolean;
  isDisabled?: boolean;
  ref?: Ref<TextInput>;
};

/** A filled text input without a visible label. */
export function TextBox({
  label,
  leading,
  trailing,
  isCode = false,
  hasError = false,
  isDisabled = false,
  onFocus,
  onBlur,
  ...inputProps
}: TextBoxProps): ReactElement {
  const palette = usePalette();
  const [isFocused, setIsFocused] = useState(false);
  const validBorderColor: ColorName = isFocused ? 'text' : 'surface';

  return (
    <View
      style={[
        styles.box,
        {
          backgroundColor: palette.surface,
          borderColor: palette[hasError ? 'error' : validBorderColor],
        },
      ]}>
      {leading}
      <TextInput
        aria-label={label}
        aria-disabled={isDisabled}
        editable={!isDisabled}
        autoComplete="off"
        importantForAutofill="no"
        cursorColor={palette.accent}
        selectionHandleColor={palette.accent}
        selectionColor={`${palette.accent}55`}
        placeholderTextColor={palette.secondaryText}
        {...inputProps}
        onFocus={event => {
          setIsFocused(true);
          onFocus?.(event);
        }}
        onBlur={event => {
          setIsFocused(false);
          onBlur?.(event);
        }}
        style={[
          styles.input,
          isCode && styles.code,
          {color: isDisabled ? palette.secondaryText : palette.text},
        ]}
      />
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  box: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    paddingLeft: GUTTER - 2,
    paddingRight: 6,
    borderWidth: 1.5,
    borderRadius: RADII.field,
  },
  input: {
    ...TEXT_STYLES.input,
    flexBasis: 80,
    flexGrow: 1,
    minWidth: 0,
    minHeight: CONTROL_HEIGHT - 3,
    paddingHorizontal: 0,
    // The border of `box` is the focus indicator.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  // Wide enough for a generated passphrase.
  code: {fontFamily: TEXT_STYLES.code.fontFamily, fontSize: 14, flexBasis: 160},
});
