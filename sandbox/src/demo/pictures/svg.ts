/** What sets one item apart from others of its kind. */
export interface Look {
  colour: string;
  accent: string;
  /** Lettering on the item, such as a team name. */
  print?: string;
  weave?: Weave;
}

export type Drawing = (look: Look) => string;

export const WEAVES = ['plaid', 'stripes', 'knit', 'twill', 'dots'] as const;
export type Weave = (typeof WEAVES)[number];

export const SANS = 'Inter, Helvetica, Arial, sans-serif';
export const SERIF = "Georgia, 'DejaVu Serif', serif";
export const STEEL = '#b9bec4';
export const IRON = '#26282c';

/** Mixes a `#rrggbb` colour with white (a positive amount, up to 1) or black (a negative one). */
export function shade(colour: string, amount: number): string {
  const target = amount > 0 ? 255 : 0;
  const channels = [...Buffer.from(colour.slice(1), 'hex')];
  return `#${Buffer.from(channels.map((value) => value + (target - value) * Math.abs(amount))).toString('hex')}`;
}

export function pick<Item>(items: readonly Item[], index: number): Item {
  const item = items[index % items.length];
  if (item === undefined) throw new Error('There is nothing to pick from.');
  return item;
}

export function repeat(count: number, draw: (index: number) => string): string {
  return Array.from({ length: count }, (_, index) => draw(index)).join('');
}

/** Adds the mirror image of a path written in absolute `x,y` pairs. */
export function both(half: string): string {
  return `${half} ${half.replace(/(-?[\d.]+),/g, (_, x: string) => `${-Number(x)},`)}`;
}

export function fill(outline: string, paint: string, opacity = 1): string {
  return `<path d="${outline}" fill="${paint}" fill-opacity="${opacity}"/>`;
}

export function line(outline: string, paint: string, width: number, opacity = 1): string {
  return `<path d="${outline}" fill="none" stroke="${paint}" stroke-width="${width}" stroke-opacity="${opacity}" stroke-linecap="round" stroke-linejoin="round"/>`;
}

export function stitch(outline: string, paint: string): string {
  return `<g stroke-dasharray="7 7">${line(outline, paint, 2.5, 0.85)}</g>`;
}

/** A fold or crease that reads on light and dark cloth alike. */
export function crease(outline: string): string {
  return line(outline, '#000', 4, 0.17) + place(line(outline, '#fff', 3, 0.09), 'translate(4 1)');
}

export function rect(x: number, y: number, width: number, height: number, paint: string, radius = 0): string {
  return `<rect x="${x}" y="${y}" width="${width}" height="${height}" rx="${radius}" fill="${paint}"/>`;
}

export function oval(x: number, y: number, radiusX: number, radiusY: number, paint: string): string {
  return `<ellipse cx="${x}" cy="${y}" rx="${radiusX}" ry="${radiusY}" fill="${paint}"/>`;
}

export function dot(x: number, y: number, radius: number, paint: string): string {
  return oval(x, y, radius, radius, paint);
}

export function ring(x: number, y: number, radius: number, paint: string, width: number): string {
  return `<circle cx="${x}" cy="${y}" r="${radius}" fill="none" stroke="${paint}" stroke-width="${width}"/>`;
}

/** A shape lit from the upper left. */
export function solid(outline: string, colour: string, weave?: Weave): string {
  return (
    fill(outline, colour) + (weave ? fill(outline, `url(#${weave})`) : '') + fill(outline, 'url(#light)')
  );
}

export function slab(
  x: number,
  y: number,
  width: number,
  height: number,
  colour: string,
  radius = 4,
): string {
  return rect(x, y, width, height, colour, radius) + rect(x, y, width, height, 'url(#light)', radius);
}

/** A box seen from the front, a little above and to the right. */
export function box(x: number, y: number, width: number, height: number, colour: string, depth = 60): string {
  const back = `l${depth},${-depth * 0.55}`;
  return (
    fill(`M${x},${y} ${back} h${width} L${x + width},${y} Z`, shade(colour, 0.2)) +
    fill(`M${x + width},${y} ${back} v${height} L${x + width},${y + height} Z`, shade(colour, -0.24)) +
    slab(x, y, width, height, colour, 0)
  );
}

