const light = {
  page: '#FFFFFF',
  surface: '#F0F4F8',
  border: '#D0D8DC',
  inputBorder: '#848A8C',
  /** Text, and the fill of the main button and of whatever is selected. */
  ink: '#000000',
  onInk: '#FFFFFF',
  secondary: '#666666',
  chipText: '#555555',
  accent: '#217C73',

  /** Dark in both themes, as are `ownBubble`, `scrim` and `photoGround`. Each takes the `…OnHero` colours. */
  hero: '#000000',
  ownBubble: '#0F3D4C',
  scrim: 'rgba(0, 0, 0, 0.5)',
  photoGround: '#000000',
  onHero: '#FFFFFF',
  mutedOnHero: '#A0B0B9',
  trackOnHero: '#333333',
  accentOnHero: '#32BCAD',
  /** Text on a fill of `accentOnHero`. */
  onAccent: '#000000',

  success: '#154A22',
  successTint: '#E8F8EE',
  successBorder: '#BFE5CB',
  warning: '#BF4300',
  warningTint: '#FFF4E5',
  warningBorder: '#FFE0B2',
  info: '#176EC5',
  infoTint: '#E3F2FD',
  infoBorder: '#BBDEFB',
  danger: '#C62828',
  dangerTint: '#FFEBEE',
  dangerBorder: '#FFCDD2',
};

export type ColorName = keyof typeof light;
export type Palette = Record<ColorName, string>;

/** The light theme's black hero card, grown into the page. Hero cards then take the deep teal of a chat bubble. */
const dark: Palette = {
  page: '#0B0F10',
  surface: '#171D20',
  border: '#2C363B',
  inputBorder: '#66757C',
  ink: '#F0F4F8',
  onInk: '#0B0F10',
  secondary: '#A0B0B9',
  chipText: '#BAC7CE',
  accent: '#32BCAD',

  hero: '#0C2C36',
  ownBubble: '#0F3D4C',
  scrim: 'rgba(0, 0, 0, 0.7)',
  photoGround: '#000000',
  onHero: '#FFFFFF',
  mutedOnHero: '#AEBEC6',
  trackOnHero: '#1C4653',
  accentOnHero: '#3CC9B9',
  onAccent: '#000000',

  success: '#7FDCA0',
  successTint: '#10281A',
  successBorder: '#22502F',
  warning: '#FFB067',
  warningTint: '#2E1E0C',
  warningBorder: '#5C3B14',
  info: '#7DBCFA',
  infoTint: '#0F2235',
  infoBorder: '#1F4468',
  danger: '#FF8E88',
  dangerTint: '#331416',
  dangerBorder: '#66272A',
};

export const palettes = { light, dark };

export const tones = {
  neutral: { text: 'chipText', tint: 'surface', border: 'border' },
  ink: { text: 'onInk', tint: 'ink', border: 'ink' },
  success: { text: 'success', tint: 'successTint', border: 'successBorder' },
  warning: { text: 'warning', tint: 'warningTint', border: 'warningBorder' },
  info: { text: 'info', tint: 'infoTint', border: 'infoBorder' },
  danger: { text: 'danger', tint: 'dangerTint', border: 'dangerBorder' },
} as const satisfies Record<string, Record<'text' | 'tint' | 'border', ColorName>>;

export type Tone = keyof typeof tones;

/** A ground and two inks each, for both themes. */
export const avatarColors = [
  ['#17756C', '#FFFFFF', '#8FE6DB'],
  ['#2C55B8', '#FFFFFF', '#A9C7FF'],
  ['#6B44B5', '#FFFFFF', '#D8BFFF'],
  ['#B23A6B', '#FFFFFF', '#FFC0D7'],
  ['#C6501F', '#FFFFFF', '#FFD19E'],
  ['#3F7A2E', '#FFFFFF', '#CBEE9C'],
  ['#F2BD3C', '#0F3D4C', '#FFFFFF'],
  ['#8FD3F0', '#0F3D4C', '#FFFFFF'],
];
