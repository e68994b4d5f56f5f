import type { CodeWithStatus, ErrorCode, RefusalOf } from '@campus-market/core/api/types';

type Extra<Details> = Details & { fields?: Record<string, string> };
type ExtraArgument<Details> = object extends Details ? [extra?: Extra<Details>] : [extra: Extra<Details>];

/** A refusal of the endpoint table. `extra` joins the code and message in the reply. */
export class ApiError<Code extends ErrorCode = ErrorCode> extends Error {
  readonly status: number;
  readonly code: ErrorCode;
  readonly extra: Extra<Record<string, unknown>>;

  constructor(
    status: RefusalOf<Code>['status'],
    code: Code,
    message: string,
    ...[extra]: ExtraArgument<RefusalOf<Code>['details']>
  ) {
    super(message);
    this.status = status;
    this.code = code;
    this.extra = { ...extra };
  }
}

export function notFound(thing: string): ApiError {
  return new ApiError(404, 'not_found', `This ${thing} was not found.`);
}

export function invalidField(
  field: string,
  message: string,
  code: CodeWithStatus<422> = 'invalid_input',
): ApiError {
  return new ApiError(422, code, message, { fields: { [field]: message } });
}
