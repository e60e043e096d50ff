import type { User } from '@tuning/core/api/accounts';
import { digitsOf, foldText } from '@tuning/core/text';
import type { Context } from '../context';
import { newId } from '../database/columns';
import { findRow } from '../database/rows';
import type { UserRow } from '../database/tables/accounts';
import { found } from '../http/errors';
import { randomCode } from '../secrets';
import { indexCustomer } from './searchKeys';

type Contact = Pick<UserRow, 'name' | 'phone'>;

const searchTextOf = ({ name, phone }: Contact): string => `${foldText(name)} ${digitsOf(phone ?? '')}`;

export function findUser({ db }: Context, id: string): Promise<UserRow | undefined> {
  return findRow(db, 'users', id);
}

export async function getUser(context: Context, id: string): Promise<UserRow> {
  return found(await findUser(context, id), 'Customer');
}

export function findUserByEmail({ db }: Context, email: string): Promise<UserRow | undefined> {
  return db.selectFrom('users').selectAll().where('email', '=', email).executeTakeFirst();
}

export function findUserByReferralCode({ db }: Context, code: string): Promise<UserRow | undefined> {
  return db.selectFrom('users').selectAll().where('referralCode', '=', code).executeTakeFirst();
}

async function unusedReferralCode(context: Context): Promise<string> {
  const code = randomCode(8);
  return (await findUserByReferralCode(context, code)) ? unusedReferralCode(context) : code;
}

/** Makes an unfinished user: someone who has not yet registered, or a caller whom staff booked for. */
export async function createUser(
  context: Context,
  { email, name = '', phone = null }: Pick<UserRow, 'email'> & Partial<Contact>,
): Promise<UserRow> {
  const user: UserRow = {
    id: newId(),
    authId: newId(),
    email,
    name,
    phone,
    searchText: searchTextOf({ name, phone }),
    isStaff: 0,
    referralCode: await unusedReferralCode(context),
    referredBy: null,
    referralDiscountCents: 0,
    lifetimeSpendCents: 0,
    tier: 'standard',
    walletCents: 0,
    pushToken: null,
    noticeCount: 0,
    noticesReadUpTo: 0,
    createdAt: context.now,
    registeredAt: null,
    deletedAt: null,
  };
  await context.db.insertInto('users').values(user).execute();
  await indexCustomer(context.db, user.id);
  return user;
}

/** Fields left undefined stay as they are. */
export async function updateUser(
  { db }: Context,
  user: UserRow,
  changes: Partial<UserRow>,
): Promise<UserRow> {
  const { name = user.name, phone = user.phone } = changes;
  const updated = await db
    .updateTable('users')
    .set({ ...changes, searchText: searchTextOf({ name, phone }) })
    .where('id', '=', user.id)
    .returningAll()
    .executeTakeFirstOrThrow();
  if (updated.searchText !== user.searchText || updated.email !== user.email)
    await indexCustomer(db, user.id);
  return updated;
}

export function toUser({ zone }: Context, row: UserRow): User {
  return {
    ...row,
    email: row.email ?? '',
    registered: row.registeredAt !== null,
    isStaff: row.isStaff === 1,
    unreadNotices: row.noticeCount - row.noticesReadUpTo,
    createdAt: zone.iso(row.createdAt),
  };
}
