import { dot, faded, fill, line, oval, pick, place, rect, repeat, ring, shade, slab, solid } from './svg';

export const FLOOR_LEVEL = 850;

const SKIRTING_LEVEL = 720;
const WALLS = ['#e9e2d6', '#cfdcd3', '#ecd5c8', '#d3dde8', '#efe6c9', '#dcd7e3', '#e3e5e4'];
const WOODS = ['#cfa878', '#dcc29b', '#b58a5e', '#c7bcae'];
const SURFACES = ['#d9b88c', '#ece8e1', '#b9cbbf', '#e8cdbf', '#a87d55', '#c5d3e2', '#e9d9a8', '#dad5cf'];
const LEAF = '#4d7f5a';

function boards(top: number, height: number, colour: string): string {
  return repeat(Math.ceil((1000 - top) / height), (row) => {
    const y = top + row * height;
    const grain = `M0,${y + height * 0.4} q${200 + row * 40},-14 480,0 t520,6 M0,${y + height * 0.72} q300,12 ${560 - row * 30},0 t620,-4`;
    return (
      rect(0, y, 1000, height, shade(colour, pick([0.03, -0.04, 0.07, -0.01], row))) +
      line(grain, '#5a3a1a', 2, 0.08) +
      line(`M0,${y} h1000 M${(row * 370 + 140) % 1000},${y} v${height}`, '#3a2410', 2, 0.16)
    );
  });
}

function leaves(count: number, spread: number): string {
  return repeat(count, (index) =>
    place(
      solid('M0,0 C-34,-60 -30,-140 0,-200 C30,-140 34,-60 0,0 Z', shade(LEAF, (index % 3) * 0.1 - 0.1)),
      `rotate(${(index - (count - 1) / 2) * spread}) scale(${1 - (index % 2) * 0.2})`,
    ),
  );
}

const SUNLIGHT = faded(
  repeat(4, (pane) =>
    fill(
      `M${90 + (pane % 2) * 190},${40 + (pane % 2) * 50 + (pane >> 1) * 250} l170,45 v230 l-170,-45 Z`,
      '#fff',
    ),
  ),
  0.3,
);

const ROOM_DETAILS = [
  SUNLIGHT,
  oval(95, 772, 80, 14, 'url(#pool)') +
    place(leaves(7, 15) + solid('M-50,-10 h100 l-14,110 h-72 Z', '#c4795a'), 'translate(90 670)'),
  slab(740, 60, 180, 220, '#b08a5c') +
    rect(750, 70, 160, 200, '#faf7f0') +
    dot(850, 135, 30, '#dd9560') +
    fill('M768,250 l45,-85 l35,50 l18,-22 l26,57 Z', '#73907f'),
  line('M0,40 Q250,150 500,50 Q750,150 1000,40', '#6b6258', 2.5) +
    repeat(10, (bulb) => {
      const along = ((bulb % 5) + 0.5) / 5;
      const y = 54 + 210 * along * (1 - along);
      return dot(50 + bulb * 100, y, 34, 'url(#glow)') + dot(50 + bulb * 100, y, 8, '#ffd977');
    }),
  place(SUNLIGHT, 'translate(1000 0) scale(-1 1)'),
];

const DESK_DETAILS = [
  dot(935, 105, 120, 'url(#pool)') +
    line('M860,130 l-48,34', '#f4f1ea', 26) +
    dot(920, 85, 88, '#fbf9f4') +
    dot(920, 85, 70, '#5b3720') +
    ring(920, 85, 66, '#a9744a', 6),
  place(
    rect(4, 6, 22, 420, '#00000022') +
      slab(0, 0, 22, 420, '#eab53a', 0) +
      rect(0, -34, 22, 36, '#e59a9a', 5) +
      fill('M0,420 h22 l-11,46 Z', '#efdcb8'),
    'translate(880 430) rotate(7)',
  ),
  place(leaves(7, 19), 'translate(-10 1010) rotate(42) scale(1.25)'),
  '',
  place(
    slab(0, 0, 170, 170, '#f8e27c') + line('M40,50 h100 M40,85 h80 M40,120 h95', '#55607a', 4, 0.5),
    'translate(-30 70) rotate(-12)',
  ),
];

/** Straight across, because a slanted gradient is worked out pixel by pixel. */
const daylight = (height: number): string => rect(0, 0, 1000, height, 'url(#daylight)');

export function wall(variant: number): string {
  return rect(0, 0, 1000, 1000, pick(WALLS, variant)) + daylight(1000) + SUNLIGHT;
}

export function room(variant: number): string {
  return (
    rect(0, 0, 1000, SKIRTING_LEVEL, pick(WALLS, variant)) +
    daylight(SKIRTING_LEVEL) +
    boards(SKIRTING_LEVEL, 56, pick(WOODS, variant)) +
    slab(0, SKIRTING_LEVEL - 30, 1000, 32, '#f8f6f1', 0) +
    pick(ROOM_DETAILS, variant)
  );
}

/** A table top or a floor, seen from above. */
export function surface(variant: number): string {
  const colour = pick(SURFACES, variant);
  const base = variant % 4 === 0 ? boards(0, 170, colour) : rect(0, 0, 1000, 1000, colour);
  return base + daylight(1000);
}

export function desk(variant: number): string {
  return surface(variant) + pick(DESK_DETAILS, variant);
}
