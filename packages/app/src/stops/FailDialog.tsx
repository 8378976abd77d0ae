import { FAIL_REASONS } from '@haulyard/core/driver/reasons';
import type { Order } from '@haulyard/core/orders/api';
import { stopsApi } from '@haulyard/core/stops/api';
import type { ReactNode } from 'react';
import { FormDialog, Suggest, TextField, useApiForm } from '../forms';
import { useWhen } from './useWhen';

export function FailDialog({ order, onClose }: { order: Order; onClose: () => void }): ReactNode {
  const when = useWhen(order);
  const form = useApiForm(stopsApi.fail, {
    values: { id: order.id, failReason: '', notes: '' },
    prepare: (values) => ({ ...values, at: when.at }),
    done: 'Dry run recorded',
    onDone: onClose,
  });
  const typed = form.values.failReason?.toLowerCase() ?? '';
  return (
    <FormDialog
      title={`Record a dry run on order ${order.number}`}
      submit="Mark as failed"
      {...{ form, onClose }}
    >
      <Suggest
        label="Why it couldn't be done"
        suggestions={FAIL_REASONS.filter((reason) => reason.toLowerCase().includes(typed)).map((label) => ({
          label,
          onPick: () => form.set('failReason', label),
        }))}
        {...form.field('failReason')}
      />
      {when.fields(form.field('at'))}
      <TextField label="Notes" optional multiline {...form.field('notes')} />
    </FormDialog>
  );
}
