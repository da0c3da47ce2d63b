import {StatusBar} from 'expo-status-bar';
import {type ReactElement, type ReactNode, useEffect, useState} from 'react';
import {AccessibilityInfo, useColorScheme} from 'react-native';
import {PaperProvider} from 'react-native-paper';

import {MotionReducedContext} from 'src/hooks/useIsMotionReduced';
import {DARK_THEME, LIGHT_THEME} from 'src/theme/theme';

type ThemeProviderProps = {children: ReactNode};

function useReduceMotionSetting(): boolean {
  // Nothing moves until the setting is known.
  const [isEnabled, setIsEnabled] = useState(true);
  useEffect(() => {
    void AccessibilityInfo.isReduceMotionEnabled().then(setIsEnabled);
    const subscription = AccessibilityInfo.addEventListener(
      'reduceMotionChanged',
      setIsEnabled,
    );
    return () => subscription.remove();
  }, []);
  return isEnabled;
}

/** Follows the system's color scheme and its reduced motion setting. */
export function ThemeProvider({children}: ThemeProviderProps): ReactElement {
  const isDark = useColorScheme() === 'dark';
  const isMotionReduced = useReduceMotionSetting();

  return (
    <PaperProvider theme={isDark ? DARK_THEME : LIGHT_THEME}>
      <StatusBar style={isDark ? 'light' : 'dark'} />
      <MotionReducedContext value={isMotionReduced}>
        {children}
      </MotionReducedContext>
    </PaperProvider>
  );
}
