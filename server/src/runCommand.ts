/** Runs a command's main function. A failure prints its message to stderr and sets exit code 1. */
export function runCommand(main: () => Promise<void>): void {
  main().catch((error: unknown) => {
    console.error(formatError(error));
    process.exitCode = 1;
  });
}

export function formatError(error: unknown): string {
  // A refused connection to a host with several addresses has an empty message of its own.
  if (error instanceof AggregateError) return error.errors.map(formatError).join('; ');
  if (!(error instanceof Error)) return String(error);
  return error.cause ? `${error.message}: ${formatError(error.cause)}` : error.message;
}
