import type { invoicesApi } from '@haulyard/core/billing/api';
import type { Endpoint } from '@haulyard/core/contract/endpoint';
import type { ReactNode } from 'react';
import { FormDialog, TextField, useApiForm } from '../forms';
import { Text } from '../ui';

interface ReasonDialogProps {
  endpoint: Endpoint<typeof invoicesApi.writeOff.input>;
  id: string;
  title: string;
  message: string;
  submit: string;
  done: string;
  onClose: () => void;
}

/** Confirms a correction to the books, and asks why it is made. */
export function ReasonDialog({ endpoint, id, message, done, ...dialog }: ReasonDialogProps): ReactNode {
  const form = useApiForm(endpoint, { values: { id, reason: '' }, done, onDone: dialog.onClose });
  return (
    <FormDialog danger form={form} {...dialog}>
      <Text muted>{message}</Text>
      <TextField label="Reason" autoFocus hint="The customer can see this" {...form.field('reason')} />
    </FormDialog>
  );
}
