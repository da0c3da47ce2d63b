import {Inter_400Regular} from '@expo-google-fonts/inter/400Regular';
import {Inter_500Medium} from '@expo-google-fonts/inter/500Medium';
import {Inter_600SemiBold} from '@expo-google-fonts/inter/600SemiBold';
import {Inter_700Bold} from '@expo-google-fonts/inter/700Bold';
import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import type {TextStyle} from 'react-native';

export const FONT_ASSETS = {
  Inter_400Regular,
  Inter_500Medium,
  Inter_600SemiBold,
  Inter_700Bold,
  ...MaterialCommunityIcons.font,
};

// Each weight is a family of its own. A `fontWeight` above 400 would make
// Android fall back to the system font.
const REGULAR = {fontFamily: 'Inter_400Regular', fontWeight: '400'} as const;
const MEDIUM = {fontFamily: 'Inter_500Medium', fontWeight: '400'} as const;
const SEMI_BOLD = {fontFamily: 'Inter_600SemiBold', fontWeight: '400'} as const;
const BOLD = {fontFamily: 'Inter_700Bold', fontWeight: '400'} as const;

export const BASE_FONT = {...REGULAR, letterSpacing: 0};

export const TEXT_STYLES = {
  rate: {
    ...SEMI_BOLD,
    fontSize: 30,
    lineHeight: 36,
    letterSpacing: -0.8,
    fontVariant: ['tabular-nums'],
  },
  title: {...SEMI_BOLD, fontSize: 24, lineHeight: 29, letterSpacing: -0.5},
  section: {...BOLD, fontSize: 16, lineHeight: 22, letterSpacing: -0.3},
  row: {...SEMI_BOLD, fontSize: 16, lineHeight: 22, letterSpacing: -0.2},
  input: {...REGULAR, fontSize: 16},
  label: {...MEDIUM, fontSize: 14, lineHeight: 20, letterSpacing: -0.1},
  body: {...REGULAR, fontSize: 14, lineHeight: 20, letterSpacing: -0.1},
  chip: {...SEMI_BOLD, fontSize: 13, lineHeight: 18, letterSpacing: -0.1},
  caption: {...REGULAR, fontSize: 13, lineHeight: 18, letterSpacing: -0.1},
  code: {fontFamily: 'monospace', fontSize: 12, lineHeight: 17},
} satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof TEXT_STYLES;
