import * as Sentry from '@sentry/react-native';

const EMAIL = /[^\s"'<>/?&=]+(?:@|%40)[\w.-]+\.[a-z]{2,}/gi;
const TOKEN = /eyJ[\w-]+\.[\w-]+\.[\w-]+/g;

function redact(text: string | undefined): string | undefined {
  return text?.replace(EMAIL, '[email]').replace(TOKEN, '[token]');
}

/** Keeps the fault and its stack. The parts of a report that could hold what a student typed are dropped. */
function scrub({ user, request, extra, breadcrumbs, ...event }: Sentry.ErrorEvent): Sentry.ErrorEvent {
  return {
    ...event,
    message: redact(event.message),
    exception: {
      values: event.exception?.values?.map((fault) => ({ ...fault, value: redact(fault.value) })),
    },
  };
}

export function startSentry(dsn: string): (error: unknown) => void {
  Sentry.init({
    dsn,
    sendDefaultPii: false,
    sendClientReports: false,
    enableAutoSessionTracking: false,
    // Also covers native crashes, which do not pass through `beforeSend`.
    maxBreadcrumbs: 0,
    beforeSend: scrub,
  });
  return (error) => Sentry.captureException(error);
}