export function place(content: string, transform: string): string {
  return `<g transform="${transform}">${content}</g>`;
}

/** Fades each shape by itself, as a group's own opacity costs a second canvas. */
export function faded(content: string, opacity: number): string {
  const inheriting = content.replace(/ (fill|stroke)-opacity="1"/g, '');
  return `<g fill-opacity="${opacity}" stroke-opacity="${opacity}">${inheriting}</g>`;
}

export function clipped(content: string, outline: string, name: string): string {
  return `<clipPath id="${name}"><path d="${outline}"/></clipPath><g clip-path="url(#${name})">${content}</g>`;
}

/** Shading, weaves, faint lines and lettering, which all lie within an item's outline. */
const SURFACE_DETAIL = /<[^>]*(url\(|opacity="0)[^>]*\/>|<text.*?<\/text>/g;

/** Stacks faint silhouettes, because a blur filter would make drawing four times slower. */
export function shadowOf(content: string): string {
  const silhouette = content.replace(SURFACE_DETAIL, '').replace(/#[0-9a-f]+/g, '#000');
  return repeat(5, (layer) => faded(place(silhouette, `translate(${layer * 3.5} ${layer * 4.5 + 3})`), 0.06));
}

interface Lettering {
  size: number;
  colour: string;
  font?: string;
  weight?: number;
  anchor?: 'start' | 'middle';
  spacing?: number;
}

export function text(words: string, x: number, y: number, lettering: Lettering): string {
  const { size, colour, font = SANS, weight = 700, anchor = 'middle', spacing = 0 } = lettering;
  const escaped = words.replaceAll('&', '&amp;').replaceAll('<', '&lt;');
  return `<text x="${x}" y="${y}" font-family="${font}" font-size="${size}" font-weight="${weight}" fill="${colour}" text-anchor="${anchor}" letter-spacing="${spacing}">${escaped}</text>`;
}

function tile(name: Weave, size: number, content: string): string {
  return `<pattern id="${name}" width="${size}" height="${size}" patternUnits="userSpaceOnUse">${content}</pattern>`;
}

/** Wraps a scene of 1000 by 1000 units, with the gradients and weaves that drawings name. */
export function svgDocument(scene: string, { accent }: Look, pixels: number): string {
  const bands = `${fill('M0,0 h90 v36 h-90 Z', accent, 0.5)}${fill('M0,0 h36 v90 h-36 Z', accent, 0.5)}`;
  return `<svg xmlns="http://www.w3.org/2000/svg" width="${pixels}" height="${pixels}" viewBox="0 0 1000 1000"><defs>
<linearGradient id="light" x2="1" y2="0.8"><stop stop-color="#fff" stop-opacity="0.16"/><stop offset="0.45" stop-color="#fff" stop-opacity="0"/><stop offset="0.46" stop-opacity="0"/><stop offset="1" stop-opacity="0.17"/></linearGradient>
<linearGradient id="daylight" href="#light" x1="-0.2" x2="1.3" y2="0"/>
<radialGradient id="pool"><stop offset="0.3" stop-opacity="0.3"/><stop offset="1" stop-opacity="0"/></radialGradient>
<radialGradient id="glow"><stop stop-color="#fff3c9" stop-opacity="0.95"/><stop offset="1" stop-color="#fff3c9" stop-opacity="0"/></radialGradient>
${tile('plaid', 90, bands + line('M0,63 h90 M63,0 v90', '#fff', 3, 0.35))}
${tile('stripes', 40, rect(0, 0, 40, 15, accent))}
${tile('knit', 36, line('M4,0 l10,18 l-10,18 M14,0 l-10,18 l10,18 M27,0 v36', '#000', 3, 0.11))}
${tile('twill', 10, line('M0,10 L10,0', '#fff', 2, 0.12))}
${tile('dots', 56, dot(14, 14, 7, accent) + dot(42, 42, 7, accent))}
</defs>${scene}</svg>`;
}
