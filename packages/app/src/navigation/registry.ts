import { accounting } from '../accounting/screens';
import { accounts } from '../accounts/screens';
import { alerts } from '../alerts/screens';
import { audit } from '../audit/screens';
import { backups } from '../backups/screens';
import { billing } from '../billing/screens';
import { booking } from '../booking/screens';
import { company } from '../company/screens';
import { containers } from '../containers/screens';
import { customers } from '../customers/screens';
import { dispatch } from '../dispatch/screens';
import { driver } from '../driver/screens';
import { facilities } from '../facilities/screens';
import { fleet } from '../fleet/screens';
import { imports } from '../imports/screens';
import { inspections } from '../inspections/screens';
import { mail } from '../mail/screens';
import { maps } from '../maps/screens';
import { messages } from '../messages/screens';
import { notices } from '../notices/screens';
import { operations } from '../operations/screens';
import { orders } from '../orders/screens';
import { outbox } from '../outbox/screens';
import { payments } from '../payments/screens';
import { planner } from '../planner/screens';
import { portal } from '../portal/screens';
import { prices } from '../prices/screens';
import { recurring } from '../recurring/screens';
import { rentals } from '../rentals/screens';
import { reports } from '../reports/screens';
import { search } from '../search/screens';
import { sensors } from '../sensors/screens';
import { trucks } from '../trucks/screens';
import type { Feature } from './feature';
import { shell } from './screens';

export const features: Feature[] = [
  shell,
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
  facilities,
  fleet,
  imports,
  inspections,
  mail,
  maps,
  messages,
  notices,
  operations,
  orders,
  outbox,
  payments,
  planner,
  portal,
  prices,
  recurring,
  rentals,
  reports,
  search,
  sensors,
  trucks,
];
