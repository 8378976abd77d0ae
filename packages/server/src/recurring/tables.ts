import type { RecurringJob } from '@haulyard/core/recurring/api';
import type { Pattern } from '@haulyard/core/recurring/pattern';
import type { Holiday, OnHoliday, Pause, Visit } from '@haulyard/core/recurring/visits';
import type { Selectable } from 'kysely';
import type {
  CompanyRecord,
  CompanyRow,
  Defaulted,
  DefaultJson,
  DefaultTimestamp,
  Json,
} from '../database/columns';

export interface RecurringTables {
  recurringServices: CompanyRecord &
    Pick<RecurringJob, 'serviceType' | 'size' | 'material' | 'truckId'> &
    Defaulted<
      Pick<RecurringJob, 'window' | 'poNumber' | 'notes'> & { onHoliday: OnHoliday; version: number }
    > & {
      customerId: string;
      siteId: string;
      pattern: Json<Pattern>;
      startsOn: string;
      endsOn: string | null;
      pauses: DefaultJson<Pause[]>;
      problem: string | null;
      createdAt: DefaultTimestamp;
    };
  recurringVisits: CompanyRow & Visit & { serviceId: string; orderId: string | null };
  holidays: CompanyRecord & Holiday;
}

export type RecurringRow = Selectable<RecurringTables['recurringServices']>;
