import {
  MD3DarkTheme,
  MD3LightTheme,
  type MD3Theme,
  configureFonts,
  useTheme,
} from 'react-native-paper';

import {DARK_PALETTE, LIGHT_PALETTE, type Palette} from './palette';
import {BASE_FONT} from './typography';

export type AppTheme = MD3Theme & {palette: Palette};

function createTheme(baseTheme: MD3Theme, palette: Palette): AppTheme {
  return {
    ...baseTheme,
    palette,
    fonts: configureFonts({config: BASE_FONT}),
    colors: {
      ...baseTheme.colors,
      primary: palette.text,
      onPrimary: palette.background,
      background: palette.background,
      onBackground: palette.text,
      surface: palette.background,
      onSurface: palette.text,
      surfaceVariant: palette.surface,
      onSurfaceVariant: palette.secondaryText,
      surfaceDisabled: palette.divider,
      inverseSurface: palette.text,
      inverseOnSurface: palette.background,
      outlineVariant: palette.divider,
      error: palette.error,
      backdrop: 'rgba(0, 0, 0, 0.55)',
    },
  };
}

export const LIGHT_THEME = createTheme(MD3LightTheme, LIGHT_PALETTE);
export const DARK_THEME = createTheme(MD3DarkTheme, DARK_PALETTE);

export function usePalette(): Palette {
  return useTheme<AppTheme>().palette;
}
