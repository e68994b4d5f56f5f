import {
  both,
  crease,
  dot,
  type Drawing,
  fill,
  line,
  type Look,
  place,
  rect,
  repeat,
  shade,
  slab,
  solid,
  stitch,
  text,
} from './svg';

const RUBBER = '#f6f3ec';

function waistband(y: number, { colour }: Look): string {
  return slab(-160, y, 320, 44, shade(colour, -0.1), 8);
}

function drawstring(y: number): string {
  return line(`M0,${y} q-40,40 -26,110 M0,${y} q36,36 30,96`, RUBBER, 7);
}

function pair(shoe: string): string {
  return place(shoe, 'translate(45 -135) scale(0.92)') + place(shoe, 'translate(-15 165)');
}

/** Things that are laid on a surface, drawn around the origin. */
export const FLAT_LAYS = {
  trousers: (look) =>
    solid(both('M0,-365 L158,-365 C195,-250 200,-100 205,400 L62,406 L0,-110 Z'), look.colour, look.weave) +
    waistband(-400, look) +
    stitch(
      `${both('M75,-354 Q85,-280 175,-275 M66,382 L200,377')} M34,-354 V-215 Q32,-185 0,-180`,
      look.accent,
    ) +
    crease(`M0,-354 V-115 ${both('M30,-170 L120,-195 M35,-135 L110,-140 M85,130 Q130,145 180,125')}`) +
    line(both('M95,-400 L95,-350'), shade(look.colour, -0.3), 11) +
    dot(0, -378, 11, '#c9a25a'),
  joggers: (look) =>
    solid(both('M78,350 L150,350 L146,410 L84,410 Z'), shade(look.colour, -0.15)) +
    solid(both('M0,-365 L158,-365 C215,-200 205,100 160,360 L68,360 C50,200 25,20 0,-95 Z'), look.colour) +
    waistband(-400, look) +
    crease(both('M120,-345 L172,-240 M80,310 Q115,330 155,305 M70,90 Q120,110 170,85')) +
    drawstring(-376),
  skirt: (look) =>
    solid(both('M0,-230 L156,-230 L330,250 Q170,310 0,310 Z'), look.colour, look.weave) +
    repeat(9, (pleat) =>
      crease(`M${(pleat - 4) * 32},-220 L${(pleat - 4) * 68},${305 - (pleat - 4) ** 2 * 2.4}`),
    ) +
    waistband(-268, look),
  sneakers: ({ colour, accent }) =>
    pair(
      solid(
        'M-330,60 C-345,-20 -335,-90 -310,-125 C-250,-70 -180,-70 -130,-135 L-95,-150 C-10,-70 120,-25 240,-5 C310,8 335,35 335,70 Z',
        colour,
      ) +
        solid('M-332,55 C-342,-20 -335,-90 -310,-125 L-262,-92 Q-285,-20 -240,58 Z', accent) +
        line('M-190,45 Q-90,40 -30,-45', accent, 24) +
        stitch('M195,-8 Q160,25 170,60 M-125,-100 Q-20,-25 110,5', shade(colour, -0.35)) +
        repeat(5, (lace) => line(`M${lace * 42 - 80},${lace * 21 - 128} l-22,34`, RUBBER, 11)) +
        slab(-342, 52, 688, 62, RUBBER, 26) +
        line('M-320,106 H322', '#b98d5c', 13),
    ),
  boots: ({ colour, accent }) => {
    const boot =
      solid(
        'M-250,160 C-270,60 -235,0 -245,-230 L-30,-245 C-30,-90 10,-20 160,25 C250,45 275,100 268,165 Z',
        colour,
      ) +
      slab(-252, -262, 228, 48, shade(colour, -0.4), 20) +
      stitch('M-250,40 Q-150,40 -130,155 M-95,-210 Q-95,-20 60,50 L40,155', accent) +
      repeat(6, (lace) =>
        place(
          line('M0,0 l46,-12', accent, 8) + dot(0, 0, 8, '#c9a25a'),
          `translate(${lace * lace * 4.4 - 70} ${lace * 42 - 185})`,
        ),
      ) +
      solid('M-260,152 H276 V205 H-40 L-90,190 V212 H-260 Z', '#33291f') +
      stitch('M-250,165 H268', accent);
    return place(boot, 'translate(120 -70) scale(0.95)') + place(boot, 'translate(-95 90)');
  },
  beanie: ({ colour, accent }) =>
    solid('M-250,100 C-265,-330 265,-330 250,100 Z', colour, 'knit') +
    repeat(14, (tuft) =>
      place(dot(0, -44, 30, shade(accent, -(tuft % 3) * 0.05)), `translate(0 -255) rotate(${tuft * 26})`),
    ) +
    dot(0, -255, 48, accent) +
    slab(-272, 70, 544, 200, shade(colour, -0.08), 40) +
    repeat(21, (rib) => line(`M${rib * 24 - 240},86 v168`, '#000', 5, 0.12)) +
    slab(-50, 125, 100, 90, '#d8b98a', 8),
  scarf: ({ colour, weave }) =>
    repeat(9, (tassel) =>
      line(`M${tassel * 21 - 235},320 l-6,70 M${tassel * 21 + 55},255 l8,70`, shade(colour, -0.1), 9),
    ) +
    solid('M-200,-240 L-20,-150 L-55,335 L-245,325 Z', shade(colour, -0.1), weave) +
    solid(
      'M-215,-230 C-230,-440 230,-440 215,-230 L120,-210 C110,-290 -110,-290 -120,-210 Z',
      shade(colour, -0.2),
      weave,
    ) +
    solid('M10,-140 L195,-220 L235,258 L45,270 Z', colour, weave) +
    solid(
      'M-218,-265 C-120,-170 120,-170 218,-265 C260,-20 -260,-20 -218,-265 Z',
      shade(colour, 0.06),
      weave,
    ) +
    crease('M-170,-170 Q0,-85 170,-170'),
  backpack: ({ colour, accent }) =>
    line('M-60,-310 C-60,-410 60,-410 60,-310', accent, 20) +
    line(both('M200,-180 C320,-60 320,160 235,290'), shade(colour, -0.35), 40) +
    solid(
      'M-250,290 V-90 C-250,-410 250,-410 250,-90 V290 Q250,350 190,350 H-190 Q-250,350 -250,290 Z',
      colour,
      'twill',
    ) +
    solid('M-250,265 H250 V290 Q250,350 190,350 H-190 Q-250,350 -250,290 Z', accent) +
    line('M-215,60 V-90 C-215,-360 215,-360 215,-90 V60', '#000', 7, 0.3) +
    slab(-175, 10, 350, 235, shade(colour, -0.08), 30) +
    line('M-160,68 H160', '#000', 8, 0.35) +
    rect(105, 66, 14, 60, accent, 5) +
    fill('M0,-175 l48,48 l-48,48 l-48,-48 Z', accent),
  cap: ({ colour, accent, print = '' }) =>
    solid('M-265,70 C-290,-330 290,-330 265,70 Z', colour, 'twill') +
    crease(both('M0,-228 Q160,-170 175,50')) +
    dot(0, -230, 19, shade(colour, -0.2)) +
    solid(
      'M-265,60 Q0,-5 265,60 C310,140 320,220 290,262 Q0,170 -290,262 C-320,220 -310,140 -265,60 Z',
      shade(colour, -0.14),
    ) +
    stitch('M-275,215 Q0,128 275,215 M-268,175 Q0,95 268,175', shade(colour, 0.3)) +
    text(print, 0, -40, { size: 150, colour: accent, weight: 800 }),
} satisfies Record<string, Drawing>;
