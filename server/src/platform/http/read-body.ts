import { promisify } from 'node:util';
import express, { type Request, type Response } from 'express';
import { ApiError } from './errors';

const MAX_KILOBYTES = 64;

// Any content type is read, so that a caller who forgets the header is not told that a field is missing.
const options = { limit: MAX_KILOBYTES * 1024, type: () => true };
const readers = { json: promisify(express.json(options)), bytes: promisify(express.raw(options)) };

export function bodyTooLarge(): ApiError {
  return new ApiError(413, 'too_large', `A request body can be at most ${MAX_KILOBYTES} KB.`);
}

/** Fills `request.body`. */
export async function readBody(
  request: Request,
  response: Response,
  as: keyof typeof readers,
): Promise<void> {
  // Express would wait for the whole of such a body before refusing it.
  if (Number(request.headers['content-length']) > options.limit) throw bodyTooLarge();
  await readers[as](request, response);
}
