import {useIsFocused} from '@react-navigation/native';
import {type ReactElement, useContext} from 'react';
import {StyleSheet} from 'react-native';
import {Snackbar} from 'react-native-paper';

import {SnackbarMessageContext, useSnackbar} from 'src/hooks/useSnackbar';
import {commonText} from 'src/text/common';
import {GUTTER, MIN_TOUCH_SIZE, RADII} from 'src/theme/metrics';
import {usePalette} from 'src/theme/theme';
import {TEXT_STYLES} from 'src/theme/typography';

const RESULT_DURATION_MS = 4_000;
const ERROR_DURATION_MS = 12_000;

/** Shows the current message on the focused screen, above its footer. */
export function SnackbarHost(): ReactElement | null {
  const message = useContext(SnackbarMessageContext);
  const {hideMessage} = useSnackbar();
  const isFocused = useIsFocused();
  const palette = usePalette();

  if (message === null || !isFocused) {
    return null;
  }
  const dismissAction = {
    label: commonText.acknowledge,
    textColor: palette.background,
    labelStyle: TEXT_STYLES.chip,
    contentStyle: styles.action,
  };
  return (
    <Snackbar
      key={message.text}
      visible
      duration={message.isError ? ERROR_DURATION_MS : RESULT_DURATION_MS}
      action={message.isError ? dismissAction : undefined}
      onDismiss={hideMessage}
      wrapperStyle={styles.wrapper}
      style={styles.snackbar}>
      {message.text}
    </Snackbar>
  );
}

const styles = StyleSheet.create({
  // The screen has already applied the safe area insets.
  wrapper: {paddingBottom: 0, paddingHorizontal: 0},
  action: {minHeight: MIN_TOUCH_SIZE},
  snackbar: {marginHorizontal: GUTTER, borderRadius: RADII.button},
});
