/** Every colour, space, radius and text style of the app. LOOK.md explains their use. */
import type { TextStyle } from 'react-native';

export const palette = {
  brand: '#1565B0',
  deep: '#0D4680',
  page: '#F2F7FD',
  card: '#FFFFFF',
  tint: '#E4EFFB',
  line: '#DCE7F4',
  brandLine: '#B9D2EC',
  outline: '#7F93A8',
  ink: '#14283C',
  muted: '#54687C',
  good: '#17693F',
  caution: '#9A5200',
  bad: '#B3261E',
  onBrand: '#FFFFFF',
  onBrandMuted: '#DDEBFA',
  backdrop: 'rgba(20, 40, 60, 0.45)',
} as const;

export type ColorName = keyof typeof palette;

export const tones = {
  neutral: { color: 'muted', background: '#EDF2F8' },
  info: { color: 'deep', background: palette.tint },
  good: { color: 'good', background: '#E3F2E9' },
  caution: { color: 'caution', background: '#FCF0DF' },
  bad: { color: 'bad', background: '#FBE9E7' },
} as const satisfies Record<string, { color: ColorName; background: string }>;

export type Tone = keyof typeof tones;

export const brandGradient = [palette.deep, palette.brand] as const;

export const cardFade = [`${palette.card}00`, palette.card] as const;

export const space = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;

export const radius = { control: 14, tile: 18, card: 22, sheet: 24, pill: 999 } as const;

export const metrics = {
  touchTarget: 46,
  controlHeight: 50,
  compactBreakpoint: 640,
  wideBreakpoint: 1000,
  tableBreakpoint: 680,
  sideMenuWidth: 236,
  formWidth: 768,
  footerActionsWidth: 340,
  pageWidth: 1400,
  minFontSize: 12,
  maxFontScale: 1.5,
} as const;

export const elevation = {
  card: { boxShadow: '0 1px 3px rgba(20, 40, 60, 0.07)' },
  floating: { boxShadow: '0 0 24px rgba(20, 40, 60, 0.10)' },
} as const;

export const cardSurface = {
  backgroundColor: palette.card,
  borderColor: palette.line,
  borderWidth: 1,
} as const;

export const fontFamily = {
  regular: 'DMSans_400Regular',
  medium: 'DMSans_500Medium',
  bold: 'DMSans_700Bold',
  mono: 'SpaceMono_400Regular',
  monoBold: 'SpaceMono_700Bold',
} as const;

export const textStyles = {
  display: { fontFamily: fontFamily.bold, fontSize: 34, lineHeight: 42, letterSpacing: -0.5 },
  title: { fontFamily: fontFamily.bold, fontSize: 21, lineHeight: 27 },
  heading: { fontFamily: fontFamily.bold, fontSize: 17, lineHeight: 23 },
  strong: { fontFamily: fontFamily.bold, fontSize: 15, lineHeight: 21 },
  body: { fontFamily: fontFamily.regular, fontSize: 15, lineHeight: 21 },
  label: { fontFamily: fontFamily.medium, fontSize: 14, lineHeight: 19 },
  caption: { fontFamily: fontFamily.regular, fontSize: 13, lineHeight: 18 },
  tag: { fontFamily: fontFamily.bold, fontSize: 12, lineHeight: 16 },
  overline: {
    fontFamily: fontFamily.bold,
    fontSize: 12,
    lineHeight: 16,
    letterSpacing: 0.8,
    textTransform: 'uppercase',
  },
  number: { fontFamily: fontFamily.mono, fontSize: 14, lineHeight: 21, letterSpacing: -0.4 },
  amount: { fontFamily: fontFamily.monoBold, fontSize: 15, lineHeight: 21, letterSpacing: -0.5 },
  figure: { fontFamily: fontFamily.monoBold, fontSize: 22, lineHeight: 30, letterSpacing: -1 },
  hero: { fontFamily: fontFamily.monoBold, fontSize: 32, lineHeight: 42, letterSpacing: -1.5 },
} as const satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof textStyles;
