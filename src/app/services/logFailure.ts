/** Logs the cause where there is one, because a query error's own message includes user data. */
export function logFailure(error: unknown): void {
  console.warn(error instanceof Error && error.cause ? error.cause : error);
}
