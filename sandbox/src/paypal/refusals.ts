import type { ErrorRequestHandler, Response } from 'express';
import * as z from 'zod';
import { newId } from './books';

/** An error in PayPal's shape: a name, and details that carry the code of the cause. */
export class Refusal extends Error {
  constructor(
    readonly status: number,
    override readonly name: string,
    readonly details?: object[],
  ) {
    super(`The sandbox refused this request: ${name}`);
  }
}

export const unprocessable = (issue: string): Refusal =>
  new Refusal(422, 'UNPROCESSABLE_ENTITY', [{ issue }]);

export const invalid = (issue: string): Refusal => new Refusal(400, 'INVALID_REQUEST', [{ issue }]);

export function found<Row>(row: Row | undefined): Row {
  if (row === undefined) throw new Refusal(404, 'RESOURCE_NOT_FOUND', [{ issue: 'INVALID_RESOURCE_ID' }]);
  return row;
}

function asRefusal(error: unknown): Refusal | null {
  if (error instanceof Refusal) return error;
  if (error instanceof SyntaxError) return invalid('MALFORMED_REQUEST_JSON');
  if (!(error instanceof z.ZodError)) return null;
  const details = error.issues.map(({ path, message }) => ({
    issue: 'INVALID_PARAMETER_VALUE',
    field: `/${path.join('/')}`,
    description: message,
  }));
  return new Refusal(400, 'INVALID_REQUEST', details);
}

export const sendRefusal: ErrorRequestHandler = (error: unknown, _request, response, next) => {
  const refusal = asRefusal(error);
  if (!refusal) return next(error);
  const { status, name, message, details } = refusal;
  response.status(status).json({ name, message, debug_id: newId(), details });
};

/** Answers a call that has just moved money, unless the fault in force is that the answer gets lost. */
export function sendCreated(response: Response, body: object, fault: string | undefined): void {
  if (fault === 'lost_reply') response.destroy();
  else response.status(201).json(body);
}
