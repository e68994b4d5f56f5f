import { CONDITIONS, TRADE_MODES } from '@campus-market/core/listing-labels';
import type { ListingInput } from '@campus-market/core/listings';
import * as z from 'zod';
import { MOTIF_NAMES } from '../pictures/books';
import { CLOTHING_KINDS, FURNITURE_KINDS, type Subject } from '../pictures/render';
import { pick, WEAVES } from '../pictures/svg';
import { BOOK_NOTES, TEXTBOOKS, TRADED_BOOKS } from './books';
import { CLOTHING, TRADED_CLOTHING } from './clothing';
import { FURNITURE, TRADED_FURNITURE } from './furniture';

export interface Sample {
  listing: Omit<ListingInput, 'photos'>;
  subject: Subject;
}

export const isBook = ({ listing }: Sample): boolean => listing.category === 'books';

const word = z.string();
const maybe = word.optional();
const hex = word.regex(/^#[0-9a-f]{6}$/);
const cents = word.transform((dollars) => Number(dollars) * 100);
const condition = z.enum(CONDITIONS);

const copyRow = z.tuple([z.enum(TRADE_MODES), cents, condition]);
const bookRow = z.tuple([word, word, maybe, word, maybe, hex, hex, z.enum(MOTIF_NAMES), word]);
const clothingRow = z.tuple([
  word,
  cents,
  condition,
  word,
  word,
  z.enum(CLOTHING_KINDS),
  hex,
  hex,
  z.enum(WEAVES).optional(),
  maybe,
  word,
]);
const furnitureRow = z.tuple([word, cents, condition, word, z.enum(FURNITURE_KINDS), hex, hex, word]);

function rowsOf<Row>(table: string, schema: z.ZodType<Row>): Row[] {
  return table
    .trim()
    .split('\n')
    .map((row) => schema.parse(row.split('|').map((cell) => cell.trim() || undefined)));
}

function books(table: string): Sample[] {
  return rowsOf(table, bookRow).flatMap(
    ([title, author, edition, isbn, courseCode, colour, accent, motif, copies], row) =>
      copies.split(', ').map((copy, index): Sample => {
        const [mode, priceCents, condition] = copyRow.parse(copy.split(' '));
        const description = [
          courseCode && `The book for ${courseCode}.`,
          pick<string>(BOOK_NOTES[condition], row + index),
          mode === 'rent' && 'Yours until finals; pencil only, please.',
        ];
        return {
          listing: {
            category: 'books',
            mode,
            title,
            priceCents,
            condition,
            author,
            edition,
            isbn,
            courseCode,
            description: description.filter(Boolean).join(' '),
          },
          subject: { category: 'books', title, author, edition, isbn, colour, accent, motif },
        };
      }),
  );
}

function clothing(table: string): Sample[] {
  return rowsOf(table, clothingRow).map(
    ([title, priceCents, condition, brand, size, kind, colour, accent, weave, print, description]) => ({
      listing: { category: 'clothing', title, priceCents, condition, brand, size, description },
      subject: { category: 'clothing', kind, colour, accent, weave, print },
    }),
  );
}

function furniture(table: string): Sample[] {
  return rowsOf(table, furnitureRow).map(
    ([title, priceCents, condition, dimensions, kind, colour, accent, description], row) => ({
      listing: {
        category: 'furniture',
        title,
        priceCents,
        condition,
        dimensions,
        description,
        floor: 1 + (row % 4),
        lift: row % 4 > 1,
        helpsCarry: row % 3 === 0,
      },
      subject: { category: 'furniture', kind, colour, accent },
    }),
  );
}

/** Merges lists so that each is spread evenly through the result, in its own order. */
function interleave(...lists: Sample[][]): Sample[] {
  return lists
    .flatMap((list) => list.map((sample, index) => ({ sample, position: index / list.length })))
    .sort((a, b) => a.position - b.position)
    .map(({ sample }) => sample);
}

/** Deals neighbours into piles, so that copies of one book do not follow each other in the feed. */
function scatter(samples: Sample[], piles: number): Sample[] {
  return Array.from({ length: piles }, (_, pile) =>
    samples.filter((_, index) => index % piles === pile),
  ).flat();
}

/** What is for sale or rent, newest first. */
export function currentStock(): Sample[] {
  return interleave(furniture(FURNITURE), scatter(books(TEXTBOOKS), 9), clothing(CLOTHING));
}

/** What the demo student bought and sold in earlier months, oldest first. */
export function tradedStock(): Sample[] {
  return interleave(clothing(TRADED_CLOTHING), furniture(TRADED_FURNITURE), books(TRADED_BOOKS));
}
