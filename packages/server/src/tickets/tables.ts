import type { Ticket } from '@haulyard/core/tickets/ticket';
import type { Generated } from 'kysely';
import type { CompanyRecord, Timestamp } from '../database/columns';

export interface TicketTables {
  tickets: CompanyRecord &
    Omit<Ticket, 'id' | 'netTons' | 'tippedAt' | 'version'> & {
      orderId: string;
      netKg: string;
      cost: number | null;
      tippedAt: Timestamp;
      version: Generated<number>;
    };
}
