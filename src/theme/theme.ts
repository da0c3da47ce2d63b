import {
  DefaultTheme,
  type MD3Theme,
  configureFonts,
  useTheme,
} from 'react-native-paper';

import {DARK_PALETTE, LIGHT_PALETTE, type Palette} from './palette';
import {BASE_FONT} from './typography';

export type AppTheme = MD3Theme & {palette: Palette};

// DefaultTheme is the light MD3 theme. Importing MD3DarkTheme would bundle all
// of Paper, because Paper's Babel plugin cannot resolve that name.
function createTheme(palette: Palette, isDark: boolean): AppTheme {
  return {
    ...DefaultTheme,
    dark: isDark,
    palette,
    fonts: configureFonts({config: BASE_FONT}),
    colors: {
      ...DefaultTheme.colors,
      primary: palette.text,
      onPrimary: palette.background,
      background: palette.background,
      onBackground: palette.text,
      surface: palette.background,
      onSurface: palette.text,
      surfaceVariant: palette.surface,
      onSurfaceVariant: palette.secondaryText,
      surfaceDisabled: palette.divider,
      onSurfaceDisabled: palette.secondaryText,
      inverseSurface: palette.text,
      inverseOnSurface: palette.background,
      outlineVariant: palette.divider,
      error: palette.error,
      backdrop: 'rgba(0, 0, 0, 0.55)',
    },
  };
}

export const LIGHT_THEME = createTheme(LIGHT_PALETTE, false);
export const DARK_THEME = createTheme(DARK_PALETTE, true);

export function usePalette(): Palette {
  return useTheme<AppTheme>().palette;
}
