import type {ReactElement} from 'react';
import {ActivityIndicator, View} from 'react-native';

import type {ColorName} from 'src/theme/palette';
import {usePalette} from 'src/theme/theme';

type SpinnerProps = {
  size?: number;
  color?: ColorName;
};

/** Decorative: the text or control beside it says what is pending. */
export function Spinner({
  size = 20,
  color = 'accent',
}: SpinnerProps): ReactElement {
  const palette = usePalette();
  return (
    <View aria-hidden>
      <ActivityIndicator size={size} color={palette[color]} />
    </View>
  );
}
