import type { ThreadKind } from '@haulyard/core/messages/api';
import type { CompanyRow, Timestamp } from '../database/columns';

export interface MessageTables {
  threads: CompanyRow & {
    id: string;
    kind: ThreadKind;
    orderId: string | null;
    customerId: string | null;
    lastPosition: number;
    lastAt: Timestamp;
  };
  messages: CompanyRow & {
    id: string;
    threadId: string;
    position: number;
    senderId: string;
    body: string;
    photoId: string | null;
    aboutOrderId: string | null;
    sentAt: Timestamp;
  };
  threadReads: CompanyRow & { threadId: string; userId: string; position: number };
  threadDrivers: { threadId: string; driverId: string };
}
