import { accountingApi } from '@haulyard/core/accounting/api';
import { type ReactNode, useState } from 'react';
import { useApi, useDebounced } from '../api';
import { ChoiceField, FormDialog, SelectField, TextField, useApiForm } from '../forms';

const CHOICES = [
  { value: false, label: 'Add as new' },
  { value: true, label: 'Already there' },
];

export function MatchDialog({
  id,
  name,
  startsMatching = false,
  onClose,
}: {
  id: string;
  name: string;
  startsMatching?: boolean;
  onClose: () => void;
}): ReactNode {
  const [matches, setMatches] = useState(startsMatching);
  const [typed, setTyped] = useState('');
  const [chosenName, setChosenName] = useState<string>();
  const search = useDebounced(typed.slice(0, 100), 400);
  const found = useApi(accountingApi.findCustomers, matches ? { search } : null, {
    keepPrevious: true,
    persist: false,
  });
  const form = useApiForm(accountingApi.linkCustomer, {
    values: { id, name: name.includes(':') ? name.replace(/\s*:\s*/g, ' - ') : `${name} (customer)` },
    prepare: (values) => (matches ? { id, remoteId: values.remoteId } : { id, name: values.name }),
    done: 'Saved, and syncing',
    onDone: onClose,
  });
  const match = form.field('remoteId');
  return (
    <FormDialog title={`${name} in QuickBooks`} form={form} submit="Save and sync" onClose={onClose}>
      <ChoiceField label="This customer" options={CHOICES} value={matches} onChange={setMatches} />
      {matches ? (
        <SelectField
          label="Customer in QuickBooks"
          placeholder="Type to search"
          options={found.data?.map((customer) => ({ value: customer.id, label: customer.name })) ?? []}
          onSearch={setTyped}
          loading={found.isFetching}
          valueLabel={chosenName}
          {...match}
          error={match.error ?? found.error?.message}
          onChange={(remoteId) => {
            setChosenName(found.data?.find((customer) => customer.id === remoteId)?.name);
            match.onChange(remoteId);
          }}
        />
      ) : (
        <TextField
          label="Name in QuickBooks"
          hint="Their name in Haulyard and on invoices stays as it is."
          {...form.field('name')}
        />
      )}
    </FormDialog>
  );
}
