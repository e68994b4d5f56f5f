import sharp from 'sharp';
import { desk, FLOOR_LEVEL, room, surface, wall } from './backdrops';
import { backCover, type Cover, frontCover, openPages } from './books';
import { CASEWORK } from './casework';
import { FLAT_LAYS } from './flat-lays';
import { SEATING } from './seating';
import { type Look, oval, pick, place, shadowOf, svgDocument } from './svg';
import { HANGER, TOPS } from './tops';

const CLOTHING = { ...TOPS, ...FLAT_LAYS };
const FURNITURE = { ...SEATING, ...CASEWORK };

type ClothingKind = keyof typeof CLOTHING;
type FurnitureKind = keyof typeof FURNITURE;

export const CLOTHING_KINDS = Object.keys(CLOTHING) as ClothingKind[];
export const FURNITURE_KINDS = Object.keys(FURNITURE) as FurnitureKind[];

export type Subject =
  | ({ category: 'books' } & Cover)
  | ({ category: 'clothing'; kind: ClothingKind } & Look)
  | ({ category: 'furniture'; kind: FurnitureKind } & Look);

export interface Shot {
  /** Chooses the backdrop and the tilt. */
  variant: number;
  /** 0 is the cover picture; 1 and 2 show the item in other ways. */
  view: number;
  pixels: number;
}

function laidDown(drawing: string, variant: number): string {
  return place(drawing, `translate(495 492) rotate(${pick([-4, 3, -2, 5, 0, -6, 2], variant)})`);
}

function closeUp(scene: string, x: number, y: number): string {
  return place(scene, `translate(500 500) scale(1.7) translate(${-x} ${-y})`);
}

function sceneOf(subject: Subject, { variant, view }: Shot): string {
  switch (subject.category) {
    case 'books':
      return (
        desk(variant) + laidDown(pick([frontCover, backCover, openPages], view)(subject), variant + view)
      );
    case 'clothing': {
      const drawing = CLOTHING[subject.kind](subject);
      const hung = subject.kind in TOPS && view < 2 && variant % 3 !== 0;
      const scene = hung
        ? wall(variant) +
          place(shadowOf(HANGER + drawing) + HANGER + drawing, 'translate(500 530) scale(1.04)')
        : surface(variant + (view >> 1)) +
          laidDown(place(shadowOf(drawing) + drawing, 'scale(1.06)'), variant + view);
      return view === 1 ? closeUp(scene, 500, 400) : scene;
    }
    case 'furniture': {
      const standing = oval(10, -14, 400, 48, 'url(#pool)') + FURNITURE[subject.kind](subject);
      const scene =
        room(variant) +
        place(standing, `translate(500 ${FLOOR_LEVEL}) scale(${view === 2 ? '-0.85 0.85' : 1.04})`);
      return view === 1 ? closeUp(scene, 440, 520) : scene;
    }
  }
}

/** Draws a square JPEG of the subject. */
export function renderPicture(subject: Subject, shot: Shot): Promise<Buffer> {
  const svg = svgDocument(sceneOf(subject, shot), subject, shot.pixels);
  return sharp(Buffer.from(svg)).jpeg({ quality: 95, optimiseCoding: false }).toBuffer();
}
