import {useFonts} from 'expo-font';
import type {ReactElement} from 'react';
import {GestureHandlerRootView} from 'react-native-gesture-handler';
import {SafeAreaProvider} from 'react-native-safe-area-context';
import {Provider as StoreProvider} from 'react-redux';

import {SnackbarProvider} from 'src/components/feedback/SnackbarProvider';
import {ThemeProvider} from 'src/components/layout/ThemeProvider';
import {RuntimeContext} from 'src/hooks/useRuntime';
import {RootNavigator} from 'src/navigation/RootNavigator';
import type {Runtime} from 'src/runtime/createRuntime';
import {FONT_ASSETS} from 'src/theme/typography';

type AppProps = {runtime: Runtime};

/** A view of `runtime`. Mounting or unmounting it never affects a session. */
export function App({runtime}: AppProps): ReactElement | null {
  const [areFontsLoaded, fontError] = useFonts(FONT_ASSETS);
  // The splash screen stays until the first view is rendered.
  if (!areFontsLoaded && fontError === null) {
    return null;
  }

  return (
    <GestureHandlerRootView>
      <SafeAreaProvider testID="safe-area">
        <RuntimeContext value={runtime}>
          <StoreProvider store={runtime.store}>
            <ThemeProvider>
              <SnackbarProvider>
                <RootNavigator />
              </SnackbarProvider>
            </ThemeProvider>
          </StoreProvider>
        </RuntimeContext>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
