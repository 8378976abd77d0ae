import type { NoticeKind } from '@haulyard/core/notices/notice';
import type { TextStatus } from '@haulyard/core/notices/sms-api';
import type { Slot } from '@haulyard/core/orders/window';
import type { Generated } from 'kysely';
import type { CompanyRecord, CompanyRow, Timestamp } from '../database/columns';

export interface NoticeTables {
  notices: CompanyRow &
    Slot & {
      id: Generated<number>;
      customerId: string;
      orderId: string;
      kind: NoticeKind;
      byUserId: string | null;
      at: Timestamp;
      delivery: 'waiting' | 'sent' | null;
    };
  noticeReads: CompanyRow & { userId: string; lastId: number };
  twilioAccounts: CompanyRow & { accountSid: string; sealedToken: string; sender: string };
  texts: CompanyRecord & {
    phone: string;
    subject: string;
    sealedBody: string;
    status: TextStatus;
    error: string | null;
    createdAt: Timestamp;
    expiresAt: Timestamp;
  };
  smsOptOuts: CompanyRow & { phone: string };
}
