import {
  both,
  crease,
  dot,
  type Drawing,
  fill,
  line,
  type Look,
  rect,
  repeat,
  shade,
  solid,
  STEEL,
  stitch,
  text,
} from './svg';

const BODY = both('M0,-290 L70,-310 L185,-265 C200,-180 185,-100 180,-40 L186,290 Q90,304 0,304 Z');
const LONG_SLEEVES = both('M180,-268 C250,-240 275,-150 295,-40 L335,250 L255,268 L200,-10 L165,-110 Z');
const CUFFS = both('M258,262 L332,246 L332,298 L272,310 Z');
const HEM = both('M0,292 Q90,294 184,280 L176,336 Q90,346 0,346 Z');
const FOLDS =
  'M-165,-60 Q-135,0 -142,90 M160,20 Q128,110 150,220 M-262,-20 q22,22 44,18 M268,30 q-20,20 -44,14';
const BRASS = '#c9a25a';

function sleeved({ colour, weave }: Look): string {
  return (
    solid(CUFFS, shade(colour, -0.16)) +
    solid(LONG_SLEEVES, shade(colour, -0.07), weave) +
    solid(BODY, colour, weave) +
    crease(FOLDS) +
    line(both('M185,-265 C200,-180 185,-100 180,-40'), '#000', 3, 0.18)
  );
}

function ribbedHem({ colour }: Look): string {
  return (
    solid(HEM, shade(colour, -0.13)) + repeat(23, (rib) => line(`M${rib * 15 - 165},299 v36`, '#000', 2, 0.1))
  );
}

function crewNeck({ colour }: Look): string {
  return (
    fill('M-72,-308 Q0,-292 72,-308 C60,-220 -60,-220 -72,-308 Z', shade(colour, -0.38)) +
    rect(-15, -292, 30, 18, '#f2efe8', 2) +
    line('M-72,-303 C-58,-222 58,-222 72,-303', shade(colour, -0.14), 17)
  );
}

function chestPrint({ print, accent }: Look, y: number): string {
  if (!print) return '';
  return (
    text(print, 0, y, { size: Math.min(78, 380 / print.length), colour: accent, weight: 800, spacing: 3 }) +
    line(`M-95,${y + 24} h190 M-60,${y + 40} h120`, accent, 6)
  );
}

function buttons(x: number, top: number, count: number, gap: number, colour: string, radius = 7): string {
  return repeat(count, (index) => dot(x, top + index * gap, radius, colour));
}

function collar({ colour }: Look): string {
  const points = both('M0,-240 L66,-328 L104,-288 L62,-196 Z');
  return (
    fill('M-66,-328 H66 L0,-236 Z', shade(colour, -0.38)) +
    solid(points, shade(colour, 0.08)) +
    line(points, '#000', 2.5, 0.25)
  );
}

function hood({ colour }: Look): string {
  return (
    solid(
      'M0,-205 C-150,-235 -150,-300 -105,-365 C-60,-415 60,-415 105,-365 C150,-300 150,-235 0,-205 Z',
      shade(colour, 0.05),
    ) +
    fill(
      'M0,-222 C-80,-270 -90,-320 -62,-350 C-30,-372 30,-372 62,-350 C90,-320 80,-270 0,-222 Z',
      shade(colour, -0.42),
    )
  );
}

function zip(top: number, bottom: number): string {
  return (
    line(`M0,${top} V${bottom}`, '#000', 11, 0.35) +
    stitch(`M0,${top} V${bottom}`, STEEL) +
    rect(-6, top + 14, 12, 34, STEEL, 4)
  );
}

function standingCollar(colour: string): string {
  return (
    solid('M-82,-345 Q0,-325 82,-345 L92,-275 Q0,-225 -92,-275 Z', colour) +
    fill('M-82,-345 Q0,-368 82,-345 Q0,-305 -82,-345 Z', shade(colour, -0.45))
  );
}

function lapels({ colour }: Look, lining: string): string {
  const outline = both('M0,10 L58,-322 L100,-296 L122,-222 L92,-208 L124,-176 Z');
  return (
    fill('M-60,-322 H60 L0,10 Z', lining) +
    solid(outline, shade(colour, 0.07)) +
    line(outline, '#000', 3, 0.3)
  );
}

