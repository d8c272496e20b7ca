/** Returns the cause of a failure in words, without a stack or the data that an error may carry. */
export function describeError(error: unknown): string {
  // A host with several addresses fails with one error for each and no message of its own.
  if (error instanceof AggregateError && error.message === '') {
    return describeError(error.errors[0]);
  }

  return error instanceof Error ? error.message : String(error);
}
