import type * as z from 'zod';
import { ApiError, invalidField } from './errors';

const DEEPEST_NESTING = 8;

// PostgreSQL can store neither NUL nor half of a surrogate pair.
function isStorable(value: unknown, depth: number): boolean {
  if (typeof value === 'string') return value.isWellFormed() && !value.includes('\0');
  if (typeof value !== 'object' || value === null) return true;
  return depth < DEEPEST_NESTING && Object.values(value).every((inner) => isStorable(inner, depth + 1));
}

/** Parses what a caller sent, or throws a 422 that names each bad field. */
export function parseInput<Schema extends z.ZodType>(schema: Schema, input: object): z.output<Schema> {
  for (const [field, value] of Object.entries(input)) {
    if (!isStorable(value, 0)) throw invalidField(field, 'This contains characters that cannot be stored.');
  }
  const result = schema.safeParse(input);
  if (result.success) return result.data;

  const fields = new Map<string, string>();
  for (const { path, message } of result.error.issues) {
    const field = String(path[0] ?? 'body');
    if (!fields.has(field)) fields.set(field, message);
  }
  throw new ApiError(422, 'invalid_input', [...fields.values()].join(' '), {
    fields: Object.fromEntries(fields),
  });
}
