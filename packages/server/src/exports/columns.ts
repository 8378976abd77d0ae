import { ROLE_NAMES } from '@haulyard/core/accounts/roles';
import { INVOICE_KIND_NAMES } from '@haulyard/core/billing/invoice';
import { AGEING_BANDS } from '@haulyard/core/billing/receivables';
import type { Debtor } from '@haulyard/core/billing/receivables-api';
import type { Company } from '@haulyard/core/company/company';
import { CONTAINER_STATUS_NAMES } from '@haulyard/core/containers/api';
import type { OutputOf } from '@haulyard/core/contract/endpoint';
import type { ListName, LISTS } from '@haulyard/core/exports/api';
import { FACILITY_KIND_NAMES } from '@haulyard/core/facilities/api';
import { INSPECTION_NAMES, PART_NAMES } from '@haulyard/core/inspections/inspection';
import { MAIL_STATUS_NAMES } from '@haulyard/core/mail/api';
import { toDecimal } from '@haulyard/core/money/money';
import { STATUS_NAMES } from '@haulyard/core/orders/lifecycle';
import { SERVICE_NAMES, type ServiceType } from '@haulyard/core/orders/service';
import { WINDOW_NAMES } from '@haulyard/core/orders/window';
import { methodName, SOURCE_NAMES } from '@haulyard/core/payments/payment';
import { patternText } from '@haulyard/core/recurring/pattern';
import type { CsvCell } from './csv';

type ItemOf<Output> = Output extends (infer Item)[] | { items: (infer Item)[] } | { users: (infer Item)[] }
  ? Item
  : never;

/** Each heading with the field that fills it, or a function of the row. */
export type Columns<Item> = Record<string, (keyof Item & string) | ((item: Item) => CsvCell)>;

type AtSite = { customerName: string; site: { label: string; address: string } };
const AT_SITE = {
  Customer: 'customerName',
  'Site name': ({ site }) => site.label,
  'Site address': ({ site }) => site.address,
} satisfies Columns<AtSite>;

const HAUL = {
  Service: ({ serviceType }) => SERVICE_NAMES[serviceType],
  Size: 'size',
  Material: 'material',
} satisfies Columns<{ serviceType: ServiceType; size: number; material: string | null }>;

const word = (status: string | null): CsvCell => status?.replace(/^./, (first) => first.toUpperCase());

