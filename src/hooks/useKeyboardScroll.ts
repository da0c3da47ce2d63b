import {type RefObject, createContext, useCallback, useRef} from 'react';
import {Keyboard, type ScrollView, type View} from 'react-native';

type FocusedFieldSetter = (field: View | null) => void;

/** Lets a field tell the enclosing screen that it has the focus. */
export const FocusedFieldContext = createContext<FocusedFieldSetter>(() => {});

type KeyboardScroll = {
  scrollViewRef: RefObject<ScrollView | null>;
  contentRef: RefObject<View | null>;
  setFocusedField: FocusedFieldSetter;
  /** Call when the keyboard has resized the scroll view. */
  scrollToFocusedField: () => void;
};

/**
 * Scrolls the focused field to the top while the keyboard is open. Android
 * reveals only the input itself, and leaves the error below it covered.
 */
export function useKeyboardScroll(): KeyboardScroll {
  const scrollViewRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null);
  const fieldRef = useRef<View>(null);

  const scrollToFocusedField = useCallback(() => {
    if (Keyboard.isVisible() && contentRef.current) {
      fieldRef.current?.measureLayout(contentRef.current, (_x, y) => {
        scrollViewRef.current?.scrollTo({y});
      });
    }
  }, []);

  const setFocusedField = useCallback<FocusedFieldSetter>(
    field => {
      fieldRef.current = field;
      scrollToFocusedField();
    },
    [scrollToFocusedField],
  );

  return {scrollViewRef, contentRef, setFocusedField, scrollToFocusedField};
}
