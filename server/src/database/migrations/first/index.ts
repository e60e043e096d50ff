import type { Db } from '../../types';
import { createAccountTables } from './accounts';
import { createBookingTables } from './bookings';
import { createClubTables } from './club';
import { createGarageTables } from './garage';
import { createJobTables } from './jobs';
import { createMediaTables } from './media';
import { createMessageTables } from './messages';
import { createProviderTables } from './providers';
import { createServiceBookTables } from './serviceBook';
import { createWorkshopTables } from './workshop';

export async function createFirstSchema(db: Db): Promise<void> {
  await createAccountTables(db);
  await createProviderTables(db);
  await createWorkshopTables(db);
  await createGarageTables(db);
  await createBookingTables(db);
  await createJobTables(db);
  await createServiceBookTables(db);
  await createClubTables(db);
  await createMediaTables(db);
  await createMessageTables(db);
}
