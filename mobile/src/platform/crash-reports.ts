let reporter: Promise<(error: unknown) => void> | undefined;

/** Without a DSN, Sentry is never loaded. */
export function startCrashReports(): void {
  const dsn = process.env.EXPO_PUBLIC_SENTRY_DSN;
  if (dsn) reporter = import('./sentry').then(({ startSentry }) => startSentry(dsn));
}

export function reportCrash(error: unknown): void {
  void reporter?.then((report) => report(error));
}
