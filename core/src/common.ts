import * as z from 'zod';

export { PAGE_SIZE } from './page-size';

export const id = z.guid('This is not an id.').toLowerCase();
export const idParams = z.object({ id });
export const cursorQuery = z.object({ cursor: z.string().max(500).optional() });

export interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
}

export function pageOf<Item extends z.ZodType>(
  item: Item,
): z.ZodObject<{ items: z.ZodArray<Item>; nextCursor: z.ZodNullable<z.ZodString> }> {
  return z.object({ items: z.array(item), nextCursor: z.string().nullable() });
}

const INVISIBLE = /[\p{Default_Ignorable_Code_Point}\p{Cc}\u2800]/gu;

/** Text that a person types: trimmed, with messages that name the field. What cannot be seen does not fill it. */
export function typedText(label: string, min: number, max: number): z.ZodString {
  const required = `${label} is required.`;
  return z
    .string(required)
    .trim()
    .overwrite((text) => {
      const seen = text.replace(INVISIBLE, '').trim();
      return seen.length < Math.max(min, 1) ? seen : text;
    })
    .min(min, min === 1 ? required : `${label} needs at least ${min} characters.`)
    .max(max, `${label} can have at most ${max} characters.`);
}
