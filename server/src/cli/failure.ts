/** What went wrong, in words. A refused connection to a host with several addresses has no message of its own. */
export function reasonOf(error: unknown): string {
  if (error instanceof AggregateError) return error.errors.map(reasonOf).join('; ');
  return error instanceof Error ? error.message : String(error);
}

/** A `catch` handler that says which step failed, and so which setting to look at. */
export function failAs(step: string): (cause: unknown) => never {
  return (cause) => {
    throw new Error(`${step}: ${reasonOf(cause)}`, { cause });
  };
}
