import { z } from 'zod';
import { OFFICE, OFFICE_OR_CUSTOMER } from '../accounts/roles';
import { Place } from '../company/company';
import { endpoint } from '../contract/endpoint';
import {
  Email,
  Id,
  Nothing,
  optionalText,
  pageInput,
  pageOf,
  Phone,
  ref,
  text,
  Version,
} from '../contract/fields';
import { PriceRow } from '../prices/prices';

export const CustomerFields = z.object({
  name: text(200),
  billingEmail: Email.nullable(),
  billingAddress: optionalText(500),
  phone: Phone,
  /** Null follows the company's terms. */
  termsDays: z.int('Enter days').min(0).max(365).nullable(),
  taxExempt: z.boolean(),
  creditHold: z.boolean(),
  requiresPo: z.boolean(),
  notes: optionalText(2000),
});
export const NewCustomer = CustomerFields.partial().required({ name: true });
export type NewCustomer = z.infer<typeof NewCustomer>;

export const Customer = CustomerFields.extend({
  notes: z.string(),
  id: Id,
  companyId: Id,
  accountingRef: z.string().nullable(),
  paymentMandateId: z.string().nullable(),
  archived: z.boolean(),
  version: Version,
});
export type Customer = z.infer<typeof Customer>;

export const SiteFields = Place.extend({
  label: optionalText(100),
  contactName: optionalText(100),
  contactPhone: Phone,
  gateNotes: optionalText(1000),
  placementNotes: optionalText(1000),
});
export const NewSite = SiteFields.partial().extend(Place.shape);
export type NewSite = z.infer<typeof NewSite>;

export const Site = SiteFields.extend({ id: Id, customerId: Id, archived: z.boolean(), version: Version });
export type Site = z.infer<typeof Site>;

export const ContactFields = z.object({ name: text(100), email: Email.nullable(), phone: Phone });
export const Contact = ContactFields.extend({ id: Id, customerId: Id, version: Version });
export type Contact = z.infer<typeof Contact>;

export const ListedCustomer = Customer.extend({ siteCount: z.int(), containersOut: z.int() });
export type ListedCustomer = z.infer<typeof ListedCustomer>;

const edit = { version: Version.optional(), archived: z.boolean().optional() };

export const customersApi = {
  list: endpoint({
    method: 'GET',
    path: '/api/customers',
    summary: 'List customers by name, or search them by name, email or phone',
    access: OFFICE,
    topics: ['customers', 'rentals'],
    input: z.object({
      q: optionalText(200).optional(),
      archived: z.boolean().default(false),
      creditHold: z.boolean().optional(),
      ...pageInput,
    }),
    output: pageOf(ListedCustomer),
  }),
  get: endpoint({
    method: 'GET',
    path: '/api/customers/:id',
    summary: "Get a customer, with their own prices. The office's notes are kept from the customer",
    access: OFFICE_OR_CUSTOMER,
    topics: ['customers', 'prices'],
    input: z.object({ id: ref('customers') }),
    output: Customer.extend({ priceList: z.array(PriceRow) }),
  }),
  update: endpoint({
    method: 'PATCH',
    path: '/api/customers/:id',
    summary: 'Change, archive or restore a customer',
    access: OFFICE,
    input: CustomerFields.partial().extend({ id: ref('customers'), ...edit }),
    output: Customer,
  }),
  remove: endpoint({
    method: 'DELETE',
    path: '/api/customers/:id',
    summary: 'Delete a customer who has no orders, invoices or payments',
    access: OFFICE,
    input: z.object({ id: ref('customers') }),
    output: Nothing,
  }),
  create: endpoint({
    method: 'POST',
    path: '/api/customers',
    summary: 'Add a customer',
    access: OFFICE,
    input: NewCustomer,
    output: Customer,
  }),
  sites: endpoint({
    method: 'GET',
    path: '/api/customers/:customerId/sites',
    summary: "List a customer's sites",
    access: OFFICE_OR_CUSTOMER,
    topics: ['customers'],
    input: z.object({ customerId: ref('customers') }),
    output: z.array(Site),
  }),
  addSite: endpoint({
    method: 'POST',
    path: '/api/customers/:customerId/sites',
    summary: 'Add a site, at a geocoded address or a dropped pin',
    access: OFFICE_OR_CUSTOMER,
    input: NewSite.extend({ customerId: ref('customers') }),
    output: Site,
  }),
  updateSite: endpoint({
    method: 'PATCH',
    path: '/api/sites/:id',
    summary: 'Change, archive or restore a site',
    access: OFFICE_OR_CUSTOMER,
    input: SiteFields.partial().extend({ id: ref('sites'), ...edit }),
    output: Site,
  }),
  removeSite: endpoint({
    method: 'DELETE',
    path: '/api/sites/:id',
    summary: 'Delete a site that has had no orders',
    access: OFFICE_OR_CUSTOMER,
    input: z.object({ id: ref('sites') }),
    output: Nothing,
  }),
  contacts: endpoint({
    method: 'GET',
    path: '/api/customers/:customerId/contacts',
    summary: "List a customer's contacts",
    access: OFFICE_OR_CUSTOMER,
    topics: ['customers'],
    input: z.object({ customerId: ref('customers') }),
    output: z.array(Contact),
  }),
  addContact: endpoint({
    method: 'POST',
    path: '/api/customers/:customerId/contacts',
    summary: 'Add a contact',
    access: OFFICE_OR_CUSTOMER,
    input: ContactFields.partial({ email: true, phone: true }).extend({ customerId: ref('customers') }),
    output: Contact,
  }),
  updateContact: endpoint({
    method: 'PATCH',
    path: '/api/contacts/:id',
    summary: 'Change a contact',
    access: OFFICE_OR_CUSTOMER,
    input: ContactFields.partial().extend({ id: ref('contacts'), version: edit.version }),
    output: Contact,
  }),
  removeContact: endpoint({
    method: 'DELETE',
    path: '/api/contacts/:id',
    summary: 'Remove a contact',
    access: OFFICE_OR_CUSTOMER,
    input: z.object({ id: ref('contacts') }),
    output: Nothing,
  }),
  merge: endpoint({
    method: 'POST',
    path: '/api/customers/:id/merge',
    summary: 'Move everything of a duplicate to this customer, and delete the duplicate',
    access: OFFICE,
    input: z.object({ id: ref('customers'), duplicateId: ref('customers', 'Choose the duplicate') }),
    output: Nothing,
  }),
};
