/** A refusal that the caller is meant to read. `extra` joins the code and message in the reply. */
export class ApiError extends Error {
  constructor(
    readonly status: number,
    readonly code: string,
    message: string,
    readonly extra: { fields?: Record<string, string>; [detail: string]: unknown } = {},
  ) {
    super(message);
  }
}

export function notFound(thing: string): ApiError {
  return new ApiError(404, 'not_found', `This ${thing} was not found.`);
}

export function invalidField(field: string, message: string, code = 'invalid_input'): ApiError {
  return new ApiError(422, code, message, { fields: { [field]: message } });
}
