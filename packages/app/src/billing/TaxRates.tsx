import type { TaxRate } from '@haulyard/core/billing/settings';
import { taxRatesApi } from '@haulyard/core/billing/settings-api';
import Trash from 'lucide-react-native/icons/trash';
import { type ReactNode, useState } from 'react';
import { useAction, useApi } from '../api';
import { DecimalField, FormDialog, TextField, useApiForm } from '../forms';
import { Button, IconButton, List, ListRow, QueryView, Section } from '../ui';

export function TaxRates(): ReactNode {
  const rates = useApi(taxRatesApi.list, {});
  const remove = useAction(taxRatesApi.remove, {
    confirm: { title: 'Delete this tax rate?', action: 'Delete', danger: true },
  });
  const [editing, setEditing] = useState<Partial<TaxRate>>();
  const row = (rate: TaxRate): ReactNode => (
    <ListRow
      key={rate.id}
      title={rate.name}
      trailing={`${rate.rate}%`}
      onPress={() => setEditing(rate)}
      actions={
        <IconButton
          icon={Trash}
          label={`Delete ${rate.name}`}
          onPress={() => void remove.run({ id: rate.id })}
        />
      }
    />
  );
  return (
    <Section
      title="Local tax rates"
      description="Give a site one or several of these, and they replace the company's rate there."
      actions={<Button size="small" title="Add rate" onPress={() => setEditing({ name: '', rate: '' })} />}
    >
      <QueryView query={rates}>{(all) => all.length > 0 && <List>{all.map(row)}</List>}</QueryView>
      {editing && <RateDialog rate={editing} onClose={() => setEditing(undefined)} />}
    </Section>
  );
}

function RateDialog({ rate, onClose }: { rate: Partial<TaxRate>; onClose: () => void }): ReactNode {
  const form = useApiForm(taxRatesApi.save, { values: rate, done: 'Tax rate saved', onDone: onClose });
  return (
    <FormDialog title="Tax rate" form={form} submit="Save rate" onClose={onClose}>
      <TextField label="Name" autoFocus hint="As it is printed, such as City tax" {...form.field('name')} />
      <DecimalField
        label="Rate"
        suffix="%"
        hint="Issued invoices keep the rate that they had"
        {...form.field('rate')}
      />
    </FormDialog>
  );
}
