import { idParams, typedText } from '@campus-market/core/common';
import type { Request } from 'express';
import * as z from 'zod';
import { ApiError, notFound } from '../../platform/http/errors';
import { parseInput } from '../../platform/http/input';
import type { Screen } from './page';

export const noteForm = z.object({ note: typedText('Note', 0, 500).default('') });

/** What a student is told. It is quoted inside a sentence, which has a full stop of its own. */
export function reasonText(shortest: number): z.ZodType<string> {
  return typedText('The reason', shortest, 300).transform((text) => text.replace(/(?<=[^.])\.$/, ''));
}

export function formOf<Schema extends z.ZodType>(schema: Schema, request: Request): z.output<Schema> {
  return parseInput(schema, (request.body ?? {}) as object);
}

export function idOf(request: Request): string {
  const params = idParams.safeParse(request.params);
  if (!params.success) throw notFound('page');
  return params.data.id;
}

/** Shows a refused form again, with all that was typed and each error beside its field. */
export function refused(screen: Screen, request: Request, error: unknown): Screen {
  if (!(error instanceof ApiError)) throw error;
  const data = {
    ...screen.data,
    values: request.body as object,
    errors: error.extra.fields,
    problem: error.message,
  };
  return { ...screen, status: error.status, data };
}
