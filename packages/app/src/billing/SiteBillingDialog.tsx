import { type Schedule, SCHEDULE_NAMES } from '@haulyard/core/billing/schedule';
import { billingSettingsApi, taxRatesApi } from '@haulyard/core/billing/settings-api';
import { taxLabel } from '@haulyard/core/billing/totals';
import type { ReactNode } from 'react';
import { useApi } from '../api';
import { Checkbox, FormDialog, SelectField, useApiForm } from '../forms';
import { ChipsField } from '../records/fields';
import { optionsOf, QueryView } from '../ui';

const SCHEDULES = optionsOf<Schedule | 'customer'>({ customer: 'As the customer is', ...SCHEDULE_NAMES });

export function SiteBillingDialog({ siteId, onClose }: { siteId: string; onClose: () => void }): ReactNode {
  const site = useApi(billingSettingsApi.site, { siteId });
  const rates = useApi(taxRatesApi.list, {}).data ?? [];
  const form = useApiForm(billingSettingsApi.setSite, {
    values: site.data ? { siteId, ...site.data } : {},
    done: 'Saved',
    onDone: onClose,
  });
  const { schedule, taxRateIds } = form.values;
  return (
    <FormDialog title="Tax and invoices at this site" form={form} submit="Save" onClose={onClose}>
      <QueryView query={site}>
        {() => (
          <>
            <SelectField
              label="When to invoice"
              hint="A site with its own schedule gets its own invoices"
              options={SCHEDULES}
              value={schedule ?? 'customer'}
              onChange={(value) => form.set('schedule', value === 'customer' ? null : value)}
            />
            <Checkbox
              label="Use the company's tax rate"
              value={!taxRateIds}
              onChange={(usual) => form.set('taxRateIds', usual ? null : [])}
            />
            {taxRateIds && (
              <ChipsField
                label="Tax rates"
                hint="With none chosen, no tax is charged here. An admin adds rates in Settings, under Billing rules."
                options={rates.map((rate) => ({ value: rate.id, label: taxLabel(rate) }))}
                {...form.field('taxRateIds')}
              />
            )}
          </>
        )}
      </QueryView>
    </FormDialog>
  );
}
