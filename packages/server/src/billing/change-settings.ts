import type { BillingPreferences, BillingSettings, SiteBilling } from '@haulyard/core/billing/settings';
import { sql } from 'kysely';
import { auditEdit } from '../audit/audit';
import type { Work } from '../runtime/work';
import { taxChanged } from './retax-drafts';
import { billingSettings, preferencesOf, siteBilling } from './settings';

export async function updateBillingSettings(
  work: Work,
  edit: Partial<BillingSettings>,
): Promise<BillingSettings> {
  const before = await billingSettings(work);
  await work.db
    .insertInto('billingSettings')
    .values({ settings: JSON.stringify(edit) })
    .onConflict((clash) =>
      clash
        .column('companyId')
        .doUpdateSet({ settings: sql`billing_settings.settings || excluded.settings` }),
    )
    .execute();
  await auditEdit(work, 'companies', work.company.id, 'Changed the billing settings', before, edit);
  if (edit.taxableKinds) await taxChanged(work);
  work.changed('company');
  return { ...before, ...edit };
}

export async function setPreferences(
  work: Work,
  { customerId, ...edit }: Partial<BillingPreferences> & { customerId: string },
): Promise<BillingPreferences> {
  const before = await preferencesOf(work, customerId);
  await work.db
    .insertInto('customerBilling')
    .values({ customerId, preferences: JSON.stringify(edit) })
    .onConflict((clash) =>
      clash
        .columns(['companyId', 'customerId'])
        .doUpdateSet({ preferences: sql`customer_billing.preferences || excluded.preferences` }),
    )
    .execute();
  await auditEdit(work, 'customers', customerId, 'Changed how the customer is invoiced', before, edit);
  work.changed('customers', customerId, { customerId });
  return { ...before, ...edit };
}

export async function setSiteBilling(
  work: Work,
  { siteId, schedule, taxRateIds }: SiteBilling & { siteId: string },
): Promise<SiteBilling> {
  const before = await siteBilling(work, siteId);
  const edit = { schedule, taxRateIds: taxRateIds && [...new Set(taxRateIds)] };
  await work.db
    .insertInto('siteBilling')
    .values({ siteId, ...edit })
    .onConflict((clash) => clash.columns(['companyId', 'siteId']).doUpdateSet(edit))
    .execute();
  await auditEdit(work, 'sites', siteId, "Changed the site's tax or invoice schedule", before, edit);
  await taxChanged(work);
  work.changed('customers');
  return edit;
}
