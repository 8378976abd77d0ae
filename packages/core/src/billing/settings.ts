import { z } from 'zod';
import { Id, optionalText, Percent, Price, ref, text } from '../contract/fields';
import { PaymentMethod } from '../payments/payment';
import { ChargeKind, Tax } from './charge';
import { RentEnds } from './rent';
import { Schedule } from './schedule';

export const BillingSettings = z.object({
  rentEnds: RentEnds,
  swapRestartsDays: z.boolean(),
  dryRunFee: Price,
  /** Of each haul's price. */
  fuelPercent: Percent,
  taxableKinds: z.array(ChargeKind).max(ChargeKind.options.length),
  /** Days after the due date. Empty sends no reminders. */
  reminderDays: z.array(z.int().min(1).max(365)).max(10),
  /** Bank and cheque details, printed on invoices and shown on the bundled payment page. */
  payInstructions: optionalText(1000),
  invoiceFooter: optionalText(1000),
});
export type BillingSettings = z.infer<typeof BillingSettings>;

export const DEFAULT_BILLING_SETTINGS: BillingSettings = {
  rentEnds: 'askedFor',
  swapRestartsDays: false,
  dryRunFee: 0,
  fuelPercent: '0',
  taxableKinds: ChargeKind.options,
  reminderDays: [],
  payInstructions: '',
  invoiceFooter: '',
};

export const BillingPreferences = z.object({
  schedule: Schedule,
  /** Weekly and monthly invoices are made for each site, not for the whole customer. */
  perSite: z.boolean(),
  /** Off each haul's price. */
  discountPercent: Percent,
  reminders: z.boolean(),
  defaultMethod: PaymentMethod.nullable(),
});
export type BillingPreferences = z.infer<typeof BillingPreferences>;

export const DEFAULT_PREFERENCES: BillingPreferences = {
  schedule: 'eachOrder',
  perSite: false,
  discountPercent: '0',
  reminders: true,
  defaultMethod: null,
};

export const SiteBilling = z.object({
  /** Null follows the customer. A site with a schedule of its own gets invoices of its own. */
  schedule: Schedule.nullable(),
  /** Null is the company's rate; empty is no tax. */
  taxRateIds: z.array(ref('tax_rates')).max(6).nullable(),
});
export type SiteBilling = z.infer<typeof SiteBilling>;

export const TaxRate = Tax.extend({ id: Id });
export type TaxRate = z.infer<typeof TaxRate>;

export const NewExtraItem = z.object({ name: text(80), price: Price });
export const ExtraItem = NewExtraItem.extend({ id: Id });
export type ExtraItem = z.infer<typeof ExtraItem>;
