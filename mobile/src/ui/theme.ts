import { StyleSheet, type TextStyle, useColorScheme, type ViewStyle } from 'react-native';
import { type ColorName, type Palette, palettes, type Tone, tones } from './palettes';

export type { ColorName, Tone };

type Scheme = keyof typeof palettes;

export function useScheme(): Scheme {
  return useColorScheme() === 'dark' ? 'dark' : 'light';
}

export function useColors(): Palette {
  return palettes[useScheme()];
}

/** `StyleSheet.create` for styles with colours: gives a hook that returns the sheet of the phone's theme. */
export function themedStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  define: (colors: Palette) => Styles & StyleSheet.NamedStyles<Record<string, unknown>>,
): () => Styles {
  const sheets: Partial<Record<Scheme, Styles>> = {};
  const sheetOf = (scheme: Scheme): Styles =>
    (sheets[scheme] ??= StyleSheet.create(define(palettes[scheme])));
  return function useStyles() {
    return sheetOf(useScheme());
  };
}

/** A status colour, and the tinted ground that it is read on. */
export function useTone(tone: Tone): { text: ColorName; ground: ViewStyle } {
  const colors = useColors();
  const { text, tint, border } = tones[tone];
  return { text, ground: { backgroundColor: colors[tint], borderColor: colors[border] } };
}

export const space = { xs: 4, sm: 8, md: 12, lg: 16, gutter: 20, xl: 24, xxl: 32 } as const;

export const radius = { badge: 6, card: 12, button: 14, hero: 16, chip: 20, round: 999 } as const;

export const TOUCH_TARGET = 44;
export const COLUMN_WIDTH = 520;

export const typography = {
  figure: { fontSize: 34, lineHeight: 40, fontWeight: '700' },
  title: { fontSize: 26, lineHeight: 32, fontWeight: '700' },
  section: { fontSize: 18, lineHeight: 24, fontWeight: '700' },
  heading: { fontSize: 16, lineHeight: 21, fontWeight: '700' },
  price: { fontSize: 16, lineHeight: 21, fontWeight: '700' },
  body: { fontSize: 15, lineHeight: 21 },
  strong: { fontSize: 15, lineHeight: 21, fontWeight: '600' },
  subtitle: { fontSize: 14, lineHeight: 20 },
  control: { fontSize: 14, lineHeight: 18, fontWeight: '600' },
  caption: { fontSize: 13, lineHeight: 18 },
  label: {
    fontSize: 13,
    lineHeight: 18,
    fontWeight: '700',
    letterSpacing: 0.4,
    textTransform: 'uppercase',
  },
  badge: { fontSize: 12, lineHeight: 15, fontWeight: '700' },
} as const satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof typography;

/** Any other variant is ink. */
export const textColors: Partial<Record<TextVariant, ColorName>> = {
  price: 'success',
  subtitle: 'secondary',
  caption: 'secondary',
  label: 'secondary',
};
