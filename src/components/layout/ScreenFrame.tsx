import type {ReactElement, ReactNode} from 'react';
import {KeyboardAvoidingView, StyleSheet, View} from 'react-native';
import {SafeAreaView} from 'react-native-safe-area-context';

import {SnackbarHost} from 'src/components/feedback/SnackbarHost';
import {useIsWindowShort} from 'src/hooks/useIsWindowShort';
import {GUTTER, MAX_CONTENT_WIDTH} from 'src/theme/metrics';
import type {ColorName} from 'src/theme/palette';
import {usePalette} from 'src/theme/theme';

import {ScreenHeader} from './ScreenHeader';

export type ScreenFrameProps = {
  children: ReactNode;
  /** Without a title the screen has no header. */
  title?: string;
  hasBackButton?: boolean;
  headerAction?: ReactNode;
  /** Stays at the bottom, above the keyboard. A short window has it in the header. */
  footer?: ReactNode;
  backgroundColor?: ColorName;
};

/** The frame for content that scrolls by itself, such as a list. */
export function ScreenFrame({
  children,
  title,
  hasBackButton = true,
  headerAction,
  footer,
  backgroundColor = 'background',
}: ScreenFrameProps): ReactElement {
  const palette = usePalette();
  const isFooterInHeader = useIsWindowShort() && title !== undefined;
  return (
    <SafeAreaView
      style={[styles.fill, {backgroundColor: palette[backgroundColor]}]}>
      {/* An edge-to-edge window does not resize for the keyboard. */}
      <KeyboardAvoidingView behavior="padding" style={styles.column}>
        {title !== undefined && (
          <ScreenHeader title={title} hasBackButton={hasBackButton}>
            {headerAction}
            {footer && isFooterInHeader ? (
              <View style={styles.inlineFooter}>{footer}</View>
            ) : null}
          </ScreenHeader>
        )}
        <View style={styles.fill}>
          {children}
          <SnackbarHost />
        </View>
        {footer && !isFooterInHeader ? (
          <View style={styles.footer}>{footer}</View>
        ) : null}
      </KeyboardAvoidingView>
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({
  fill: {flex: 1},
  column: {
    flex: 1,
    alignSelf: 'center',
    width: '100%',
    maxWidth: MAX_CONTENT_WIDTH,
  },
  inlineFooter: {minWidth: 160, maxWidth: '55%', marginLeft: 8},
  footer: {
    gap: 4,
    paddingHorizontal: GUTTER,
    paddingTop: 8,
    paddingBottom: GUTTER,
  },
});
