import type { ErrorRequestHandler } from 'express';
import { outageBehind } from '../outages';
import type { Services } from '../services';
import { ApiError } from './errors';
import { bodyTooLarge } from './read-body';

// Express and its body parsers mark the caller's mistakes with a 4xx status.
function asRefusal(error: unknown): ApiError | undefined {
  if (error instanceof ApiError) return error;
  const { status, type, expose } = (error ?? {}) as { status?: number; type?: string; expose?: boolean };
  if (!status || (!expose && !(error instanceof URIError))) return undefined;
  if (status === 413) return bodyTooLarge();
  if (type === 'entity.parse.failed')
    return new ApiError(400, 'invalid_json', 'The body is not a JSON object.');
  return new ApiError(
    status === 415 ? 415 : 400,
    'bad_request',
    'The address or the encoding of this request cannot be read.',
  );
}

/** What to answer for an error that nobody expected. */
function failureOf({ log, alarms }: Services, err: unknown, requestId: unknown): ApiError {
  const part = outageBehind(err);
  log[part ? 'warn' : 'error']({ err, requestId }, 'request failed');
  if (!part)
    return new ApiError(500, 'server_error', 'Something went wrong on our side. Try again in a moment.');
  alarms.raise(part, err);
  return part === 'disk'
    ? new ApiError(
        503,
        'storage_unavailable',
        'Our storage is full or cannot be written to. Try again later.',
      )
    : new ApiError(
        503,
        'database_unavailable',
        'Our database is unavailable just now. Try again in a moment.',
      );
}

export function errorHandler(services: Services): ErrorRequestHandler {
  return (error: unknown, _request, response, next) => {
    const refusal = asRefusal(error) ?? failureOf(services, error, response.getHeader('X-Request-Id'));
    if (response.headersSent) return next(error);
    const { status, code, message, extra } = refusal;
    if (typeof extra.retryAfterSeconds === 'number')
      response.setHeader('Retry-After', extra.retryAfterSeconds);
    response
      .status(status)
      .type('json')
      .json({ error: { code, message, ...extra } });
  };
}
