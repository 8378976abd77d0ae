import type { User, usersApi } from '@haulyard/core/accounts/users-api';
import type { ParsedInputOf } from '@haulyard/core/contract/endpoint';
import { conflict, invalid } from '@haulyard/core/contract/errors';
import { auditEdit } from '../audit/audit';
import { lock } from '../database/locks';
import type { Work } from '../runtime/work';
import { closeOtherSessions, userChanged } from './sessions';

export async function updateUser(
  work: Work,
  { id, ...changes }: ParsedInputOf<typeof usersApi.update>,
): Promise<User> {
  // Two admins who demote each other at once would otherwise leave none.
  await lock(work, 'users');
  const before = await work.db.selectFrom('users').selectAll().where('id', '=', id).executeTakeFirstOrThrow();
  if (changes.role && before.role === 'customer')
    throw invalid('role', "A customer's user can't become staff. Invite them as staff.");
  const user = await work.db
    .updateTable('users')
    .set({ id, ...changes })
    .where('id', '=', id)
    .returningAll()
    .executeTakeFirstOrThrow();

  const admin = await work.db
    .selectFrom('users')
    .select('id')
    .where('role', '=', 'admin')
    .where('active', '=', true)
    .executeTakeFirst();
  if (!admin) throw conflict('The company needs an active admin. Make someone else an admin first.');

  if (!user.active || user.role !== before.role) {
    // A reset link that was made for a lesser role must not open the new one.
    await work.db.deleteFrom('passwordResets').where('userId', '=', id).execute();
    await work.db.updateTable('trucks').set({ driverId: null }).where('driverId', '=', id).execute();
    await work.db
      .deleteFrom('truckDays')
      .where('driverId', '=', id)
      .where('date', '>=', work.today)
      .execute();
    work.changed('trucks');
  }
  if (!user.active) await closeOtherSessions(work, id);
  await auditEdit(work, 'users', id, `Changed the user ${user.name}`, before, changes);
  userChanged(work, id, user.customerId);
  return user;
}
