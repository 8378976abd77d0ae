import type { AccountingTables } from '../accounting/tables';
import type { AccountTables } from '../accounts/tables';
import type { AlertTables } from '../alerts/alerts';
import type { AuditTables } from '../audit/audit';
import type { BackupTables } from '../backups/tables';
import type { BillingTables } from '../billing/tables';
import type { BookingTables } from '../booking/tables';
import type { CompanyTables } from '../company/tables';
import type { ContainerTables } from '../containers/tables';
import type { CustomerTables } from '../customers/tables';
import type { DriverTables } from '../driver/tables';
import type { FacilityTables } from '../facilities/tables';
import type { FileTables } from '../files/files';
import type { FleetTables } from '../fleet/tables';
import type { IdempotencyTables } from '../http/idempotency';
import type { ImportTables } from '../imports/tables';
import type { InspectionTables } from '../inspections/tables';
import type { MailTables } from '../mail/send-mail';
import type { MessageTables } from '../messages/tables';
import type { NoticeTables } from '../notices/tables';
import type { OperationTables } from '../operations/tables';
import type { OrderTables } from '../orders/tables';
import type { PaymentTables } from '../payments/tables';
import type { PlannerTables } from '../planner/tables';
import type { PriceTables } from '../prices/tables';
import type { RecurringTables } from '../recurring/tables';
import type { RentalTables } from '../rentals/tables';
import type { ReportTables } from '../reports/tables';
import type { SensorTables } from '../sensors/tables';
import type { StopTables } from '../stops/tables';
import type { TicketTables } from '../tickets/tables';
import type { TrackingTables } from '../tracking/tables';
import type { TruckTables } from '../trucks/tables';
import type { CounterTables } from './counters';

/** Every table, by its name in camel case. */
export interface Database
  extends
    AccountTables,
    AccountingTables,
    AlertTables,
    AuditTables,
    BackupTables,
    BillingTables,
    BookingTables,
    CompanyTables,
    ContainerTables,
    CounterTables,
    CustomerTables,
    DriverTables,
    FacilityTables,
    FileTables,
    FleetTables,
    IdempotencyTables,
    ImportTables,
    InspectionTables,
    MailTables,
    MessageTables,
    NoticeTables,
    OperationTables,
    OrderTables,
    PaymentTables,
    PlannerTables,
    PriceTables,
    RecurringTables,
    RentalTables,
    ReportTables,
    SensorTables,
    StopTables,
    TicketTables,
    TrackingTables,
    TruckTables {}
