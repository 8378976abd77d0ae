import {
  type BillingPreferences,
  type BillingSettings,
  DEFAULT_BILLING_SETTINGS,
  DEFAULT_PREFERENCES,
  type SiteBilling,
} from '@haulyard/core/billing/settings';
import type { Work } from '../runtime/work';

export async function billingSettings({ db }: Work): Promise<BillingSettings> {
  const row = await db.selectFrom('billingSettings').select('settings').executeTakeFirst();
  return { ...DEFAULT_BILLING_SETTINGS, ...row?.settings };
}

export async function preferencesOf({ db }: Work, customerId: string): Promise<BillingPreferences> {
  const row = await db
    .selectFrom('customerBilling')
    .select('preferences')
    .where('customerId', '=', customerId)
    .executeTakeFirst();
  return { ...DEFAULT_PREFERENCES, ...row?.preferences };
}

export async function siteBilling({ db }: Work, siteId: string): Promise<SiteBilling> {
  const row = await db.selectFrom('siteBilling').selectAll().where('siteId', '=', siteId).executeTakeFirst();
  return row ?? { schedule: null, taxRateIds: null };
}
