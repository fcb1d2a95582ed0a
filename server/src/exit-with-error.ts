/** Ends a command with a message for the operator instead of a stack trace. */
export function exitWithError(
  summary: string,
  { message, code }: NodeJS.ErrnoException,
): never {
  // A connection refused on several addresses is an AggregateError with an empty message.
  console.error(`${summary}: ${message || code}`);
  process.exit(1);
}
