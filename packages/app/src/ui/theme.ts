import { Platform, type TextStyle } from 'react-native';

export type Tone = 'neutral' | 'blue' | 'violet' | 'green' | 'amber' | 'red';
export type TextVariant = 'caption' | 'body' | 'heading' | 'title' | 'figure' | 'job';
export type Weight = 'regular' | 'medium' | 'semibold';

export const WIDE_FROM = 1000;
export const SIDEBAR_WIDTH = 216;
export const PANEL_WIDTH = 480;
export const RADIUS = 8;

const LIGHT = {
  ground: '#F4F4F5',
  surface: '#FFFFFF',
  raised: '#FAFAFA',
  pressed: '#E9E9EC',
  line: '#E2E2E5',
  fieldLine: '#C9C9CF',
  text: '#131315',
  muted: '#5E5E66',
  main: '#131315',
  onMain: '#FFFFFF',
  scrim: 'rgba(19, 19, 21, 0.36)',
};

const DARK: typeof LIGHT = {
  ground: '#0C0C0D',
  surface: '#161618',
  raised: '#202023',
  pressed: '#2A2A2E',
  line: '#2C2C30',
  fieldLine: '#45454C',
  text: '#F2F2F3',
  muted: '#A3A3AC',
  main: '#F2F2F3',
  onMain: '#131315',
  scrim: 'rgba(0, 0, 0, 0.6)',
};

type Tones = Record<Tone, { text: string; fill: string }>;

const LIGHT_TONES: Tones = {
  neutral: { text: '#4A4A52', fill: '#EEEEF0' },
  blue: { text: '#1B5BD1', fill: '#E8F0FE' },
  violet: { text: '#6B3FC9', fill: '#F0EAFD' },
  green: { text: '#146C3A', fill: '#E3F5E9' },
  amber: { text: '#8A5200', fill: '#FDF1D8' },
  red: { text: '#B4231C', fill: '#FDEAE8' },
};

const DARK_TONES: Tones = {
  neutral: { text: '#BDBDC5', fill: '#2A2A2E' },
  blue: { text: '#8AB4FF', fill: '#152540' },
  violet: { text: '#BFA5FF', fill: '#271C42' },
  green: { text: '#6FD69A', fill: '#10291B' },
  amber: { text: '#F2BE5C', fill: '#31240B' },
  red: { text: '#FF9A91', fill: '#381512' },
};

export interface Theme {
  dark: boolean;
  /** The window has room for a sidebar and tables, and is worked with a pointer. */
  wide: boolean;
  colors: typeof LIGHT;
  tones: Tones;
  type: Record<TextVariant, { fontSize: number; lineHeight: number; letterSpacing?: number }>;
  /** Height of a button or field. */
  control: number;
  /** Space between a page's edge and its content. */
  gutter: number;
  /** A `boxShadow`, for what floats. */
  shadow: string;
}

export function createTheme(dark: boolean, wide: boolean): Theme {
  return {
    dark,
    wide,
    colors: dark ? DARK : LIGHT,
    tones: dark ? DARK_TONES : LIGHT_TONES,
    type: {
      caption: { fontSize: wide ? 12 : 13, lineHeight: wide ? 16 : 18 },
      body: wide ? { fontSize: 13, lineHeight: 20 } : { fontSize: 15, lineHeight: 22 },
      heading: { fontSize: wide ? 15 : 17, lineHeight: wide ? 22 : 24, letterSpacing: -0.1 },
      title: { fontSize: wide ? 20 : 24, lineHeight: wide ? 28 : 30, letterSpacing: -0.4 },
      figure: { fontSize: 28, lineHeight: 34, letterSpacing: -0.6 },
      job: { fontSize: 32, lineHeight: 38, letterSpacing: -0.6 },
    },
    control: wide ? 32 : 44,
    gutter: wide ? 20 : 16,
    shadow: `0 8px 28px rgba(0, 0, 0, ${dark ? 0.5 : 0.12}), 0 1px 3px rgba(0, 0, 0, 0.08)`,
  };
}

const WEIGHTS = {
  regular: { number: '400', name: 'Regular' },
  medium: { number: '500', name: 'Medium' },
  semibold: { number: '600', name: 'SemiBold' },
} as const;

/** iOS finds a font by its PostScript name, and Android by its file's. */
export function font(weight: Weight = 'regular', mono = false): TextStyle {
  const { number, name } = WEIGHTS[weight];
  if (Platform.OS === 'web') {
    const fontFamily = mono ? '"Geist Mono Variable", monospace' : '"Geist Variable", system-ui, sans-serif';
    return { fontFamily, fontWeight: number };
  }
  const family = mono ? 'GeistMono' : 'Geist';
  return { fontFamily: Platform.OS === 'ios' ? `${family}-${name}` : `${family}_${number}${name}` };
}
