import { accounts } from './accounts/feature';
import { company } from './company/feature';
import { containers } from './containers/feature';
import { customers } from './customers/feature';
import { dispatch } from './dispatch/feature';
import { facilities } from './facilities/feature';
import { files } from './files/feature';
import { http } from './http/feature';
import { mail } from './mail/feature';
import { maps } from './maps/feature';
import { orders } from './orders/feature';
import { prices } from './prices/feature';
import { realtime } from './realtime/feature';
import type { Feature } from './runtime/feature';
import { stops } from './stops/feature';
import { trucks } from './trucks/feature';

export const features: Feature[] = [
  accounts,
  company,
  containers,
  customers,
  dispatch,
  facilities,
  files,
  http,
  mail,
  maps,
  orders,
  prices,
  realtime,
  stops,
  trucks,
];
