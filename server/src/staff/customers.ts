import type { Caller, Customer, CustomerCar } from '@tuning/core/api/customers';
import { createUser, findUser, findUserByEmail, updateUser } from '../accounts/users';
import type { Context } from '../context';
import type { UserRow } from '../database/tables/accounts';
import type { CarRow } from '../database/tables/garage';
import { makeAndModel } from '../garage/cars';
import { conflict, found, Refusal } from '../http/errors';

export const toCustomerCar = (car: CarRow): CustomerCar => ({ ...car, name: makeAndModel(car) });

export async function withCars({ db }: Context, users: UserRow[]): Promise<Customer[]> {
  if (users.length === 0) return [];
  const cars = await db
    .selectFrom('cars')
    .selectAll()
    .where(
      'ownerId',
      'in',
      users.map(({ id }) => id),
    )
    .where('state', '=', 'active')
    .orderBy('id')
    .execute();
  return users.map((user) => ({
    ...user,
    registered: user.registeredAt !== null,
    cars: cars.filter((car) => car.ownerId === user.id).map(toCustomerCar),
  }));
}

export async function showCustomer(context: Context, user: UserRow): Promise<Customer> {
  return found((await withCars(context, [user]))[0], 'Customer');
}

export async function getCustomer(context: Context, id: string): Promise<UserRow> {
  const user = await findUser(context, id);
  return found(user?.deletedAt === null ? user : null, 'Customer');
}

function addressTaken({ name }: UserRow): Refusal {
  const message = `This address belongs to ${name || 'another account'}. Search for it and book from there`;
  return new Refusal(409, 'email_taken', message, { email: message });
}

export async function addCaller(
  context: Context,
  { name, phone = null, email = null }: Caller,
): Promise<UserRow> {
  const known = email === null ? undefined : await findUserByEmail(context, email);
  if (!known) return createUser(context, { name, phone, email });
  if (known.name !== '') throw addressTaken(known);
  // Someone who began to sign up and stopped before giving a name.
  return updateUser(context, known, { name, phone });
}

/** Staff must never be able to point an account that is in use at another mailbox. */
export async function editCaller(
  context: Context,
  caller: UserRow,
  changes: Partial<Caller>,
): Promise<UserRow> {
  const session = await context.db
    .selectFrom('sessions')
    .select('userId')
    .where('userId', '=', caller.id)
    .executeTakeFirst();
  if (caller.registeredAt !== null || caller.isStaff || session) {
    throw conflict('own_account', 'This customer has an account, and keeps their own details');
  }
  const other = changes.email ? await findUserByEmail(context, changes.email) : undefined;
  if (other && other.id !== caller.id) throw addressTaken(other);
  return updateUser(context, caller, changes);
}
