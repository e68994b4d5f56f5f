import { readFileSync } from 'node:fs';
import { VARIANTS } from './button';
import { type ColorName, palettes, tones } from './palettes';

const AA_TEXT = 4.5;
const AA_CONTROL = 3;

function luminance(hex: string) {
  const [red, green, blue] = [1, 3, 5].map((at) => {
    const channel = parseInt(hex.slice(at, at + 2), 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red! + 0.7152 * green! + 0.0722 * blue!;
}

function contrast(one: string, other: string) {
  const [darker, lighter] = [luminance(one), luminance(other)].sort((a, b) => a - b);
  return (lighter! + 0.05) / (darker! + 0.05);
}

const on = (grounds: ColorName[], marks: ColorName[], least = AA_TEXT) =>
  grounds.flatMap((ground) => marks.map((mark) => ({ ground, mark, least })));

const PAIRS = [
  ...on(
    ['page', 'surface'],
    ['ink', 'secondary', 'chipText', 'accent', 'success', 'warning', 'info', 'danger'],
  ),
  ...on(['hero', 'ownBubble', 'photoGround', 'trackOnHero'], ['onHero', 'mutedOnHero', 'accentOnHero']),
  ...on(['ink', 'danger', 'accent'], ['onInk']),
  ...Object.values(VARIANTS).flatMap(({ fill = 'page', text }) => on([fill], [text])),
  ...on(['successTint', 'warningTint', 'infoTint', 'dangerTint'], ['ink', 'secondary']),
  ...Object.values(tones).flatMap(({ tint, text }) => on([tint], [text])),
  ...on(['page', 'surface'], ['inputBorder'], AA_CONTROL),
];

test('contrast is measured as WCAG does', () => {
  expect(contrast('#000000', '#FFFFFF')).toBeCloseTo(21);
  expect(contrast('#FFFFFF', '#777777')).toBeCloseTo(4.48);
});

test.each(Object.entries(palettes))('every text and ground pair of the %s theme passes AA', (_, colors) => {
  expect(
    PAIRS.filter(({ ground, mark, least }) => !(contrast(colors[ground], colors[mark]) >= least)),
  ).toEqual([]);
});

test('the page that shows before the app starts has the colours of both themes', () => {
  const page = readFileSync(require.resolve('../../public/index.html'), 'utf8');
  const [light, dark] = page
    .match(/:root \{[^}]+\}/g)!
    .map((rule) => [...rule.matchAll(/--(\w+): (#\w+)/g)].map(([, name, hex]) => [name, hex!.toUpperCase()]));
  expect([light!.length > 0, dark!.length]).toEqual([true, light!.length]);
  expect(palettes).toMatchObject({ light: Object.fromEntries(light!), dark: Object.fromEntries(dark!) });
});
