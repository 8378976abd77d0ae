import type { Connection, Fix, SyncKind } from '@haulyard/core/accounting/api';
import type { AccountingSettings, TaxStyle } from '@haulyard/core/accounting/settings';
import type { SyncState } from '@haulyard/core/billing/invoice';
import type { Selectable } from 'kysely';
import type { CompanyRow, Defaulted, Json, Timestamp } from '../database/columns';

export type SyncSettings = AccountingSettings & { taxStyle: TaxStyle };

export interface AccountingTables {
  accountingConnections: CompanyRow &
    Pick<Connection, 'status' | 'failure'> &
    Defaulted<{ name: string; misses: number; wantsChanges: boolean }> &
    Record<'setUpAt' | 'readUntil' | 'syncedAt' | 'retryAt', Timestamp | null> & {
      realmId: string;
      settings: Json<SyncSettings> | null;
    };
  accountingTokens: CompanyRow & { sealedTokens: string };
  accountingSignIns: CompanyRow & { userId: string; stateHash: string; inApp: boolean; expiresAt: Timestamp };
  accountingSyncs: CompanyRow &
    Defaulted<{ state: SyncState; turn: number; misses: number; position: number; keptByHand: boolean }> &
    Record<'error' | 'remoteId' | 'requestSeed' | 'sent' | 'name', string | null> & {
      kind: SyncKind;
      recordId: string;
      fix: Fix | null;
    };
}

export type ConnectionRow = Selectable<AccountingTables['accountingConnections']>;
export type SyncRow = Selectable<AccountingTables['accountingSyncs']>;
