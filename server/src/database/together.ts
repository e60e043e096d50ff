/**
 * Awaits steps of one write that need none of each other's results, so that PostgreSQL gets them in one round trip.
 * Unlike `Promise.all`, it lets all end before it throws the first failure, so that none outlives the undo.
 */
export async function together<Steps extends unknown[] | []>(
  steps: Steps,
): Promise<{ [Index in keyof Steps]: Awaited<Steps[Index]> }> {
  await Promise.allSettled(steps);
  return Promise.all(steps);
}