/** Amounts and times are plain, so that a spreadsheet can add and sort them. Headings are those that the importer knows. */
export function columnsFor({ currency, timezone, country }: Company): {
  [Name in ListName]: Columns<ItemOf<OutputOf<(typeof LISTS)[Name]>>>;
} {
  const money = (amount?: number | null): CsvCell => (amount == null ? null : toDecimal(amount, currency));
  // Swedish writes "2027-01-09 14:05", and one formatter is many times faster than Luxon for each cell.
  const clock = new Intl.DateTimeFormat('sv', { timeZone: timezone, dateStyle: 'short', timeStyle: 'short' });
  const local = (moment: string | null): CsvCell => moment && clock.format(new Date(moment));
  return {
    alerts: {
      Raised: (alert) => local(alert.raisedAt),
      Alert: 'title',
      Details: 'detail',
      Closed: (alert) => local(alert.resolvedAt),
    },
    changes: {
      When: ({ at }) => local(at),
      Who: 'byName',
      What: 'summary',
      Changes: ({ changes }) => changes.map(({ field, from, to }) => `${field}: ${from} → ${to}`).join('\n'),
    },
    containers: {
      Container: 'code',
      Size: 'size',
      Status: ({ status }) => CONTAINER_STATUS_NAMES[status],
      Customer: ({ site }) => site?.customerName,
      'Site name': ({ site }) => site?.label,
      'Site address': ({ site }) => site?.address,
      Truck: 'truckName',
      Since: ({ movedAt }) => local(movedAt),
      Notes: 'notes',
    },
    customers: {
      Customer: 'name',
      Email: 'billingEmail',
      Phone: 'phone',
      'Billing address': 'billingAddress',
      'Terms (days)': 'termsDays',
      'Tax exempt': 'taxExempt',
      'Credit hold': 'creditHold',
      Sites: 'siteCount',
      'Containers out': 'containersOut',
      Active: ({ archived }) => !archived,
      Notes: 'notes',
    },
    entries: {
      Date: 'date',
      Entry: 'label',
      Customer: 'customerName',
      Sales: ({ sales }) => money(sales),
      Tax: ({ tax }) => money(tax),
      Amount: ({ amount }) => money(amount),
    },
    facilities: {
      Facility: 'name',
      Kind: ({ kind }) => FACILITY_KIND_NAMES[kind],
      Address: 'address',
      'Rates per ton': ({ rates }) =>
        rates.map(({ material, perTon }) => `${material}: ${money(perTon)}`).join('\n'),
      'Diverted (%)': 'diversionPct',
      Active: ({ archived }) => !archived,
    },
    inspections: {
      When: ({ at }) => local(at),
      Truck: 'truckName',
      Driver: 'driverName',
      Kind: ({ kind }) => INSPECTION_NAMES[kind],
      Odometer: 'odometer',
      'Safe to drive': 'safeToDrive',
      Defects: ({ defects }) => defects.map(({ part, note }) => `${PART_NAMES[part]}: ${note}`).join('\n'),
      'Open defects': ({ defects }) => defects.filter(({ repair }) => !repair).length,
    },
    invoices: {
      Number: 'number',
      Kind: ({ kind }) => INVOICE_KIND_NAMES[kind],
      Customer: 'customerName',
      For: 'summary',
      'PO number': 'poNumber',
      Issued: 'issuedOn',
      Due: 'dueDate',
      Status: ({ status, closedBy }) => (closedBy ? 'Closed' : status === 'sent' ? 'Open' : word(status)),
      Subtotal: ({ subtotal }) => money(subtotal),
      Tax: ({ tax }) => money(tax),
      Total: ({ total }) => money(total),
      Balance: ({ balance }) => money(balance),
      Accounting: ({ syncState }) => word(syncState),
    },
    ledger: {
      Date: 'date',
      Entry: 'label',
      Amount: ({ amount }) => money(amount),
      Balance: ({ balance }) => money(balance),
    },
    mail: {
      Written: ({ createdAt }) => local(createdAt),
      To: ({ recipients }) => recipients.join(', '),
      Subject: 'subject',
      Status: ({ status }) => MAIL_STATUS_NAMES[status],
      Error: 'error',
    },
    orders: {
      Order: 'number',
      Date: 'requestedDate',
      Window: ({ window }) => WINDOW_NAMES[window],
      ...AT_SITE,
      ...HAUL,
      Status: ({ status }) => STATUS_NAMES[status],
      Truck: 'truckName',
      Arrived: ({ arrivedAt }) => local(arrivedAt),
      Ended: ({ endedAt }) => local(endedAt),
      Price: ({ quote }) => money(quote?.price),
      'PO number': 'poNumber',
      Notes: 'notes',
    },
    payments: {
      Date: 'date',
      Customer: 'customerName',
      Method: ({ method }) => methodName(method, country),
      Reference: 'reference',
      Source: ({ source }) => SOURCE_NAMES[source],
      Status: ({ status }) => word(status),
      Amount: ({ amount }) => money(amount),
      Returned: ({ returned }) => money(returned),
      Unapplied: ({ unapplied }) => money(unapplied),
    },
    prices: {
      ...HAUL,
      Price: ({ price }) => money(price),
      'Included tons': 'includedTons',
      'Overage per ton': ({ overagePerTon }) => money(overagePerTon),
      'Included days': 'includedDays',
      'Daily rent': ({ dailyRent }) => money(dailyRent),
    },
    receivables: {
      Customer: 'customerName',
      ...Object.fromEntries(
        AGEING_BANDS.map(({ key, name }) => [name, ({ ageing }: Debtor) => money(ageing[key])]),
      ),
      Balance: ({ balance }) => money(balance),
    },
    recurring: {
      ...AT_SITE,
      ...HAUL,
      Repeats: ({ pattern }) => patternText(pattern),
      Starts: 'startsOn',
      Ends: 'endsOn',
      'Next visit': 'nextOn',
      Truck: 'truckName',
    },
    rentals: {
      Container: 'containerCode',
      Size: 'size',
      Material: 'material',
      ...AT_SITE,
      'Drop date': 'startedOn',
      Collected: 'endedOn',
      'Days out': 'daysOut',
      'Included days': 'includedDays',
      'Daily rent': ({ dailyRent }) => money(dailyRent),
      'PO number': 'poNumber',
    },
    sensors: {
      Device: 'deviceId',
      Container: 'containerCode',
      'Fill (%)': 'lastFillPct',
      'Battery (%)': 'lastBattery',
      'Last heard': ({ lastSeenAt }) => local(lastSeenAt),
      Offline: 'offline',
    },
    sites: {
      'Site name': 'label',
      'Site address': 'address',
      Latitude: ({ lat }) => lat.toFixed(6),
      Longitude: ({ lon }) => lon.toFixed(6),
      Contact: 'contactName',
      'Contact phone': 'contactPhone',
      Gate: 'gateNotes',
      Placement: 'placementNotes',
      Active: ({ archived }) => !archived,
    },
    trucks: {
      Truck: 'name',
      Plate: 'plate',
      'Height (m)': 'heightMeters',
      'Weight (kg)': 'weightKg',
      Sizes: ({ sizes }) => sizes.join(', ') || 'All',
      Active: ({ archived }) => !archived,
    },
    users: {
      Name: 'name',
      Role: ({ role }) => ROLE_NAMES[role],
      Email: 'email',
      Phone: 'phone',
      Active: 'active',
    },
  };
}
