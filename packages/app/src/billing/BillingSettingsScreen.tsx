import { CHARGE_KIND_NAMES } from '@haulyard/core/billing/charge';
import type { BillingSettings } from '@haulyard/core/billing/settings';
import { billingSettingsApi } from '@haulyard/core/billing/settings-api';
import { count } from '@haulyard/core/company/format';
import type { ReactNode } from 'react';
import { useApi } from '../api';
import { Checkbox, ChoiceField, DecimalField, Form, MoneyField, TextField, useApiForm } from '../forms';
import { ChipsField } from '../records/fields';
import { Button, Columns, Divider, optionsOf, Page, QueryView, Section, Stack } from '../ui';
import { TaxRates } from './TaxRates';

// A discount is taxed as the haul that it lowers.
const TAXABLE = optionsOf(CHARGE_KIND_NAMES).filter(({ value }) => value !== 'discount');
const USUAL_REMINDER_DAYS = [1, 7, 14, 30, 60, 90];

export function BillingSettingsScreen(): ReactNode {
  return (
    <Page narrow title="Billing rules">
      <QueryView query={useApi(billingSettingsApi.get, {})}>
        {(settings) => (
          <>
            <Rules settings={settings} />
            <Divider />
            <TaxRates />
          </>
        )}
      </QueryView>
    </Page>
  );
}

function Rules({ settings }: { settings: BillingSettings }): ReactNode {
  const form = useApiForm(billingSettingsApi.update, { values: settings, done: 'Billing rules saved' });
  const reminderDays = [...new Set([...USUAL_REMINDER_DAYS, ...settings.reminderDays])].sort((a, b) => a - b);
  return (
    <Form form={form} submit="Save">
      <Stack gap={28}>
        <Section title="On each invoice">
          <TextField
            label="How to pay"
            optional
            multiline
            hint="Your bank details and mailing address. They are shown on the payment page too."
            {...form.field('payInstructions')}
          />
          <TextField
            label="Footer"
            optional
            multiline
            hint="Such as your tax number or late-payment terms"
            {...form.field('invoiceFooter')}
          />
        </Section>
        <Section
          title="Daily rent"
          description="Billed at pickup, and at each month's end once a container has been out four weeks."
        >
          <ChoiceField
            label="Rent ends on"
            options={optionsOf({ askedFor: 'The day asked for', pickup: 'The day of pickup' })}
            {...form.field('rentEnds')}
          />
          <Checkbox label="A swap restarts the included days" {...form.field('swapRestartsDays')} />
        </Section>
        <Section title="Fees" actions={<Button size="small" title="Extra items" to="/prices/extra-items" />}>
          <Columns min={220}>
            <MoneyField
              label="Dry-run fee"
              hint="For a failed stop. Each one waits for your say."
              {...form.field('dryRunFee')}
            />
            <DecimalField
              label="Fuel surcharge"
              suffix="%"
              hint="Of each haul's price"
              {...form.field('fuelPercent')}
            />
          </Columns>
        </Section>
        <Section title="Reminders">
          <ChipsField
            label="Mail a reminder when overdue by"
            hint="With none chosen, reminders go out only when you send them"
            options={reminderDays.map((value) => ({ value, label: count(value, 'day') }))}
            {...form.field('reminderDays')}
          />
        </Section>
        <Section title="Tax" actions={<Button size="small" title="Company rate" to="/settings/invoicing" />}>
          <ChipsField label="Charges that are taxed" options={TAXABLE} {...form.field('taxableKinds')} />
        </Section>
      </Stack>
    </Form>
  );
}
