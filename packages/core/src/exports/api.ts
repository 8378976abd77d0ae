import { z } from 'zod';
import { OFFICE, type Role } from '../accounts/roles';
import { usersApi } from '../accounts/users-api';
import { alertsApi } from '../alerts/api';
import { auditApi } from '../audit/api';
import { invoicesApi } from '../billing/api';
import { receivablesApi } from '../billing/receivables-api';
import { containersApi } from '../containers/api';
import { type Endpoint, endpoint } from '../contract/endpoint';
import { Download, Nothing, text } from '../contract/fields';
import { customersApi } from '../customers/api';
import { facilitiesApi } from '../facilities/api';
import { inspectionsApi } from '../inspections/api';
import { mailApi } from '../mail/api';
import { ordersApi } from '../orders/api';
import { paymentsApi } from '../payments/api';
import { pricesApi } from '../prices/api';
import { recurringApi } from '../recurring/api';
import { rentalsApi } from '../rentals/api';
import { sensorsApi } from '../sensors/api';
import { trucksApi } from '../trucks/api';

/** The lists that can be had as CSV, each by the name of its file. */
export const LISTS = {
  alerts: alertsApi.list,
  changes: auditApi.list,
  containers: containersApi.list,
  customers: customersApi.list,
  entries: receivablesApi.journal,
  facilities: facilitiesApi.list,
  inspections: inspectionsApi.list,
  invoices: invoicesApi.list,
  ledger: receivablesApi.ledger,
  mail: mailApi.list,
  orders: ordersApi.list,
  payments: paymentsApi.list,
  prices: pricesApi.list,
  receivables: receivablesApi.ageing,
  recurring: recurringApi.list,
  rentals: rentalsApi.list,
  sensors: sensorsApi.list,
  sites: customersApi.sites,
  trucks: trucksApi.list,
  users: usersApi.list,
};
export type ListName = keyof typeof LISTS;

/** A list's export takes the list's own filters, and is for those in the office who may see it. */
export function listExport<Name extends ListName>(
  name: Name,
): Endpoint<(typeof LISTS)[Name]['input'], typeof Download> {
  const { access, input } = LISTS[name];
  return endpoint({
    method: 'GET',
    path: `/api/exports/${name}`,
    summary: `Get the whole ${name} list, or what fits its filters, as CSV`,
    access: (access as Role[]).filter((role) => OFFICE.includes(role)),
    input,
    output: Download,
  });
}

export const archiveApi = {
  link: endpoint({
    method: 'POST',
    path: '/api/archive',
    summary: "Get a link to a ZIP of all the company's records and photos, good for two minutes",
    access: ['admin'],
    input: Nothing,
    output: z.object({ path: z.string() }),
  }),
  download: endpoint({
    method: 'GET',
    path: '/api/archive',
    summary: "Download a company's archive by its link",
    access: 'public',
    input: z.object({ pass: text(2000) }),
    output: Download,
  }),
};
