import type { Customer } from '@tuning/core/api/customers';
import type { Page } from '@tuning/core/api/fields';
import { digitsOf, foldText, plateKey } from '@tuning/core/text';
import { type RawBuilder, sql } from 'kysely';
import type { Context } from '../context';
import { readPage } from '../database/paging';
import { withCars } from './customers';

const PHONE_LIKE = /^\+?[\d\s()./-]+$/;
/** Numbers are compared by their last digits, so a country code or a leading zero makes no difference. */
const PHONE_TAIL = 8;

function contains(column: string, text: string): RawBuilder<boolean> {
  return sql`${sql.ref(column)} like ${`%${text.replace(/[!%_]/g, '!$&')}%`} escape '!'`;
}

export async function searchCustomers(
  context: Context,
  typed: string,
  cursor?: string,
): Promise<Page<Customer>> {
  const { db } = context;
  const digits = PHONE_LIKE.test(typed) ? digitsOf(typed).slice(-PHONE_TAIL) : '';
  const words = digits ? [digits] : foldText(typed).split(' ');
  const plate = plateKey(typed);
  const plateOwners = db
    .selectFrom('cars')
    .select('ownerId')
    .where('state', '=', 'active')
    .where(contains('plateKey', plate));

  const matches = db
    .selectFrom('users')
    .selectAll()
    .where('deletedAt', 'is', null)
    .where('name', '!=', '')
    .where((user) => {
      if (typed.includes('@')) return contains('email', typed.toLowerCase());
      const byContact = user.and(words.map((word) => contains('searchText', word)));
      return plate ? user.or([byContact, user('id', 'in', plateOwners)]) : byContact;
    });
  const page = await readPage(matches, {
    by: ['searchText', 'id'],
    types: ['text', 'text'],
    direction: 'asc',
    cursor,
  });
  return { ...page, items: await withCars(context, page.items) };
}
