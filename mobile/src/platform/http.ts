import { type AxiosError, create, isCancel } from 'axios';
import { toApiError } from './api-error';
import { apiUrl } from './api-url';
import { checkConnection, setOnline } from './online';
import { currentSession, endSession } from './session';

const TIMEOUT_MS = 15_000;

/** Calls our API as the signed-in student. Failures reject with an `ApiError`. */
export const http = create({
  baseURL: apiUrl('/'),
  timeout: TIMEOUT_MS,
  transitional: { clarifyTimeoutError: true },
});

function bearer(): string | undefined {
  const session = currentSession();
  return session ? `Bearer ${session.token}` : undefined;
}

// Android reports a time-out as a network error, so only the clock tells them apart.
const deadlines = new WeakMap<object, number>();

http.interceptors.request.use((request) => {
  deadlines.set(request, Date.now() + (request.timeout ?? TIMEOUT_MS));
  request.headers.Authorization = bearer();
  return request;
});

http.interceptors.response.use(
  (response) => {
    setOnline(true);
    return response;
  },
  async (failure: AxiosError<undefined>) => {
    const sentWith = failure.config?.headers.Authorization;
    if (isCancel(failure)) throw failure;
    const error = toApiError(failure, Date.now() >= (deadlines.get(failure.config ?? {}) ?? Infinity));
    // A failure that our server did not word comes from a proxy that cannot reach it.
    const unreached = error.code === 'offline' || (error.code === 'unexpected' && error.status >= 500);
    if (error.code === 'timeout') void checkConnection();
    else setOnline(!unreached);
    // A late 401 for an earlier sign-in must not end the present one.
    if (error.status === 401 && sentWith === bearer()) await endSession();
    throw error;
  },
);
