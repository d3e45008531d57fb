import { createTheme, type CSSVariablesResolver } from '@mantine/core';

/** The phone app's light colours, which LOOK.md lists. */
const COLORS = {
  background: '#F1F3F7',
  divider: '#D9DEE8',
  outline: '#727C90',
  text: '#141B2B',
  textSecondary: '#4E586C',
  brand: '#1446A8',
  danger: '#B01F24',
};

export const TONE_COLORS = {
  neutral: { foreground: COLORS.textSecondary, background: '#E4E8F0' },
  info: { foreground: COLORS.brand, background: '#E3EBFB' },
  success: { foreground: '#14663A', background: '#DFF3E6' },
  warning: { foreground: '#764600', background: '#FFF0CF' },
  danger: { foreground: COLORS.danger, background: '#FDE7E6' },
};

export type Tone = keyof typeof TONE_COLORS;

export const MAIN_ELEMENT_ID = 'main';

export const THEME = createTheme({
  black: COLORS.text,
  primaryColor: 'brand',
  primaryShade: 8,
  colors: {
    // prettier-ignore
    brand: ['#F1F5FD', '#E3EBFB', '#C5D6F7', '#A2BCF1', '#7C9FE6', '#5880D5', '#3762B8', '#2453B1', COLORS.brand, '#0F3785'],
    // prettier-ignore
    red: ['#FEF3F2', '#FDE7E6', '#FAC9C6', '#F5A5A1', '#EC7B77', '#DE5450', '#CE3838', '#BF292D', COLORS.danger, '#8F181C'],
  },
  defaultRadius: 8,
  cursorType: 'pointer',
  respectReducedMotion: true,
  headings: { sizes: { h1: { fontSize: '1.375rem' }, h2: { fontSize: '1rem' } } },
  components: {
    Anchor: { defaultProps: { size: 'sm' } },
    // Keeps the dropdowns inside a landmark.
    Portal: { defaultProps: { target: `#${MAIN_ELEMENT_ID}` } },
    Text: { defaultProps: { size: 'sm' } },
    Paper: { defaultProps: { radius: 12 } },
  },
});

export const resolveCssVariables: CSSVariablesResolver = () => ({
  variables: {
    '--color-background': COLORS.background,
    '--color-divider': COLORS.divider,
    '--color-outline': COLORS.outline,
  },
  light: {
    '--mantine-color-dimmed': COLORS.textSecondary,
    '--mantine-color-placeholder': COLORS.textSecondary,
    '--mantine-color-error': COLORS.danger,
    '--mantine-color-gray-2': COLORS.divider,
    '--mantine-color-gray-3': COLORS.divider,
  },
  dark: {},
});
