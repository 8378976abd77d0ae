import { accounting } from './accounting/feature';
import { accounts } from './accounts/feature';
import { alerts } from './alerts/feature';
import { audit } from './audit/feature';
import { backups } from './backups/feature';
import { billing } from './billing/feature';
import { booking } from './booking/feature';
import { company } from './company/feature';
import { containers } from './containers/feature';
import { customers } from './customers/feature';
import { dispatch } from './dispatch/feature';
import { driver } from './driver/feature';
import { exporting } from './exports/feature';
import { facilities } from './facilities/feature';
import { files } from './files/feature';
import { fleet } from './fleet/feature';
import { http } from './http/feature';
import { imports } from './imports/feature';
import { inspections } from './inspections/feature';
import { mail } from './mail/feature';
import { maps } from './maps/feature';
import { messages } from './messages/feature';
import { notices } from './notices/feature';
import { operations } from './operations/feature';
import { orders } from './orders/feature';
import { payments } from './payments/feature';
import { planner } from './planner/feature';
import { prices } from './prices/feature';
import { realtime } from './realtime/feature';
import { recurring } from './recurring/feature';
import { rentals } from './rentals/feature';
import { reports } from './reports/feature';
import type { Feature } from './runtime/feature';
import { search } from './search/feature';
import { sensors } from './sensors/feature';
import { stops } from './stops/feature';
import { tracking } from './tracking/feature';
import { trucks } from './trucks/feature';

export const features: Feature[] = [
  accounting,
  accounts,
  alerts,
  audit,
  backups,
  billing,
  booking,
  company,
  containers,
  customers,
  dispatch,
  driver,
  exporting,
  facilities,
  files,
  fleet,
  http,
  imports,
  inspections,
  mail,
  maps,
  messages,
  notices,
  operations,
  orders,
  payments,
  planner,
  prices,
  realtime,
  recurring,
  rentals,
  reports,
  search,
  sensors,
  stops,
  tracking,
  trucks,
];
