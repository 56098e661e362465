export function waitForShutdownSignal(): Promise<void> {
  return new Promise((resolve) => {
    // The handlers stay installed, because npm forwards a Ctrl-C that this process has already received.
    for (const signal of ['SIGINT', 'SIGTERM']) process.on(signal, () => resolve());
  });
}

/** Returns the messages of `error` and its causes. A refused connection is an AggregateError with no message. */
export function describeError(error: unknown): string {
  if (error instanceof AggregateError) return error.errors.map(describeError).join('; ');
  if (!(error instanceof Error)) return String(error);
  return error.cause ? `${error.message}: ${describeError(error.cause)}` : error.message;
}
