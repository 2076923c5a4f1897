const light = {
  page: '#FFFFFF',
  card: '#F8FAFC',
  border: '#E2E8F0',
  text: '#0F172A',
  quiet: '#5B6B82',
  primary: '#1D4ED8',
  onPrimary: '#FFFFFF',
  link: '#1D4ED8',
  selected: '#EFF6FF',
  danger: '#B91C1C',
  /** What pages lie on. */
  desk: '#E2E8F0',
};

export type Palette = typeof light;

const dark: Palette = {
  page: '#0F172A',
  card: '#1E293B',
  border: '#334155',
  text: '#F8FAFC',
  quiet: '#94A3B8',
  primary: '#3B82F6',
  onPrimary: '#020617',
  link: '#60A5FA',
  selected: '#172554',
  danger: '#F87171',
  desk: '#020617',
};

export const palettes = { light, dark };

/** The same in both themes. */
export const fixed = { paper: '#FFFFFF', black: '#000000', scrim: '#0000008C' };

export const accents = {
  blue: '#3B82F6',
  red: '#EF4444',
  green: '#10B981',
  amber: '#F59E0B',
  violet: '#8B5CF6',
  pink: '#EC4899',
};

export type Accent = keyof typeof accents;

/** A colour at 10%, or at the given share. */
export const tint = (color: string, share = 0.1) =>
  color +
  Math.round(share * 255)
    .toString(16)
    .padStart(2, '0');

export const space = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 };
export const radius = { sm: 8, md: 12, full: 999 };
export const TOUCH_TARGET = 44;
/** The widest that a column of rows or text gets. */
export const COLUMN_WIDTH = 720;

export const fonts = {
  regular: 'Inter_400Regular',
  medium: 'Inter_500Medium',
  semibold: 'Inter_600SemiBold',
  bold: 'Inter_700Bold',
};

export const typeScale = {
  title: { fontFamily: fonts.bold, fontSize: 20 },
  heading: { fontFamily: fonts.bold, fontSize: 16 },
  strong: { fontFamily: fonts.semibold, fontSize: 15 },
  body: { fontFamily: fonts.regular, fontSize: 15, lineHeight: 21 },
  label: { fontFamily: fonts.medium, fontSize: 13 },
  detail: { fontFamily: fonts.regular, fontSize: 13, lineHeight: 18 },
  caption: { fontFamily: fonts.medium, fontSize: 12 },
  section: { fontFamily: fonts.semibold, fontSize: 12, letterSpacing: 0.8, textTransform: 'uppercase' },
} as const;
