import type {ReactElement} from 'react';
import {ScrollView, StyleSheet, View} from 'react-native';

import {
  FocusedFieldContext,
  useKeyboardScroll,
} from 'src/hooks/useKeyboardScroll';
import {GUTTER} from 'src/theme/metrics';

import {ScreenFrame, type ScreenFrameProps} from './ScreenFrame';

type ScreenProps = ScreenFrameProps & {
  /** The vertical space between children. */
  gap?: number;
};

/** A header, scrolling content within the gutters, and a bottom action. */
export function Screen({
  children,
  gap = 12,
  ...frameProps
}: ScreenProps): ReactElement {
  const {scrollViewRef, contentRef, setFocusedField, scrollToFocusedField} =
    useKeyboardScroll();

  return (
    <ScreenFrame {...frameProps}>
      <ScrollView
        ref={scrollViewRef}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.scrollContent}
        onLayout={scrollToFocusedField}>
        <View
          ref={contentRef}
          collapsable={false}
          style={[styles.content, {gap}]}>
          <FocusedFieldContext value={setFocusedField}>
            {children}
          </FocusedFieldContext>
        </View>
      </ScrollView>
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  scrollContent: {flexGrow: 1},
  content: {
    flexGrow: 1,
    paddingHorizontal: GUTTER,
    paddingTop: 2,
    paddingBottom: GUTTER,
  },
});
