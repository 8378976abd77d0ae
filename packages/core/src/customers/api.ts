import { z } from 'zod';
import { OFFICE, OFFICE_OR_CUSTOMER } from '../accounts/roles';
import { Place } from '../company/company';
import { endpoint } from '../contract/endpoint';
import { Email, Id, optionalText, Phone, ref, text, Version } from '../contract/fields';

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

export const customersApi = {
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
};
