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
  },
};
