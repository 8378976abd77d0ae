import type { Charge, Tax } from '@haulyard/core/billing/charge';
import type { Invoice, InvoiceStatus } from '@haulyard/core/billing/invoice';
import type { BillingPreferences, BillingSettings, SiteBilling } from '@haulyard/core/billing/settings';
import type { TaxTotal } from '@haulyard/core/billing/totals';
import type { Due, Review } from '@haulyard/core/billing/work-charges';
import type { Generated, Selectable } from 'kysely';
import type { CompanyRecord, CompanyRow, Defaulted, DefaultJson, Json } from '../database/columns';

export interface BillingTables {
  billingSettings: CompanyRow & { settings: Json<Partial<BillingSettings>> };
  customerBilling: CompanyRow & { customerId: string; preferences: Json<Partial<BillingPreferences>> };
  siteBilling: CompanyRow & SiteBilling & { siteId: string };
  taxRates: CompanyRecord & Tax;
  extraItems: CompanyRecord & { name: string; price: number; archived: Generated<boolean> };
  billedWork: CompanyRow & { subjectId: string; terms: Json<unknown>; due: Json<Due>; through: string };
  invoices: CompanyRecord &
    Pick<Invoice, 'number' | 'customerId' | 'orderId' | 'collectsUntil' | 'issuedOn' | 'dueDate'> &
    Pick<Invoice, 'accountingId' | 'syncState' | 'syncError'> &
    Defaulted<
      Pick<Invoice, 'kind' | 'summary' | 'poNumber' | 'subtotal' | 'tax' | 'total' | 'balance' | 'version'>
    > &
    Defaulted<{ status: Exclude<InvoiceStatus, 'overdue'>; billTo: string; note: string; position: number }> &
    Record<'siteId' | 'againstId' | 'batch' | 'voidReason' | 'remindedOn', string | null> &
    Record<'payTokenHash' | 'sealedPayToken', string | null> & { taxes: DefaultJson<TaxTotal[]> };
  invoiceLines: CompanyRecord &
    Charge &
    Defaulted<{ position: number; site: string; poNumber: string }> &
    Record<'orderId' | 'rentalId' | 'siteId' | 'source' | 'creditsId', string | null> & {
      invoiceId: string;
      taxes: DefaultJson<Tax[]>;
      serviceDate: string;
      orderNumber: number | null;
    };
  invoiceReviews: CompanyRecord & Review & { invoiceId: string; source: string };
  allocations: CompanyRecord &
    Record<'paymentId' | 'creditId', string | null> & {
      invoiceId: string;
      amount: number;
      date: string;
      position: Generated<number>;
    };
  ledgerEntries: CompanyRow &
    Record<'invoiceId' | 'paymentId' | 'returnId', string | null> & {
      id: Generated<number>;
      customerId: string;
      kind: 'issue' | 'void' | 'payment' | 'return' | 'returnUndone';
      date: string;
      label: string;
      amount: number;
    };
}

export type InvoiceRow = Selectable<BillingTables['invoices']>;
export type LineRow = Selectable<BillingTables['invoiceLines']>;