/** Garments for a hanger, drawn around the origin with the shoulders near y = -290. */
export const TOPS = {
  tee: (look) =>
    solid(
      both('M0,-290 L70,-310 L200,-266 L335,-110 L245,-42 L192,-105 L200,310 Q90,326 0,322 Z'),
      look.colour,
      look.weave,
    ) +
    crease(
      'M-180,-80 Q-145,0 -160,120 M172,60 Q140,160 165,260 M-200,-262 Q-182,-180 -192,-108 M200,-262 Q182,-180 192,-108',
    ) +
    stitch('M-195,292 Q0,314 195,292', shade(look.colour, -0.25)) +
    crewNeck(look) +
    chestPrint(look, -90),
  sweater: (look) => ribbedHem(look) + sleeved(look) + crewNeck(look) + chestPrint(look, -85),
  hoodie: (look) =>
    ribbedHem(look) +
    sleeved(look) +
    solid('M-95,105 H95 Q105,180 145,205 V262 H-145 V205 Q-105,180 -95,105 Z', shade(look.colour, -0.07)) +
    hood(look) +
    line(both('M34,-226 Q44,-180 38,-128'), '#f4f1ea', 7) +
    chestPrint(look, -35),
  shirt: (look) =>
    sleeved(look) +
    line('M-14,-230 V300 M14,-230 V300 M58,-140 h88 v88 l-44,16 l-44,-16 Z', '#000', 3, 0.22) +
    buttons(0, -195, 6, 88, '#f4f1ea') +
    collar(look),
  trucker: (look) =>
    ribbedHem(look) +
    sleeved(look) +
    stitch(
      both(
        'M18,-220 V340 M18,-165 L188,-165 M55,-140 L150,-140 L148,-50 L102,-30 L57,-50 Z M55,-108 L102,-92 L150,-108 M82,-34 L92,285 M122,-34 L112,285',
      ),
      look.accent,
    ) +
    line('M0,-235 V344', '#000', 4, 0.3) +
    buttons(0, -190, 6, 101, BRASS, 9) +
    dot(-102, -106, 8, BRASS) +
    dot(102, -106, 8, BRASS) +
    collar(look),
  puffer: (look) =>
    repeat(6, (row) =>
      solid(
        both(
          `M${165 + row * 15},${row * 90 - 262} Q${250 + row * 20},${row * 90 - 290} ${268 + row * 17},${row * 90 - 170} Q${220 + row * 16},${row * 90 - 140} ${172 + row * 15},${row * 90 - 160} Z`,
        ),
        shade(look.colour, -0.1),
      ),
    ) +
    repeat(6, (step) => {
      const y = 215 - step * 103;
      const slope = step === 5 ? 30 : 0;
      const outline = both(
        `M0,${y} L175,${y + slope} Q227,${y + 60} 191,${y + 112} Q95,${y + 123} 0,${y + 123} Z`,
      );
      return (
        solid(outline, step > 3 ? look.accent : look.colour) +
        line(outline, '#000', 3, 0.2) +
        line(`M-150,${y + 48} q60,-10 115,-6`, '#fff', 12, 0.12)
      );
    }) +
    standingCollar(look.accent) +
    zip(-322, 335),
  fleece: (look) =>
    ribbedHem(look) +
    sleeved(look) +
    standingCollar(shade(look.colour, 0.05)) +
    line('M0,-318 V-50', look.accent, 36) +
    buttons(0, -295, 4, 72, '#f4f1ea', 9) +
    rect(55, -150, 100, 105, shade(look.colour, -0.08), 10) +
    fill('M52,-156 h106 v32 l-53,20 l-53,-20 Z', look.accent),
  raincoat: (look) =>
    solid('M-184,250 H184 L200,385 Q0,405 -200,385 Z', shade(look.colour, -0.08)) +
    sleeved(look) +
    line(both('M60,150 L155,150 L155,255 L60,255 Z M60,180 L155,180'), '#000', 3, 0.22) +
    zip(-215, 392) +
    hood(look),
  blazer: (look) =>
    sleeved(look) +
    lapels(look, look.accent) +
    line(`M0,10 V210 ${both('M0,210 Q8,280 50,302 M75,150 L160,144')} M115,-110 l55,-5`, '#000', 5, 0.35) +
    buttons(12, 45, 2, 85, BRASS, 10),
  coat: (look) =>
    solid('M-184,200 H184 L212,420 Q0,440 -212,420 Z', shade(look.colour, -0.06), look.weave) +
    sleeved(look) +
    lapels(look, shade(look.colour, -0.45)) +
    line(`M0,10 V428 ${both('M120,150 L145,245')}`, '#000', 5, 0.28) +
    buttons(-48, 30, 3, 95, look.accent, 12) +
    buttons(48, 30, 3, 95, look.accent, 12),
  dress: ({ colour, weave }) =>
    line(both('M92,-292 L88,-190'), colour, 15) +
    solid(
      both(
        'M0,-150 L88,-215 Q135,-160 122,-110 L98,-20 C170,100 235,260 268,385 Q200,425 135,402 Q65,432 0,412 Z',
      ),
      colour,
      weave,
    ) +
    crease(both('M40,0 Q70,200 68,410 M75,0 Q150,200 180,400')) +
    line('M-96,-22 Q0,-8 96,-22', shade(colour, -0.25), 16),
} satisfies Record<string, Drawing>;

export const HANGER =
  line('M0,-330 V-385 c0,-22 30,-22 30,-48 c0,-36 -58,-36 -58,-2', '#7d8288', 7) +
  dot(1, -440, 13, '#a67c4e') +
  line('M-150,-250 L0,-335 L150,-250', '#b98d5c', 20);
