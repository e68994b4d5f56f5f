import type { ErrorCode, RefusalOf } from '@campus-market/core/api/types';
import type { AxiosError } from 'axios';

const UNEXPECTED = 'Something went wrong. Please try again.';

type FailureCode = ErrorCode | 'offline' | 'timeout' | 'unexpected';

interface Refusal {
  code: FailureCode;
  message: string;
  fields?: Record<string, string>;
  [detail: string]: unknown;
}

/** A failed call. With no reply, `status` is 0 and `code` is `offline` or `timeout`. */
export class ApiError extends Error {
  override readonly name = 'ApiError';
  readonly status: number;
  readonly code: FailureCode;
  readonly fields: Record<string, string>;
  readonly details: object;

  constructor(status: number, { code, message, fields = {}, ...details }: Refusal) {
    super(message);
    this.status = status;
    this.code = code;
    this.fields = fields;
    this.details = details;
  }
}

export function toApiError(
  { response, code }: AxiosError<{ error?: Refusal } | undefined>,
  outOfTime: boolean,
): ApiError {
  if (response?.status) {
    return new ApiError(response.status, response.data?.error ?? { code: 'unexpected', message: UNEXPECTED });
  }
  return code === 'ETIMEDOUT' || outOfTime
    ? new ApiError(0, { code: 'timeout', message: 'This is taking too long. Please try again.' })
    : new ApiError(0, { code: 'offline', message: 'No connection. Check your network and try again.' });
}

export function isApiError(error: unknown): error is ApiError;
export function isApiError<Code extends FailureCode>(
  error: unknown,
  code: Code,
): error is ApiError & { code: Code; details: Code extends ErrorCode ? RefusalOf<Code>['details'] : object };
export function isApiError(error: unknown, code?: FailureCode): error is ApiError {
  return error instanceof ApiError && (code === undefined || error.code === code);
}

/** Words that are fit to show a student. */
export function messageOf(error: unknown): string {
  return isApiError(error) ? error.message : UNEXPECTED;
}
