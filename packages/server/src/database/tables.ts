import type { AccountTables } from '../accounts/tables';
import type { AlertTables } from '../alerts/alerts';
import type { AuditTables } from '../audit/audit';
import type { CompanyTables } from '../company/tables';
import type { ContainerTables } from '../containers/tables';
import type { CustomerTables } from '../customers/tables';
import type { FacilityTables } from '../facilities/tables';
import type { FileTables } from '../files/files';
import type { IdempotencyTables } from '../http/idempotency';
import type { MailTables } from '../mail/send-mail';
import type { OrderTables } from '../orders/tables';
import type { PriceTables } from '../prices/tables';
import type { RentalTables } from '../rentals/tables';
import type { StopTables } from '../stops/tables';
import type { TicketTables } from '../tickets/tables';
import type { TruckTables } from '../trucks/tables';
import type { CounterTables } from './counters';

/** Every table, by its name in camel case. */
export interface Database
  extends
    AccountTables,
    AlertTables,
    AuditTables,
    CompanyTables,
    ContainerTables,
    CounterTables,
    CustomerTables,
    FacilityTables,
    FileTables,
    IdempotencyTables,
    MailTables,
    OrderTables,
    PriceTables,
    RentalTables,
    StopTables,
    TicketTables,
    TruckTables {}
