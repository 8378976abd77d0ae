import type { ImportKind } from './kinds';

export interface Field {
  label: string;
  /** Other headings that mean it, the likeliest first, separated by commas. */
  also: string;
  required?: boolean;
  /** A field whose column will do in place of a required one. */
  standIn?: string;
  /** Its cells show how the file writes numbers, or dates. */
  holds?: 'number' | 'date';
  /** Offered on screen only where the file has it, or on request. */
  rare?: boolean;
}

const customer = {
  label: 'Customer',
  also: 'customer job, customer full name, customer name, display name, customer display name, name, account name, client, client name, company, company name, business name, account',
};
const size = {
  label: 'Size',
  also: 'container size, box size, can size, dumpster size, size yd, yards, yd, yds, cy, capacity',
  required: true,
  holds: 'number',
} as const;
const service = {
  label: 'Service',
  also: 'service type, job type, order type, action, task, type',
  required: true,
};
const material = {
  label: 'Material',
  also: 'material type, waste type, debris type, waste, debris, commodity',
};
const notes = { label: 'Notes', also: 'note, comments, comment, memo, instructions' };
const po = { label: 'PO number', also: 'po, purchase order' };
const pin = {
  lat: { label: 'Latitude', also: 'lat', rare: true },
  lon: { label: 'Longitude', also: 'lon, lng, long', rare: true },
};
const site = {
  siteAddress: {
    label: 'Site address',
    also: 'service address, job address, job site, delivery address, address, street address, street, location',
  },
  siteCity: { label: 'City', also: 'site city, service city, town' },
  siteState: { label: 'State', also: 'site state, service state, province, state province', rare: true },
  siteZip: { label: 'ZIP', also: 'site zip, service zip, zip code, postal code, postcode', rare: true },
  siteName: { label: 'Site name', also: 'site, job name, job, project', rare: true },
  ...pin,
};

/** What a column can be, for each kind of file. */
export const FIELDS = {
  customers: {
    customer: { ...customer, required: true, standIn: 'lastName' },
    firstName: { label: 'First name', also: 'first, given name', rare: true },
    lastName: { label: 'Last name', also: 'last, surname, family name, full name', rare: true },
    email: { label: 'Email', also: 'billing email, main email, email address' },
    phone: {
      label: 'Phone',
      also: 'main phone, phone number, phone numbers, telephone, tel, work phone, mobile',
    },
    address: {
      label: 'Billing address',
      also: 'bill to, invoice to, billing street, bill address, mailing address, street address, address, street',
    },
    city: { label: 'City', also: 'billing city, town' },
    state: { label: 'State', also: 'billing state, province, state province' },
    zip: { label: 'ZIP', also: 'billing zip, billing zip code, zip code, postal code, postcode' },
    balance: {
      label: 'Open balance',
      also: 'opening balance, balance, balance due, amount due, owed, outstanding',
      holds: 'number',
    },
    balanceTotal: {
      label: 'Balance with jobs',
      also: 'balance total, total balance',
      holds: 'number',
      rare: true,
    },
    terms: { label: 'Terms', also: 'payment terms, terms days' },
    siteAddress: {
      label: 'Site address',
      also: 'ship to, shipping address, shipping street, service address, job address, job site, delivery address',
    },
    siteCity: { label: 'Site city', also: 'shipping city, service city', rare: true },
    siteState: { label: 'Site state', also: 'shipping state, service state', rare: true },
    siteZip: { label: 'Site ZIP', also: 'shipping zip, shipping zip code, service zip', rare: true },
    siteName: site.siteName,
    ...pin,
    contactName: { label: 'Contact', also: 'contact name, primary contact, contact person' },
    contactEmail: { label: 'Contact email', also: 'cc email, alt email', rare: true },
    contactPhone: { label: 'Contact phone', also: 'alt phone, mobile, cell', rare: true },
    taxExempt: { label: 'Tax exempt', also: 'exempt', rare: true },
    taxCode: { label: 'Sales tax code', also: 'tax code', rare: true },
    active: { label: 'Active', also: 'active status, is active', rare: true },
    notes,
  },
  prices: {
    service,
    size,
    price: {
      label: 'Price',
      also: 'rate, base price, haul price, amount, fee',
      required: true,
      holds: 'number',
    },
    includedTons: { label: 'Included tons', also: 'tons included, ton allowance, tons', holds: 'number' },
    overage: { label: 'Overage per ton', also: 'overage, overage rate, per ton, extra ton', holds: 'number' },
    includedDays: {
      label: 'Included days',
      also: 'days included, rental days, free days, days',
      holds: 'number',
    },
    dailyRent: {
      label: 'Daily rent',
      also: 'rent per day, per day, daily rate, extra day, rent',
      holds: 'number',
    },
    material,
    customer: { label: 'Customer', also: 'customer name, client, account name' },
  },
  containers: {
    code: {
      label: 'Container',
      also: 'container no, box no, can no, dumpster no, bin no, unit no, asset no, container id, asset id, number, code, box, can, dumpster, bin, unit, id',
      required: true,
    },
    size,
    status: { label: 'Status', also: 'container status, where' },
    customer,
    ...site,
    droppedOn: {
      label: 'Drop date',
      also: 'dropped, dropped on, date dropped, drop off date, delivery date, delivered, date out, out since, start date, since, date',
      holds: 'date',
    },
    material,
    po: { ...po, rare: true },
    notes,
  },
  orders: {
    customer: { ...customer, required: true },
    ...site,
    service,
    size,
    date: {
      label: 'Date',
      also: 'requested date, service date, scheduled date, scheduled, job date, delivery date',
      required: true,
      holds: 'date',
    },
    window: { label: 'Window', also: 'time window, am pm, time' },
    material,
    code: { label: 'Container', also: 'container no, box no, can no, dumpster no, box', rare: true },
    po,
    notes,
  },
  tickets: {
    number: {
      label: 'Ticket',
      also: 'ticket no, ticket id, tkt, tkt no, scale ticket, transaction no, trans no, receipt no, number',
      required: true,
    },
    date: {
      label: 'Date',
      also: 'ticket date, date in, date out, date time, time in',
      required: true,
      holds: 'date',
    },
    net: {
      label: 'Net weight',
      also: 'net, net wt, net lb, net lbs, net kg, net tons, net tonnes, tons, tonnes, tonnage, weight, qty, quantity',
      holds: 'number',
    },
    gross: {
      label: 'Gross weight',
      also: 'gross, gross wt, gross lb, gross lbs, gross kg, weight in',
      holds: 'number',
    },
    tare: {
      label: 'Tare',
      also: 'tare weight, tare wt, tare lb, tare lbs, tare kg, weight out',
      holds: 'number',
    },
    unit: { label: 'Unit', also: 'units, uom, weight unit' },
  },
} as const satisfies Record<ImportKind, Record<string, Field>>;

export type FieldName<Kind extends ImportKind> = keyof (typeof FIELDS)[Kind] & string;

export function fieldsOf(kind: ImportKind): (Field & { name: string })[] {
  return Object.entries<Field>(FIELDS[kind]).map(([name, field]) => ({ ...field, name }));
}
