import type { Access } from '@tuning/core/api/contract';
import type { UserRow } from '../database/tables/accounts';
import { Refusal, signedOut } from './errors';

export function admit(user: UserRow | null | undefined, access: Exclude<Access, 'public'>): UserRow {
  if (!user || user.deletedAt !== null) throw signedOut();
  if (access === 'staff' && !user.isStaff) throw new Refusal(403, 'not_staff', 'Only staff can do this');
  if (access !== 'signingUp' && user.registeredAt === null) {
    throw new Refusal(403, 'unfinished', 'Finish signing up first');
  }
  return user;
}
