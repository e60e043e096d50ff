import type { UserContext } from '../context';

const RECORD_ID = /[\da-f]{8}(?:-[\da-f]{4}){3}-[\da-f]{12}/g;

async function recordIdsOf({ db, user }: UserContext): Promise<Set<string>> {
  const bookings = db.selectFrom('bookings').select('id').where('userId', '=', user.id);
  const records = await bookings
    .unionAll(db.selectFrom('jobs').select('id').where('bookingId', 'in', bookings))
    .unionAll(db.selectFrom('cars').select('id').where('ownerId', '=', user.id))
    .unionAll(db.selectFrom('quotes').select('id').where('userId', '=', user.id))
    .execute();
  return new Set([user.id, ...records.map(({ id }) => id)]);
}

/** The answer kept for a staff member's write repeats the record that it changed, text and all. */
async function eraseKeptAnswers(context: UserContext): Promise<void> {
  const { db } = context;
  const ids = await recordIdsOf(context);
  const answers = await db
    .selectFrom('idempotencyKeys')
    .select(['userId', 'route', 'key', 'response'])
    .where('route', 'like', '% /staff/%')
    .execute();
  for (const { response, ...key } of answers) {
    if (!response.match(RECORD_ID)?.some((id) => ids.has(id))) continue;
    await db
      .deleteFrom('idempotencyKeys')
      .where((row) => row.and(key))
      .execute();
  }
}

/** Must come before the customer's own records go, since it finds the copies through them. */
export async function eraseFromStaffCopies(context: UserContext): Promise<void> {
  await eraseKeptAnswers(context);
  // Blanked and not deleted, because a reader's unread count goes by the notices' numbers.
  await context.db
    .updateTable('notices')
    .set({
      title: 'Deleted account',
      body: 'This was about a customer who has deleted their account.',
      link: '/staff',
    })
    .where('aboutUserId', '=', context.user.id)
    .execute();
}
