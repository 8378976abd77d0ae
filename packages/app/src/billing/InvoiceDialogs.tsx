import { invoicesApi } from '@haulyard/core/billing/api';
import type { InvoiceDetail } from '@haulyard/core/billing/invoice';
import { type ReactNode, useState } from 'react';
import { useFormat } from '../api';
import { Checkbox, FormDialog, MoneyField, TextField, useApiForm } from '../forms';
import { go } from '../navigation';
import { dotted } from '../records/lists';
import { Text } from '../ui';
import { useMailedToast } from './mailing';
import { ReasonDialog } from './ReasonDialog';

export interface InvoiceDialogProps {
  invoice: InvoiceDetail;
  onClose: () => void;
}

export function SendDialog({
  invoice: { id, number, billingEmail },
  onClose,
}: InvoiceDialogProps): ReactNode {
  const form = useApiForm(invoicesApi.send, {
    values: { id, to: billingEmail ?? '' },
    done: useMailedToast('mail'),
    onDone: onClose,
  });
  return (
    <FormDialog title={`Mail ${number}`} form={form} submit="Send" onClose={onClose}>
      <TextField
        label="To"
        kind="email"
        autoFocus
        hint="They get the PDF, and a link that needs no sign-in"
        {...form.field('to')}
      />
    </FormDialog>
  );
}

export function VoidDialog({ invoice: { id, kind, number, total }, onClose }: InvoiceDialogProps): ReactNode {
  const form = useApiForm(invoicesApi.void, {
    values: { id, reason: '', redraft: false },
    done: `${number} is void`,
    onDone({ draftId }) {
      onClose();
      if (draftId) go(`/invoices/${draftId}`);
    },
  });
  return (
    <FormDialog danger title={`Void ${number}?`} form={form} submit="Void" onClose={onClose}>
      <Text muted>
        {total > 0
          ? "It keeps its number, but nothing is owed on it. Anything paid becomes credit on account. This can't be undone."
          : "The customer owes this amount again. This can't be undone."}
      </Text>
      <TextField label="Reason" autoFocus {...form.field('reason')} />
      {kind === 'invoice' && <Checkbox label="Copy its lines to a new draft" {...form.field('redraft')} />}
    </FormDialog>
  );
}

export function CreditDialog({ invoice, onClose }: InvoiceDialogProps): ReactNode {
  const { money } = useFormat();
  const [lines] = useState(invoice.lines.filter(({ amount, credited }) => amount > credited));
  const form = useApiForm(invoicesApi.credit, {
    values: { id: invoice.id, reason: '', lines: lines.map(({ id }) => ({ id, amount: null })) },
    prepare: (typed) => ({
      ...typed,
      lines: typed.lines?.map(({ id, amount }) => ({ id, amount: amount ?? 0 })),
    }),
    done: 'Credit note issued',
    onDone: onClose,
  });
  return (
    <FormDialog title={`Credit ${invoice.number}`} form={form} submit="Issue credit note" onClose={onClose}>
      <Text muted>Enter what to give back on each line. Its tax is added for you.</Text>
      {lines.map(({ id, desc, orderNumber, amount, credited }, at) => (
        <MoneyField
          key={id}
          label={desc}
          hint={dotted(`Up to ${money(amount - credited)}`, orderNumber !== null && `Order ${orderNumber}`)}
          {...form.field(`lines[${at}].amount`)}
        />
      ))}
      <TextField label="Reason" hint="Printed on the credit note" {...form.field('reason')} />
    </FormDialog>
  );
}

export function WriteOffDialog({ invoice: { id, balance }, onClose }: InvoiceDialogProps): ReactNode {
  return (
    <ReasonDialog
      endpoint={invoicesApi.writeOff}
      id={id}
      title={`Write off ${useFormat().money(balance)}?`}
      message="The invoice closes and reminders stop. If the money comes after all, void the write-off."
      submit="Write off"
      done="Written off"
      onClose={onClose}
    />
  );
}
