import type { TextStyle } from 'react-native';

export const palette = {
  navy: '#16263F',
  ink: '#0C1424',
  muted: '#55647A',
  card: '#F3F5F8',
  line: '#DCE3EC',
  white: '#FFFFFF',
  blue: '#1668B8',
  red: '#C81E1E',
  amber: '#FFC247',
  /** Amber's voice on a light ground, where amber itself cannot be read. */
  ochre: '#7A4E00',
  green: '#157A58',
  /** Secondary text and the accent on a dark ground. */
  mist: '#B8C4D6',
  cyan: '#5CD3F0',
  scrim: 'rgba(12, 20, 36, 0.55)',
} as const;

/** What a colour means: `solid` with `onSolid` for a banner, `soft` with `onSoft` for a badge. */
export const tones = {
  danger: { solid: palette.red, onSolid: palette.white, soft: '#FDECEC', onSoft: '#B01818' },
  warning: { solid: palette.amber, onSolid: palette.ink, soft: '#FFF3D6', onSoft: palette.ochre },
  navy: { solid: palette.navy, onSolid: palette.white, soft: '#E3E8F0', onSoft: palette.navy },
  success: { solid: palette.green, onSolid: palette.white, soft: '#E3F4EC', onSoft: '#116A4C' },
  info: { solid: palette.blue, onSolid: palette.white, soft: '#E4F0FB', onSoft: palette.blue },
  neutral: { solid: palette.muted, onSolid: palette.white, soft: '#E9EDF3', onSoft: palette.muted },
} as const;
export type Tone = keyof typeof tones;

export const space = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;
export const radius = { badge: 8, button: 14, card: 16, sheet: 24, pill: 999 } as const;
export const touch = { regular: 48, emergency: 64 } as const;
/** A page's content stops growing here, on tablets and in browsers. */
export const PAGE_WIDTH = 560;
export const floatingShadow = { boxShadow: '0 2px 8px rgba(12, 20, 36, 0.2)' } as const;

export const fonts = {
  regular: 'Inter_400Regular',
  semibold: 'Inter_600SemiBold',
  bold: 'Inter_700Bold',
  heavy: 'Inter_800ExtraBold',
} as const;

export const typeScale = {
  title: { fontFamily: fonts.heavy, fontSize: 28, lineHeight: 34, letterSpacing: -0.4 },
  figure: { fontFamily: fonts.bold, fontSize: 28, lineHeight: 34 },
  heading: { fontFamily: fonts.bold, fontSize: 17, lineHeight: 22 },
  strong: { fontFamily: fonts.semibold, fontSize: 16, lineHeight: 22 },
  body: { fontFamily: fonts.regular, fontSize: 16, lineHeight: 23 },
  caption: { fontFamily: fonts.regular, fontSize: 14, lineHeight: 19 },
  label: { fontFamily: fonts.semibold, fontSize: 13, lineHeight: 18 },
} as const satisfies Record<string, TextStyle>;
