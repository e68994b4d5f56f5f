import type { TextStyle } from 'react-native';

export const colors = {
  ink: '#000000',
  page: '#FFFFFF',
  surface: '#F0F4F8',
  border: '#D0D8DC',
  inputBorder: '#888E90',
  secondary: '#666666',
  chipText: '#555555',
  onInk: '#FFFFFF',
  mutedOnInk: '#A0B0B9',
  trackOnInk: '#333333',
  accent: '#217C73',
  accentOnInk: '#32BCAD',
  success: '#154A22',
  warning: '#C64600',
  info: '#176EC5',
  danger: '#C62828',
  ownBubble: '#0F3D4C',
  scrim: 'rgba(0, 0, 0, 0.5)',
} as const;

export type ColorName = keyof typeof colors;

/** A status colour, the tint that it is read on, and that tint's border. */
export const tones = {
  neutral: { text: 'chipText', tint: colors.surface, border: colors.border },
  ink: { text: 'onInk', tint: colors.ink, border: colors.ink },
  success: { text: 'success', tint: '#E8F8EE', border: '#BFE5CB' },
  warning: { text: 'warning', tint: '#FFF4E5', border: '#FFE0B2' },
  info: { text: 'info', tint: '#E3F2FD', border: '#BBDEFB' },
  danger: { text: 'danger', tint: '#FFEBEE', border: '#FFCDD2' },
} as const satisfies Record<string, { text: ColorName; tint: string; border: string }>;

export type Tone = keyof typeof tones;

export const space = { xs: 4, sm: 8, md: 12, lg: 16, gutter: 20, xl: 24, xxl: 32 } as const;

export const radius = { badge: 6, card: 12, button: 14, hero: 16, chip: 20, round: 999 } as const;

export const TOUCH_TARGET = 44;
export const COLUMN_WIDTH = 520;

export const typography = {
  figure: { fontSize: 34, lineHeight: 40, fontWeight: '700' },
  title: { fontSize: 26, lineHeight: 32, fontWeight: '700' },
  section: { fontSize: 18, lineHeight: 24, fontWeight: '700' },
  heading: { fontSize: 16, lineHeight: 21, fontWeight: '700' },
  price: { fontSize: 16, lineHeight: 21, fontWeight: '700', color: colors.success },
  body: { fontSize: 15, lineHeight: 21 },
  strong: { fontSize: 15, lineHeight: 21, fontWeight: '600' },
  subtitle: { fontSize: 14, lineHeight: 20, color: colors.secondary },
  control: { fontSize: 14, lineHeight: 18, fontWeight: '600' },
  caption: { fontSize: 13, lineHeight: 18, color: colors.secondary },
  label: {
    fontSize: 13,
    lineHeight: 18,
    fontWeight: '700',
    letterSpacing: 0.4,
    textTransform: 'uppercase',
    color: colors.secondary,
  },
  badge: { fontSize: 12, lineHeight: 15, fontWeight: '700' },
} as const satisfies Record<string, TextStyle>;
