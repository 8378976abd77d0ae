import type { Role } from '@haulyard/core/accounts/roles';
import type { Generated } from 'kysely';
import type { CompanyRecord, CompanyRow, Defaulted, DefaultTimestamp, Timestamp } from '../database/columns';

export interface AccountTables {
  users: CompanyRecord &
    Defaulted<{ authId: string; phone: string; active: boolean }> & {
      role: Role;
      customerId: string | null;
      name: string;
      email: string;
      passwordHash: string;
      createdAt: DefaultTimestamp;
    };
  sessions: CompanyRecord & { userId: string; generation: Generated<number>; expiresAt: Timestamp };
  invites: CompanyRecord & {
    codeHash: string;
    role: Role;
    customerId: string | null;
    truckId: string | null;
    name: string;
    email: string | null;
    expiresAt: Timestamp;
  };
  passwordResets: CompanyRow & { userId: string; codeHash: string; expiresAt: Timestamp };
  signInTries: { guesser: string; tries: number; since: Timestamp };
}
