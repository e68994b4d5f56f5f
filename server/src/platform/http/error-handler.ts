import type { ErrorRequestHandler } from 'express';
import type { Logger } from 'pino';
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

export function errorHandler(log: Logger): ErrorRequestHandler {
  return (error: unknown, _request, response, next) => {
    let refusal = asRefusal(error);
    if (!refusal) {
      log.error({ err: error, requestId: response.getHeader('X-Request-Id') }, 'request failed');
      refusal = new ApiError(500, 'server_error', 'Something went wrong on our side. Try again in a moment.');
    }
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
