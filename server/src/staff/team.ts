import type { Page } from '@tuning/core/api/fields';
import type { TeamMember } from '@tuning/core/api/staff';
import { createUser, findUser, findUserByEmail, updateUser } from '../accounts/users';
import type { Context, UserContext } from '../context';
import type { UserRow } from '../database/tables/accounts';
import { mapPage, readPage } from '../database/paging';
import { conflict, found, Refusal } from '../http/errors';
import { notifyAndMail } from '../notices/notify';
import { workshopName } from '../workshop/profile';

function toTeamMember({ id, name, email, registeredAt }: UserRow): TeamMember {
  return { id, name, email: email ?? '', registered: registeredAt !== null };
}

export async function listTeam({ db }: Context, cursor?: string): Promise<Page<TeamMember>> {
  const team = db.selectFrom('users').selectAll().where('isStaff', '=', 1);
  return mapPage(
    await readPage(team, { by: ['id'], types: ['text'], direction: 'asc', cursor }),
    toTeamMember,
  );
}

export async function addToTeam(context: UserContext, email: string): Promise<TeamMember> {
  const user = (await findUserByEmail(context, email)) ?? (await createUser(context, { email }));
  if (user.isStaff) {
    const message = 'This address is already on the team';
    throw new Refusal(409, 'already_staff', message, { email: message });
  }
  await notifyAndMail(context, user.id, {
    kind: 'booking',
    title: `You are on the team of ${await workshopName(context)}`,
    body: `${context.user.name} added you. Sign in with this address to open the staff console.`,
    link: '/staff',
  });
  return toTeamMember(await updateUser(context, user, { isStaff: 1 }));
}

/** Someone who was added but never signed up does not count: the address may be mistyped. */
export async function refuseLastStaff({ db }: Context, leaving: UserRow): Promise<void> {
  if (!leaving.isStaff) return;
  const another = await db
    .selectFrom('users')
    .select('id')
    .where('isStaff', '=', 1)
    .where('id', '!=', leaving.id)
    .where('registeredAt', 'is not', null)
    .executeTakeFirst();
  if (!another)
    throw conflict(
      'last_staff',
      'The workshop needs one staff member. Add another, and let them sign in, first',
    );
}

export async function removeFromTeam(context: Context, id: string): Promise<void> {
  const user = await findUser(context, id);
  const member = found(user?.isStaff ? user : null, 'Staff member');
  await refuseLastStaff(context, member);
  await updateUser(context, member, { isStaff: 0 });
  // Their inbox must not go on naming customers.
  await context.db
    .deleteFrom('notices')
    .where('userId', '=', id)
    .where('aboutUserId', 'is not', null)
    .execute();
}
