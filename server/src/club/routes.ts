import type { Area } from '../area';
import { mapPage, readPage } from '../database/paging';

export const club: Area = {
  routes(api) {
    api.handle('GET /wallet', async ({ db, user, zone }, { query: { cursor } }) => {
      const entries = db
        .selectFrom('walletEntries')
        .leftJoin('bookings', 'bookings.id', 'walletEntries.refId')
        .selectAll('walletEntries')
        .select('bookings.serviceName')
        .where('walletEntries.userId', '=', user.id);
      const page = await readPage(entries, {
        by: ['walletEntries.createdAt', 'walletEntries.id'],
        direction: 'desc',
        cursor,
      });
      return {
        ...mapPage(page, (row) => ({ ...row, createdAt: zone.iso(row.createdAt) })),
        balanceCents: user.walletCents,
      };
    });

    api.handle('GET /referrals', async ({ db, user, zone }, { query: { cursor } }) => {
      const friends = db
        .selectFrom('referrals')
        .innerJoin('users', 'users.id', 'referrals.inviteeId')
        .select(['referrals.id', 'status', 'referrals.createdAt', 'name', 'deletedAt'])
        .where('referrerId', '=', user.id);
      const page = await readPage(friends, {
        by: ['referrals.createdAt', 'referrals.id'],
        direction: 'desc',
        cursor,
      });
      return mapPage(page, ({ id, status, createdAt, name, deletedAt }) => ({
        id,
        status,
        // A code may be posted in public, so those who use it give away no more than a first name.
        name: deletedAt === null ? name.replace(/\s.*/s, '') : null,
        createdAt: zone.iso(createdAt),
      }));
    });
  },
};
