import type { Generated } from 'kysely';
import type { CompanyRecord, Timestamp } from '../database/columns';

export interface TrackingTables {
  trackingLinks: CompanyRecord & {
    orderId: string;
    slugHash: string;
    sealedSlug: string;
    expiresAt: Timestamp | null;
    revoked: Generated<boolean>;
    mailId: string | null;
    position: Generated<number>;
  };
}
