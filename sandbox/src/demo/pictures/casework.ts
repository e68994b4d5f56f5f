import {
  both,
  box,
  dot,
  type Drawing,
  fill,
  IRON,
  line,
  type Look,
  oval,
  pick,
  place,
  rect,
  repeat,
  shade,
  slab,
  solid,
  STEEL,
} from './svg';

const SPINES = ['#b5483c', '#2f5d7c', '#e0b04a', '#3f7358', '#efe7d6', '#5b4a78'];

function bookRow(x: number, level: number, count: number): string {
  return repeat(count, (book) => {
    const height = pick([104, 92, 112, 86, 100], book + count);
    return slab(x + book * 25, level - height, 23, height, pick(SPINES, book + count), 2);
  });
}

function pottedPlant(x: number, level: number): string {
  const sprigs = repeat(5, (sprig) =>
    place(
      oval(0, -42, 13, 42, shade('#4d7f5a', (sprig % 2) * 0.15)),
      `translate(0 -46) rotate(${sprig * 26 - 52})`,
    ),
  );
  return place(sprigs + solid('M-34,-56 h68 l-9,56 h-50 Z', '#f1ece2'), `translate(${x} ${level})`);
}

function drawers(
  x: number,
  y: number,
  width: number,
  height: number,
  count: number,
  { colour, accent }: Look,
): string {
  return repeat(count, (index) => {
    const top = y + index * height;
    return (
      rect(x - 3, top - 3, width + 6, height - 6, shade(colour, -0.32), 4) +
      slab(x, top, width, height - 12, shade(colour, 0.05), 3) +
      line(`M${x + width / 2 - 32},${top + height / 2 - 8} h64`, accent, 10)
    );
  });
}

/** Four legs under a `box` of the same left edge, width and depth. */
function legs(x: number, width: number, height: number, colour: string, depth: number): string {
  const pairOfLegs = (paint: string): string =>
    slab(x + 14, -height, 24, height, paint) + slab(x + width - 38, -height, 24, height, paint);
  return (
    place(pairOfLegs(shade(colour, -0.25)), `translate(${depth * 0.85} ${-depth * 0.47})`) +
    pairOfLegs(colour)
  );
}

function cubby(x: number, y: number, width: number, height: number, colour: string): string {
  return (
    rect(x, y, width, height, shade(colour, -0.3)) +
    fill(`M${x},${y} h40 v${height - 22} l-40,22 Z`, shade(colour, -0.16)) +
    fill(`M${x},${y + height} l40,-22 h${width - 40} v22 Z`, shade(colour, -0.04))
  );
}

