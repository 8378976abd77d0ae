import { companyApi } from '@haulyard/core/company/api';
import { type Customer, customersApi } from '@haulyard/core/customers/api';
import type { ReactNode } from 'react';
import { useApi, useDebounced } from '../api';
import { Checkbox, FormDialog, IntegerField, TextField } from '../forms';
import { go } from '../navigation';
import { useRecordForm } from '../records/useEditForm';
import { Columns, Stack } from '../ui';

export function CustomerDialog({
  customer,
  onClose,
}: {
  customer?: Customer;
  onClose: () => void;
}): ReactNode {
  const usualTerms = useApi(companyApi.get, {}).data?.termsDays;
  const form = useRecordForm(customersApi, {
    values: customer ?? { name: '' },
    done: customer ? 'Customer saved' : 'Customer added',
    onDone({ id }) {
      onClose();
      if (!customer) go(`/customers/${id}`);
    },
  });
  const q = useDebounced(customer ? '' : (form.values.name ?? '').trim().slice(0, 200));
  const similar =
    useApi(customersApi.list, q.length > 3 ? { q, limit: 3 } : null, { persist: false }).data?.items ?? [];
  return (
    <FormDialog
      width={560}
      title={customer ? `Edit ${customer.name}` : 'Add a customer'}
      form={form}
      submit={customer ? 'Save' : 'Add customer'}
      onClose={onClose}
    >
      {form.changedMeanwhile}
      <TextField
        label="Name"
        autoFocus
        hint={
          similar.length > 0 ? `You already have ${similar.map(({ name }) => name).join('; ')}.` : undefined
        }
        {...form.field('name')}
      />
      <Columns min={200}>
        <TextField label="Billing email" optional kind="email" {...form.field('billingEmail')} />
        <TextField label="Phone" optional kind="phone" {...form.field('phone')} />
      </Columns>
      <TextField label="Billing address" optional multiline {...form.field('billingAddress')} />
      <IntegerField
        label="Payment terms"
        optional
        suffix="days"
        placeholder={usualTerms?.toString()}
        hint="Leave it blank for your usual terms."
        {...form.field('termsDays')}
      />
      <Stack gap={8}>
        <Checkbox label="Tax exempt" hint="Their invoices carry no tax." {...form.field('taxExempt')} />
        <Checkbox
          label="Requires a PO number"
          hint="No order is taken without one."
          {...form.field('requiresPo')}
        />
        <Checkbox
          label="Credit hold"
          hint="They can't order in the portal, and recurring service makes no new orders."
          {...form.field('creditHold')}
        />
      </Stack>
      <TextField
        label="Notes"
        optional
        multiline
        hint="Only the office sees these."
        {...form.field('notes')}
      />
    </FormDialog>
  );
}
