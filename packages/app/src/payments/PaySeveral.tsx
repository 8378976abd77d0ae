import type { Invoice } from '@haulyard/core/billing/invoice';
import { type ReactNode, useState } from 'react';
import { useFormat } from '../api';
import { dotted } from '../records/lists';
import { Button, Checkbox, Dialog, Stack } from '../ui';
import { PayInvoices } from './Pay';

/** Lets a customer pick which of their unpaid invoices one payment is for. */
export function PaySeveral({ invoices }: { invoices: Invoice[] }): ReactNode {
  const format = useFormat();
  const [ids, setIds] = useState<string[] | null>(null);
  const chosen = invoices.filter(({ id }) => ids?.includes(id));
  return (
    <>
      <Button kind="quiet" title="Choose invoices" onPress={() => setIds([])} />
      {ids && (
        <Dialog
          title="Choose invoices to pay"
          onClose={() => setIds(null)}
          footer={
            chosen.length > 0 && (
              <Stack grow>
                <PayInvoices invoices={chosen} />
              </Stack>
            )
          }
        >
          {invoices.map(({ id, number, balance, summary, dueDate }) => (
            <Checkbox
              key={id}
              label={dotted(number, format.money(balance))}
              hint={dotted(summary, dueDate && `Due ${format.date(dueDate)}`)}
              value={ids.includes(id)}
              onChange={(on) => setIds(on ? [...ids, id] : ids.filter((one) => one !== id))}
            />
          ))}
        </Dialog>
      )}
    </>
  );
}
