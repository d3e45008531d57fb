import { useColorScheme, useWindowDimensions, type TextStyle } from 'react-native';

export const LIGHT_COLORS = {
  background: '#F1F3F7',
  surface: '#FFFFFF',
  surfaceMuted: '#E4E8F0',
  divider: '#D9DEE8',
  outline: '#727C90',
  text: '#141B2B',
  textSecondary: '#4E586C',
  header: '#1446A8',
  onHeader: '#FFFFFF',
  brand: '#1446A8',
  onBrand: '#FFFFFF',
  brandSurface: '#E3EBFB',
  success: '#14663A',
  successSurface: '#DFF3E6',
  rangeBand: '#7CCB9A',
  warning: '#764600',
  warningSurface: '#FFF0CF',
  danger: '#B01F24',
  dangerSurface: '#FDE7E6',
  purple: '#55309E',
  purpleSurface: '#EAE3FA',
  teal: '#0B6069',
  tealSurface: '#D9F1F3',
  headerControl: '#3762B8',
};

export type ColorName = keyof typeof LIGHT_COLORS;
export type Colors = Record<ColorName, string>;

export const DARK_COLORS: Colors = {
  background: '#0D111A',
  surface: '#191F2C',
  surfaceMuted: '#283042',
  divider: '#303A4E',
  outline: '#8591A8',
  text: '#EFF2F8',
  textSecondary: '#AEB8CB',
  header: '#14264D',
  onHeader: '#FFFFFF',
  brand: '#94B7FF',
  onBrand: '#0A1D45',
  brandSurface: '#1D2F55',
  success: '#84DBA7',
  successSurface: '#14331F',
  rangeBand: '#2F7D4F',
  warning: '#F6CB72',
  warningSurface: '#3B2C0A',
  danger: '#FFA39E',
  dangerSurface: '#46191A',
  purple: '#CDB6FF',
  purpleSurface: '#32235A',
  teal: '#7FD8E2',
  tealSurface: '#0F353A',
  headerControl: '#294074',
};

export type Tone = 'neutral' | 'info' | 'success' | 'warning' | 'danger';

/** Also the colours that tell people and kinds of record apart, and carry no status. */
export type Tint = Tone | 'purple' | 'teal';

export const TONE_COLORS: Record<Tint, { foreground: ColorName; background: ColorName }> = {
  neutral: { foreground: 'textSecondary', background: 'surfaceMuted' },
  info: { foreground: 'brand', background: 'brandSurface' },
  success: { foreground: 'success', background: 'successSurface' },
  warning: { foreground: 'warning', background: 'warningSurface' },
  danger: { foreground: 'danger', background: 'dangerSurface' },
  purple: { foreground: 'purple', background: 'purpleSurface' },
  teal: { foreground: 'teal', background: 'tealSurface' },
};

export const SPACING = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 };
export const RADIUS = { control: 8, card: 12, full: 999 };
export const MIN_TOUCH_SIZE = 48;
export const MAX_FONT_SCALE = 2;
const LARGE_FONT_SCALE = 1.3;

export const TEXT_STYLES = {
  title: { fontSize: 28, lineHeight: 34, fontWeight: '700' },
  heading: { fontSize: 22, lineHeight: 28, fontWeight: '700' },
  subheading: { fontSize: 20, lineHeight: 26, fontWeight: '700' },
  large: { fontSize: 20, lineHeight: 28 },
  largeStrong: { fontSize: 24, lineHeight: 30, fontWeight: '700' },
  body: { fontSize: 17, lineHeight: 24 },
  bodyStrong: { fontSize: 17, lineHeight: 24, fontWeight: '600' },
  caption: { fontSize: 15, lineHeight: 20 },
  captionStrong: { fontSize: 15, lineHeight: 20, fontWeight: '600' },
} satisfies Record<string, TextStyle>;

export function useColors(): Colors {
  return useColorScheme() === 'dark' ? DARK_COLORS : LIGHT_COLORS;
}

/** True when text is so large that a row must stack its parts. */
export function useHasLargeText(): boolean {
  return useWindowDimensions().fontScale >= LARGE_FONT_SCALE;
}
