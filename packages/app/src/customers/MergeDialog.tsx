import { type Customer, customersApi } from '@haulyard/core/customers/api';
import type { ReactNode } from 'react';
import { FormDialog, useApiForm } from '../forms';
import { Banner } from '../ui';
import { CustomerField } from './CustomerField';

export function MergeDialog({
  customer: { id, name },
  onClose,
}: {
  customer: Customer;
  onClose: () => void;
}): ReactNode {
  const form = useApiForm(customersApi.merge, {
    values: { id },
    guard: false,
    done: `Merged into ${name}`,
    onDone: onClose,
  });
  return (
    <FormDialog danger title={`Merge a duplicate into ${name}`} form={form} submit="Merge" onClose={onClose}>
      <CustomerField label="Duplicate" except={id} {...form.field('duplicateId')} />
      <Banner tone="amber" title="This can't be undone">
        The duplicate's sites, orders, invoices, payments and portal users move to {name}, and the duplicate
        is deleted. Its portal users will then see all of {name}'s orders and invoices.
      </Banner>
    </FormDialog>
  );
}
