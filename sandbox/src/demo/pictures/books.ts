import {
  clipped,
  dot,
  faded,
  fill,
  line,
  type Look,
  oval,
  pick,
  place,
  rect,
  repeat,
  ring,
  SANS,
  SERIF,
  shade,
  shadowOf,
  slab,
  text,
} from './svg';

export interface Cover extends Look {
  title: string;
  author: string;
  edition?: string;
  isbn: string;
  motif: Motif;
}

const PAPER = '#f7f2e6';
const WHITE = '#fffdf8';
const LEFT = -285;
const TOP = -375;
const WIDTH = 570;
const HEIGHT = 750;
const OUTLINE = `M${LEFT},${TOP} h${WIDTH} v${HEIGHT} h${-WIDTH} Z`;

/** Cover art, drawn around the origin in about 570 by 340 units. */
const MOTIFS = {
  curves: (ink) =>
    repeat(11, (step) =>
      line(
        `M-300,${60 + step * 9} C-120,${-330 + step * 34} 60,${330 - step * 26} 300,${-140 + step * 16}`,
        ink,
        5,
        1 - step * 0.07,
      ),
    ),
  leaf: (ink) =>
    repeat(7, (step) =>
      place(
        fill('M0,0 C-62,-90 -48,-210 0,-290 C48,-210 62,-90 0,0 Z', ink, 0.62) +
          line('M0,0 V-250', WHITE, 2, 0.6),
        `translate(0 150) rotate(${step * 24 - 72})`,
      ),
    ),
  molecule: (ink) =>
    repeat(5, (step) =>
      place(
        line('M0,-70 L61,-35 V35 L0,70 L-61,35 V-35 Z', ink, 9) +
          dot(0, -70, 18, WHITE) +
          dot(61, 35, 13, ink),
        `translate(${step * 61 - 122} ${step % 2 ? 58 : -48})`,
      ),
    ),
  chart: (ink) =>
    repeat(8, (step) =>
      fill(
        `M${step * 60 - 232},160 h44 v${-60 - step * 26 - (step % 3) * 18} h-44 Z`,
        ink,
        0.45 + step * 0.07,
      ),
    ) + line('M-220,40 L-100,-30 L-30,0 L90,-100 L210,-140', WHITE, 7),
  rings: (ink) =>
    repeat(8, (step) => faded(ring(step * 7 - 20, 0, 165 - step * 20, ink, 11), 0.35 + step * 0.09)),
  orbit: (ink) =>
    repeat(3, (step) =>
      place(
        line('M-190,0 a190,62 0 1 0 380,0 a190,62 0 1 0 -380,0', ink, 6) + dot(-190, 0, 13, WHITE),
        `rotate(${step * 60}) scale(0.92)`,
      ),
    ) + dot(0, 0, 28, WHITE),
  tree: (ink) =>
    repeat(7, (node) => {
      const level = Math.floor(Math.log2(node + 1));
      const reach = 120 / 2 ** level;
      const branches =
        line(`M${-reach},92 L0,0 L${reach},92`, ink, 5) + dot(-reach, 92, 15, ink) + dot(reach, 92, 15, ink);
      return place(
        branches + dot(0, 0, 20, WHITE),
        `translate(${(node + 1.5 - 2 ** level) * reach * 4 - 240} ${level * 92 - 135})`,
      );
    }),
  tiles: (ink) =>
    repeat(15, (step) =>
      place(
        fill('M-48,-48 h96 a96,96 0 0 1 -96,96 Z', step % 4 ? ink : WHITE, 0.95 - (step % 3) * 0.22),
        `translate(${(step % 5) * 98 - 196} ${Math.floor(step / 5) * 98 - 98}) rotate(${step * 90})`,
      ),
    ),
  hills: (ink) =>
    dot(80, -70, 78, WHITE) +
    repeat(4, (step) =>
      fill(
        `M-300,${step * 40 - 10} q${130 + step * 50},${step % 2 ? 80 : -110} 320,0 t300,-10 V400 H-300 Z`,
        shade(ink, -step * 0.2),
      ),
    ),
  skyline: (ink) =>
    dot(-140, -105, 46, WHITE) +
    repeat(10, (step) => {
      const top = pick([10, -50, 40, -20, -130, -70, 20], step);
      return (
        rect(step * 58 - 288, top, 54, 500, shade(ink, -0.15 - (step % 3) * 0.15)) +
        repeat(4, (floor) => rect(step * 58 - 274 + (floor % 2) * 16, top + 16 + floor * 26, 9, 13, WHITE))
      );
    }),
  eye: (ink) =>
    fill('M-230,0 Q0,-220 230,0 Q0,220 -230,0 Z', WHITE) +
    dot(0, 0, 92, ink) +
    dot(0, 0, 42, '#111') +
    oval(26, -28, 15, 13, WHITE),
  speech: (ink) =>
    fill('M-210,-140 h270 v160 h-170 l-55,55 v-55 h-45 Z', WHITE) +
    fill('M-40,-50 h250 v155 h-45 v55 l-55,-55 h-150 Z', ink),
} satisfies Record<string, (ink: string) => string>;

