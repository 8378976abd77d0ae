import { audit } from '../audit/audit';
import { onViolation } from '../database/errors';
import type { UserWork } from '../runtime/work';
import { emailTaken } from './create-user';
import { checkOwnPassword } from './passwords';
import { userChanged } from './sessions';

export async function changeEmail(
  work: UserWork,
  { email, currentPassword }: { email: string; currentPassword: string },
): Promise<void> {
  const { id, customerId } = work.actor;
  await checkOwnPassword(work, currentPassword);
  await work.db
    .updateTable('users')
    .set({ email })
    .where('id', '=', id)
    .execute()
    .catch(onViolation('users_email_taken', emailTaken));
  // A reset link that went to the old mailbox must not open the account.
  await work.db.deleteFrom('passwordResets').where('userId', '=', id).execute();
  await audit(work, 'users', id, `Changed their sign-in email to ${email}`);
  userChanged(work, id, customerId);
}
