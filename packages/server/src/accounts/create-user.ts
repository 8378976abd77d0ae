import type { Role } from '@haulyard/core/accounts/roles';
import { type ApiError, invalid } from '@haulyard/core/contract/errors';
import type { Db } from '../database/connect';
import { onViolation } from '../database/errors';

export interface NewUser {
  companyId: string;
  role: Role;
  name: string;
  email: string;
  passwordHash: string;
  customerId?: string | null;
}

export const emailTaken = (): ApiError =>
  invalid('email', 'This email already has an account. Sign in, or use another address.');

export function createUser(db: Db, user: NewUser): Promise<{ id: string; authId: string }> {
  return db
    .insertInto('users')
    .values(user)
    .returning(['id', 'authId'])
    .executeTakeFirstOrThrow()
    .catch(onViolation('users_email_taken', emailTaken));
}