export const CASEWORK = {
  desk: (look) =>
    legs(-390, 690, 400, look.accent, 100) +
    box(50, -400, 236, 230, look.colour, 84) +
    drawers(62, -388, 212, 110, 2, look) +
    box(-400, -425, 710, 28, look.colour, 100) +
    bookRow(150, -445, 5) +
    pottedPlant(-250, -445),
  table: ({ colour, accent }) =>
    legs(-370, 630, 270, accent, 120) +
    box(-350, -105, 590, 16, shade(colour, -0.06), 100) +
    box(-385, -300, 660, 36, colour, 120) +
    box(-170, -345, 150, 20, pick(SPINES, 1), 44) +
    pottedPlant(130, -328),
  'round-table': ({ colour, accent }) =>
    line('M0,-400 V-50', shade(accent, -0.25), 18) +
    line(both('M100,-400 L185,-6'), accent, 21) +
    oval(0, -400, 255, 62, shade(colour, -0.22)) +
    oval(0, -422, 255, 62, colour) +
    pottedPlant(30, -420),
  dresser: (look) =>
    legs(-290, 520, 60, shade(look.colour, -0.15), 70) +
    box(-290, -560, 520, 505, look.colour, 76) +
    drawers(-270, -538, 480, 159, 3, look) +
    pottedPlant(150, -578),
  nightstand: (look) =>
    legs(-205, 350, 150, shade(look.colour, -0.1), 76) +
    box(-205, -460, 350, 315, look.colour, 80) +
    drawers(-187, -440, 314, 145, 2, look) +
    bookRow(-110, -480, 3) +
    pottedPlant(90, -480),
  bookcase: ({ colour }) =>
    box(-235, -700, 420, 700, colour, 64) +
    repeat(
      4,
      (shelf) =>
        cubby(-215, shelf * 168 - 680, 380, 150, colour) +
        bookRow(pick([-190, -10, -190, -120], shelf), shelf * 168 - 536, pick([8, 6, 5, 10], shelf)),
    ) +
    pottedPlant(90, -200),
  cubes: ({ colour, accent }) =>
    box(-300, -540, 540, 540, colour, 76) +
    repeat(4, (cube) => {
      const x = (cube % 2) * 254 - 274;
      const y = (cube >> 1) * 254 - 514;
      const bin =
        slab(x + 6, y + 10, 222, 224, accent, 8) + rect(x + 82, y + 50, 70, 20, shade(accent, -0.45), 10);
      return cubby(x, y, 234, 234, colour) + (cube % 3 ? bin : bookRow(x + 40, y + 228, 6 + (cube % 2)));
    }),
  cart: ({ colour }) =>
    line('M-200,-50 V-600 Q-200,-650 -150,-650 H150 Q200,-650 200,-600 V-50', shade(colour, -0.18), 17) +
    bookRow(-150, -310, 7) +
    pottedPlant(80, -535) +
    repeat(
      3,
      (tier) =>
        oval(0, tier * 205 - 560, 212, 16, shade(colour, -0.3)) +
        slab(-215, tier * 205 - 560, 430, 88, colour, 22),
    ) +
    repeat(2, (wheel) => dot(wheel * 380 - 190, -25, 27, IRON) + dot(wheel * 380 - 190, -25, 9, STEEL)),
  fridge: ({ colour, accent }) =>
    legs(-225, 370, 20, IRON, 90) +
    box(-225, -610, 370, 595, shade(colour, -0.12), 100) +
    slab(-229, -612, 374, 186, colour, 16) +
    slab(-229, -418, 374, 400, colour, 16) +
    line('M-190,-545 v80 M-190,-378 v150', accent, 16) +
    rect(40, -575, 70, 12, accent, 4),
  'floor-lamp': ({ colour, accent }) =>
    dot(0, -610, 340, 'url(#glow)') +
    line('M0,-560 V-420 L14,-50', shade(accent, -0.25), 14) +
    line(both('M0,-500 L150,-6'), accent, 16) +
    solid('M-115,-745 H115 L165,-520 Q0,-495 -165,-520 Z', colour, 'twill'),
  'desk-lamp': ({ colour }) =>
    dot(-170, -300, 300, 'url(#glow)') +
    oval(130, -22, 150, 34, shade(colour, -0.25)) +
    oval(130, -38, 150, 34, colour) +
    line('M122,-45 L242,-345 L-20,-575 M146,-45 L266,-352 L-6,-596', shade(colour, -0.15), 12) +
    dot(252, -348, 24, STEEL) +
    place(
      dot(0, 150, 50, '#fff6d6') +
        solid('M-45,-70 H45 V0 C110,25 140,85 145,150 H-145 C-140,85 -110,25 -45,0 Z', colour),
      'translate(-60 -560) rotate(28)',
    ),
  mirror: ({ colour }) =>
    line('M60,-420 L190,-30', shade(colour, -0.3), 14) +
    solid('M-175,0 V-590 a165,165 0 0 1 330,0 V0 Z', colour) +
    solid('M-159,-16 V-590 a149,149 0 0 1 298,0 V-16 Z', '#d9e7ec') +
    fill('M-159,-16 V-150 L139,-190 V-16 Z', '#c9b394', 0.7) +
    fill('M-159,-400 L139,-620 v90 L-159,-310 Z M-159,-275 L139,-495 v26 L-159,-249 Z', '#fff', 0.55),
  'clothes-rack': ({ colour }) =>
    repeat(5, (garment) =>
      place(
        line('M0,-640 v45', STEEL, 5) +
          solid(`M0,-600 L62,-565 L70,${-290 + (garment % 3) * 45} H-70 L-62,-565 Z`, pick(SPINES, garment)),
        `translate(${garment * 88 - 176} 0)`,
      ),
    ) +
    line('M-300,-30 V-640 H300 V-30 M-300,-110 H300', colour, 18) +
    line(both('M260,-8 L340,-40'), colour, 18),
} satisfies Record<string, Drawing>;
