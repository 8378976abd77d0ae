import { SCHEDULE_NAMES } from '@haulyard/core/billing/schedule';
import type { BillingPreferences } from '@haulyard/core/billing/settings';
import { billingSettingsApi } from '@haulyard/core/billing/settings-api';
import { type ReactNode, useState } from 'react';
import { Checkbox, DecimalField, FormDialog, SelectField, useApiForm } from '../forms';
import { useMethodOptions } from '../payments/useMethodOptions';
import { Button, Columns, Details, optionsOf, Section } from '../ui';

interface PreferencesProps {
  customerId: string;
  preferences: BillingPreferences;
}

export function Preferences(props: PreferencesProps): ReactNode {
  const { schedule, perSite, discountPercent, reminders, defaultMethod } = props.preferences;
  const methods = useMethodOptions();
  const [editing, setEditing] = useState(false);
  return (
    <Section
      title="Invoicing"
      actions={
        <Button size="small" title="Change" aria-label="Change invoicing" onPress={() => setEditing(true)} />
      }
    >
      <Details
        items={{
          Invoiced: `${SCHEDULE_NAMES[schedule]}${perSite && schedule !== 'eachOrder' ? ', for each site' : ''}`,
          Discount: Number(discountPercent) > 0 && `${discountPercent}% off each haul`,
          'Usually pays by': methods.find(({ value }) => value === defaultMethod)?.label,
          Reminders: !reminders && 'Never sent by themselves',
        }}
      />
      {editing && <PreferencesDialog {...props} onClose={() => setEditing(false)} />}
    </Section>
  );
}

function PreferencesDialog({
  customerId,
  preferences,
  onClose,
}: PreferencesProps & { onClose: () => void }): ReactNode {
  const methods = useMethodOptions();
  const form = useApiForm(billingSettingsApi.setPreferences, {
    values: { customerId, ...preferences },
    done: 'Saved',
    onDone: onClose,
  });
  return (
    <FormDialog title="Invoicing" form={form} submit="Save" onClose={onClose}>
      <SelectField
        label="When to invoice"
        hint="Applies to work completed from now on"
        options={optionsOf(SCHEDULE_NAMES)}
        {...form.field('schedule')}
      />
      {form.values.schedule !== 'eachOrder' && (
        <Checkbox label="One invoice for each site" {...form.field('perSite')} />
      )}
      <Columns>
        <DecimalField label="Discount on hauls" suffix="%" {...form.field('discountPercent')} />
        <SelectField label="Usually pays by" optional options={methods} {...form.field('defaultMethod')} />
      </Columns>
      <Checkbox label="Include in automatic reminders" {...form.field('reminders')} />
    </FormDialog>
  );
}
