import type { Extra, StopResult } from '@haulyard/core/stops/report';
import type { TicketEntry } from '@haulyard/core/tickets/ticket';
import type { Selectable } from 'kysely';
import type { CompanyRecord, Defaulted, DefaultJson, Json, Timestamp } from '../database/columns';

export interface StopTables {
  stopResults: CompanyRecord &
    Pick<
      StopResult,
      | 'orderId'
      | 'outcome'
      | 'standing'
      | 'droppedCode'
      | 'collectedCode'
      | 'material'
      | 'signatureId'
      | 'failReason'
    > &
    Defaulted<Pick<StopResult, 'photoIds' | 'notes' | 'awaitsTicket'>> &
    Record<'userId' | 'truckId' | 'driverId', string | null> & {
      completedAt: Timestamp;
      extras: DefaultJson<Extra[]>;
      heldTicket: Json<TicketEntry> | null;
    };
}

export type ReportRow = Selectable<StopTables['stopResults']>;
