import type { Order } from '@haulyard/core/orders/api';
import { stopsApi } from '@haulyard/core/stops/api';
import type { ReactNode } from 'react';
import { FormDialog, TextField, useApiForm } from '../forms';
import { useWhen } from './useWhen';

export function FailDialog({ order, onClose }: { order: Order; onClose: () => void }): ReactNode {
  const when = useWhen(order);
  const form = useApiForm(stopsApi.fail, {
    values: { id: order.id, failReason: '', notes: '' },
    prepare: (values) => ({ ...values, at: when.at }),
    done: 'Dry run recorded',
    onDone: onClose,
  });
  return (
    <FormDialog
      title={`Record a dry run on order ${order.number}`}
      submit="Mark as failed"
      {...{ form, onClose }}
    >
      <TextField label="Why it couldn't be done" {...form.field('failReason')} />
      {when.fields(form.field('at'))}
      <TextField label="Notes" optional multiline {...form.field('notes')} />
    </FormDialog>
  );
}
