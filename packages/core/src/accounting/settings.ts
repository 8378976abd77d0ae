import { z } from 'zod';
import { CHARGE_KIND_NAMES, ChargeKind } from '../billing/charge';
import { CalendarDate } from '../contract/fields';

/** An id in QuickBooks. */
export const RemoteId = z.string('Choose one').regex(/^\w{1,40}$/, 'Choose one');

export const ItemKind = z.enum([...ChargeKind.options, 'writeOff']);
export type ItemKind = z.infer<typeof ItemKind>;

export const ITEM_NAMES: Record<ItemKind, string> = { ...CHARGE_KIND_NAMES, writeOff: 'Write-off' };

export const AccountingSettings = z.object({
  /** For the items that Haulyard makes. */
  incomeAccountId: RemoteId,
  /** A kind with none gets the item of its own name, which is made when first needed. */
  items: z.partialRecord(ItemKind, RemoteId.nullable()).default({}),
  taxCodeId: RemoteId.nullable().default(null),
  /** Outside the US, a line with no tax needs a code too. */
  exemptCodeId: RemoteId.nullable().default(null),
  /** Earlier invoices and payments are taken to be there already. */
  startsOn: CalendarDate,
});
export type AccountingSettings = z.infer<typeof AccountingSettings>;

/** `us`: lines are taxable or not, and we give the amount. `byLine`: each line has a code, and QuickBooks computes it. */
export const TaxStyle = z.enum(['off', 'us', 'byLine']);
export type TaxStyle = z.infer<typeof TaxStyle>;

export const CustomerName = z
  .string('Fill this in')
  .trim()
  .min(1, 'Fill this in')
  .max(100, 'QuickBooks allows at most 100 characters in a name')
  .regex(/^[^:\t\r\n]*$/, "QuickBooks doesn't allow a colon, tab or line break in a name");
