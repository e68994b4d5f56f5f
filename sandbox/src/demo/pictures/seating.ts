import {
  both,
  box,
  crease,
  dot,
  type Drawing,
  IRON,
  line,
  oval,
  place,
  repeat,
  shade,
  slab,
  solid,
  STEEL,
} from './svg';

const WALNUT = '#7a5233';

function splayedLegs(reach: number, height: number): string {
  return (
    line(both(`M${reach - 50},${-height} L${reach - 42},-32`), shade(WALNUT, -0.3), 15) +
    line(both(`M${reach},${-height} L${reach + 20},-6`), WALNUT, 19)
  );
}

function tufts(columns: number, rows: number, top: number, gap: number): string {
  return repeat(columns * rows, (index) =>
    dot(
      ((index % columns) - (columns - 1) / 2) * gap,
      top + Math.floor(index / columns) * 75,
      7,
      '#00000038',
    ),
  );
}

function pillow(x: number, y: number, colour: string): string {
  return place(
    solid('M-75,-72 Q0,-56 75,-72 Q60,0 75,72 Q0,58 -75,72 Q-60,0 -75,-72 Z', colour),
    `translate(${x} ${y}) rotate(-11)`,
  );
}

/** Furniture stands on y = 0 and is centred on x = 0. */
export const SEATING = {
  sofa: ({ colour, accent }) =>
    splayedLegs(340, 90) +
    slab(-360, -420, 720, 300, shade(colour, -0.2), 44) +
    repeat(
      2,
      (seat) =>
        slab(seat * 318 - 316, -440, 314, 220, colour, 42) +
        slab(seat * 318 - 316, -238, 314, 96, shade(colour, 0.12), 32),
    ) +
    slab(-380, -150, 760, 78, shade(colour, -0.12), 18) +
    repeat(2, (arm) => slab(arm * 722 - 412, -315, 102, 243, shade(colour, -0.04), 42)) +
    pillow(-215, -305, accent),
  futon: ({ colour, accent }) =>
    line(both('M340,-120 L365,-6 M280,-120 L290,-36'), STEEL, 15) +
    slab(-385, -435, 770, 250, shade(colour, -0.06), 34) +
    tufts(6, 2, -365, 122) +
    solid('M-375,-225 H375 L412,-165 H-412 Z', shade(colour, 0.16)) +
    slab(-415, -178, 830, 80, colour, 26) +
    crease('M0,-432 V-102') +
    pillow(265, -280, accent),
  armchair: ({ colour, accent }) =>
    splayedLegs(180, 140) +
    slab(-200, -590, 400, 420, shade(colour, -0.08), 90) +
    tufts(3, 2, -490, 100) +
    slab(-215, -200, 430, 80, shade(colour, -0.14), 24) +
    slab(-180, -280, 360, 100, shade(colour, 0.12), 36) +
    repeat(2, (arm) => slab(arm * 424 - 258, -375, 92, 250, colour, 44)) +
    pillow(40, -345, accent),
  'office-chair': ({ colour }) =>
    line(`M0,-290 V-110 ${both('M0,-105 L195,-50 M0,-105 L110,-85')} M0,-105 V-30`, IRON, 24) +
    line('M0,-270 V-190', STEEL, 18) +
    repeat(3, (wheel) => dot(wheel * 195 - 195, wheel === 1 ? -10 : -26, 23, IRON)) +
    line(`M0,-300 V-450 ${both('M150,-300 Q205,-310 200,-425')}`, IRON, 20) +
    line(both('M175,-432 L232,-428'), IRON, 26) +
    slab(-152, -715, 304, 335, IRON, 80) +
    slab(-136, -699, 272, 303, colour, 68) +
    repeat(11, (row) => line(`M-108,${row * 22 - 655} h216`, '#fff', 3, 0.13)) +
    slab(-180, -350, 360, 82, colour, 40),
  chair: ({ colour }) =>
    line(both('M112,-45 L118,-330 L135,-650'), shade(colour, -0.22), 24) +
    repeat(4, (spindle) =>
      line(`M${spindle * 48 - 72},-340 L${spindle * 54 - 81},-610`, shade(colour, -0.1), 13),
    ) +
    slab(-160, -675, 320, 78, colour, 26) +
    line('M-158,-140 H158', shade(colour, -0.15), 14) +
    line(both('M145,-290 L170,-8'), colour, 26) +
    solid('M-135,-360 H135 L182,-300 H-182 Z', shade(colour, 0.18)) +
    slab(-184, -304, 368, 32, colour, 10),
  stools: ({ colour, accent }) =>
    repeat(2, (stool) =>
      place(
        line(both('M35,-470 L62,-40'), shade(accent, 0.2), 13) +
          line(`${both('M75,-470 L128,-6')} M-106,-180 Q0,-150 106,-180`, accent, 16) +
          oval(0, -470, 135, 38, shade(colour, -0.25)) +
          oval(0, -494, 135, 38, colour),
        `translate(${stool * 340 - 170} ${stool * -14})`,
      ),
    ),
  beanbag: ({ colour }) =>
    solid(
      'M-40,-520 C120,-540 210,-380 290,-240 C390,-60 280,10 0,10 C-290,10 -390,-70 -300,-230 C-240,-340 -190,-500 -40,-520 Z',
      colour,
      'twill',
    ) +
    solid('M-200,-270 C-120,-400 110,-400 190,-265 C110,-160 -120,-160 -200,-270 Z', shade(colour, -0.14)) +
    crease(
      'M-200,-270 Q-270,-140 -190,-10 M190,-265 Q265,-130 190,-8 M0,-186 Q16,-90 0,6 M-40,-515 Q-20,-440 -30,-370',
    ),
  ottoman: ({ colour }) =>
    splayedLegs(210, 70) +
    box(-270, -290, 480, 235, colour, 90) +
    box(-278, -345, 496, 62, shade(colour, 0.07), 92) +
    place(tufts(4, 2, -210, 110), 'translate(-30 0)'),
} satisfies Record<string, Drawing>;
