const DSN = process.env.EXPO_PUBLIC_SENTRY_DSN;

let sentry: typeof import('@sentry/react-native') | undefined;

/** Starts Sentry if a DSN is set. Without one, the SDK is neither downloaded nor evaluated. */
export async function startCrashReports(): Promise<void> {
  if (!DSN) return;
  sentry = await import('@sentry/react-native');
  sentry.init({ dsn: DSN });
}

export function reportError(error: unknown): void {
  sentry?.captureException(error);
}