export type Motif = keyof typeof MOTIFS;
export const MOTIF_NAMES = Object.keys(MOTIFS) as Motif[];

function wrap(words: string, columns: number): string[] {
  return words.match(new RegExp(`\\S.{0,${columns - 1}}(?=\\s|$)|\\S+`, 'g')) ?? [];
}

/** Fonts differ between machines, so the size assumes wide letters. */
function heading({ title, edition }: Cover): string {
  const [name = title, subtitle] = title.split(': ');
  const rows = wrap(name, name.length > 26 ? 17 : Math.max(10, Math.ceil(name.length * 0.6)));
  const letterWidth = edition ? 0.63 : 0.68;
  const size = Math.min(
    96,
    195 / rows.length,
    490 / letterWidth / Math.max(...rows.map((row) => row.length)),
  );
  const x = edition ? LEFT + 52 : 6;
  const style = {
    colour: WHITE,
    font: edition ? SANS : SERIF,
    anchor: edition ? 'start' : 'middle',
  } as const;
  const rowLevel = (row: number): number => TOP + 48 + size * (row * 1.08 + 0.9);
  return (
    rows.map((row, index) => text(row, x, rowLevel(index), { ...style, size })).join('') +
    (subtitle ? text(subtitle, x, rowLevel(rows.length - 1) + 54, { ...style, size: 34, weight: 400 }) : '')
  );
}

function bound(face: string, colour: string): string {
  const backBoard = rect(LEFT + 8, TOP + 22, WIDTH + 14, HEIGHT, shade(colour, -0.35), 8);
  return (
    shadowOf(backBoard) +
    backBoard +
    fill(`M${LEFT + 4},${-TOP} L${-LEFT},${TOP + 4} l16,18 v${HEIGHT - 7} h${-WIDTH} Z`, PAPER) +
    clipped(rect(LEFT, TOP, WIDTH, HEIGHT, colour) + face, OUTLINE, 'cover') +
    fill(OUTLINE, 'url(#light)') +
    fill(`M${LEFT + 16},${TOP} h7 v${HEIGHT} h-7 Z`, '#000', 0.2) +
    fill(`M${LEFT + 23},${TOP} h4 v${HEIGHT} h-4 Z`, '#fff', 0.14)
  );
}

export function frontCover(cover: Cover): string {
  const { colour, accent, author, edition, motif } = cover;
  const credit = edition
    ? text(author, LEFT + 52, 308, { size: 30, colour: WHITE, anchor: 'start' }) +
      text(`${edition} edition`.toUpperCase(), LEFT + 52, 346, {
        size: 22,
        colour: shade(accent, 0.3),
        anchor: 'start',
        spacing: 3,
      })
    : text(author.toUpperCase(), 6, 328, { size: 28, colour: WHITE, font: SERIF, weight: 400, spacing: 2 });
  const footer = rect(LEFT, 260, WIDTH, 120, shade(colour, -0.4));
  return bound(place(MOTIFS[motif](accent), 'translate(6 80)') + heading(cover) + footer + credit, colour);
}

function paragraphs(x: number, y: number, width: number, rows: number, ink: string): string {
  return repeat(rows, (row) =>
    row % 6 === 5 ? '' : line(`M${x},${y + row * 22} h${row % 6 === 4 ? width * 0.6 : width}`, ink, 6, 0.35),
  );
}

export function backCover({ colour, accent, title, isbn }: Cover): string {
  const bars = repeat(39, (bar) =>
    rect(-14 + bar * 6.2, 205, 1.5 + ((Number(isbn[bar % 13]) + bar) % 3) * 1.5, 80, '#111'),
  );
  const face =
    text(title, LEFT + 56, -290, { size: Math.min(36, 760 / title.length), colour: WHITE, anchor: 'start' }) +
    rect(LEFT + 56, -262, 110, 8, accent) +
    paragraphs(LEFT + 58, -205, 455, 17, WHITE) +
    rect(-34, 186, 280, 144, WHITE, 6) +
    bars +
    text(`ISBN ${isbn}`, 106, 314, { size: 21, colour: '#111', weight: 400 });
  return bound(face, colour);
}

export function openPages({ colour, accent, motif }: Cover): string {
  const figure = rect(-290, -185, 580, 370, colour) + MOTIFS[motif](accent);
  const boards = rect(-445, -290, 890, 590, shade(colour, -0.2), 10);
  return (
    shadowOf(boards) +
    boards +
    slab(-430, -280, 430, 566, WHITE, 6) +
    slab(0, -280, 430, 566, WHITE, 6) +
    line('M0,-278 V284', '#000', 5, 0.16) +
    text('Chapter 3', -385, -200, { size: 42, colour, anchor: 'start' }) +
    paragraphs(-383, -150, 335, 17, '#333') +
    place(clipped(figure, 'M-290,-185 h580 v370 h-580 Z', 'figure'), 'translate(215 -125) scale(0.58)') +
    paragraphs(50, 25, 330, 11, '#333')
  );
}
