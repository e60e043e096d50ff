import type { Customer } from '@tuning/core/api/customers';
import type { Page } from '@tuning/core/api/fields';
import { digitsOf, foldText, plateKey } from '@tuning/core/text';
import { type RawBuilder, sql } from 'kysely';
import { candidatesFor, mailboxOf } from '../accounts/searchKeys';
import type { Context } from '../context';
import { contains } from '../database/contains';
import { readPage } from '../database/paging';
import { withCars } from './customers';

type Condition = RawBuilder<boolean>;

const PHONE_LIKE = /^\+?[\d\s()./-]+$/;
/** Numbers are compared by their last digits, so a country code or a leading zero makes no difference. */
const PHONE_TAIL = 8;

/** Leaves the search as it is where the index could not narrow it. */
function among(column: string, ids: string[] | null): Condition {
  if (!ids) return sql`1 = 1`;
  return ids.length === 0 ? sql`1 = 0` : sql`${sql.ref(column)} in (${sql.join(ids)})`;
}

async function matchingEmail({ db }: Context, typed: string): Promise<Condition> {
  const address = typed.toLowerCase();
  return sql`${among('id', await candidatesFor(db, [mailboxOf(address)]))} and ${contains('email', address)}`;
}

async function matchingContactOrPlate({ db }: Context, typed: string): Promise<Condition> {
  const digits = PHONE_LIKE.test(typed) ? digitsOf(typed).slice(-PHONE_TAIL) : '';
  const words = digits ? [digits] : foldText(typed).split(' ');
  const plate = plateKey(typed);
  // The last word is tried first: a surname, or a number, is rarer than what comes before it.
  const named = await candidatesFor(db, words.toReversed());
  const owners = plate ? await candidatesFor(db, [plate]) : [];
  const byContact = sql.join(
    words.map((word) => contains('searchText', word)),
    sql` and `,
  );
  const plateOwners = db
    .selectFrom('cars')
    .select('ownerId')
    .where(among('ownerId', owners))
    .where('state', '=', 'active')
    .where(contains('plateKey', plate));
  return sql`${among('id', named && owners && [...named, ...owners])} and (${byContact} or id in ${plateOwners})`;
}

export async function searchCustomers(
  context: Context,
  typed: string,
  cursor?: string,
): Promise<Page<Customer>> {
  const matches = context.db
    .selectFrom('users')
    .selectAll()
    .where('deletedAt', 'is', null)
    .where('name', '!=', '')
    .where(await (typed.includes('@') ? matchingEmail : matchingContactOrPlate)(context, typed));
  const page = await readPage(matches, {
    by: ['searchText', 'id'],
    types: ['text', 'text'],
    direction: 'asc',
    cursor,
  });
  return { ...page, items: await withCars(context, page.items) };
}
