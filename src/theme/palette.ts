export const LIGHT_PALETTE = {
  background: '#FFFFFF',
  surface: '#F5F6F8',
  dialog: '#FFFFFF',
  text: '#17181B',
  secondaryText: '#5F6B82',
  divider: '#E5E5E5',
  switchTrack: '#8A93A5',
  accent: '#C72C86',
  accentContainer: '#F6EDFF',
  // `accent` is just below a contrast of 4.5 on `accentContainer`.
  accentText: '#B02175',
  info: '#0B7FA6',
  infoContainer: '#DFF9FF',
  indigo: '#4B55C4',
  indigoContainer: '#DEE2FF',
  success: '#1FA45B',
  successContainer: '#E6F7EC',
  warning: '#A15C00',
  warningContainer: '#FCF2E3',
  error: '#C62836',
  errorContainer: '#FDECEE',
};

export type Palette = typeof LIGHT_PALETTE;
export type ColorName = keyof Palette;

export const DARK_PALETTE: Palette = {
  background: '#111216',
  surface: '#1D1F25',
  dialog: '#24262D',
  text: '#F5F6F8',
  secondaryText: '#9AA3B5',
  divider: '#2B2E36',
  switchTrack: '#626A7A',
  accent: '#F072BA',
  accentContainer: '#281C36',
  accentText: '#F072BA',
  info: '#56CCF2',
  infoContainer: '#102A33',
  indigo: '#A3ACFF',
  indigoContainer: '#1F2344',
  success: '#4CD08A',
  successContainer: '#12291D',
  warning: '#F2B457',
  warningContainer: '#2E2412',
  error: '#FF8A92',
  errorContainer: '#34191D',
};

/** Scanners expect dark modules on white, so these ignore the color scheme. */
export const QR_CODE_COLORS = {foreground: '#000000', background: '#FFFFFF'};

/** A foreground color with the container color that it is drawn on. */
export const TONES = {
  neutral: {foreground: 'secondaryText', container: 'surface'},
  accent: {foreground: 'accent', container: 'accentContainer'},
  info: {foreground: 'info', container: 'infoContainer'},
  indigo: {foreground: 'indigo', container: 'indigoContainer'},
  success: {foreground: 'success', container: 'successContainer'},
  warning: {foreground: 'warning', container: 'warningContainer'},
  error: {foreground: 'error', container: 'errorContainer'},
} as const satisfies Record<
  string,
  {foreground: ColorName; container: ColorName}
>;

export type Tone = keyof typeof TONES;
