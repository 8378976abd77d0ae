import { invoicesApi } from '@haulyard/core/billing/api';
import type { Invoice } from '@haulyard/core/billing/invoice';
import { spread } from '@haulyard/core/billing/receivables';
import { receivablesApi } from '@haulyard/core/billing/receivables-api';
import { sum } from '@haulyard/core/money/money';
import { paymentsApi } from '@haulyard/core/payments/api';
import { type ReactNode, useState } from 'react';
import { useApi, useFormat, useToday } from '../api';
import { CustomerField } from '../customers/CustomerField';
import { Checkbox, DateField, FormDialog, MoneyField, SelectField, TextField, useApiForm } from '../forms';
import { Banner, Columns, Row, Stack, Text } from '../ui';
import { PendingPayment } from './PendingPayment';
import { useMethodOptions } from './useMethodOptions';

interface RecordPaymentProps {
  customerId?: string;
  invoice?: Invoice;
  onClose: () => void;
}

export function RecordPaymentDialog({ customerId: given, invoice, onClose }: RecordPaymentProps): ReactNode {
  const { money, date } = useFormat();
  const methods = useMethodOptions();
  const [customerId, setCustomerId] = useState(given);
  const [tickedIds, setTickedIds] = useState(invoice ? [invoice.id] : []);
  const theirs = customerId ? { customerId } : null;
  const usualMethod = useApi(receivablesApi.account, theirs).data?.preferences.defaultMethod ?? 'cheque';
  const unpaid = useApi(invoicesApi.list, theirs && { ...theirs, status: 'unpaid', limit: 500 }).data?.items;
  const pending = useApi(paymentsApi.list, theirs && { ...theirs, status: 'pending' }).data?.items;
  const form = useApiForm(paymentsApi.record, {
    values: { amount: invoice?.balance || null, reference: '', date: useToday() },
    prepare: (typed) => ({
      ...typed,
      customerId,
      method: typed.method ?? usualMethod,
      invoices: tickedIds.map((id) => ({ id })),
    }),
    done: 'Payment recorded',
    onDone: onClose,
  });

  const amount = form.values.amount || 0;
  const balances = new Map(unpaid?.map(({ id, balance }) => [id, balance]));
  const owedOn = (id: string): number => balances.get(id) ?? 0;
  const inOrder = [...new Set([...tickedIds, ...balances.keys()])].map((id) => ({ id, amount: owedOn(id) }));
  const shares = new Map(spread(amount, inOrder).map((share) => [share.id, share.amount]));
  const listed = [...(unpaid ?? [])].sort(
    (a, b) => Number(b.id === invoice?.id) - Number(a.id === invoice?.id),
  );
  const credit = amount - sum([...shares.values()]);

  function tick(id: string, on: boolean): void {
    const next = on ? [...tickedIds, id] : tickedIds.filter((other) => other !== id);
    // The amount follows the ticks, unless it was typed.
    if (!amount || amount === sum(tickedIds.map(owedOn))) form.set('amount', sum(next.map(owedOn)) || null);
    setTickedIds(next);
  }
  function chooseCustomer(id: string): void {
    setCustomerId(id);
    setTickedIds([]);
  }

  return (
    <FormDialog title="Record payment" width={540} form={form} submit="Record payment" onClose={onClose}>
      {!given && (
        <CustomerField
          label="Customer"
          {...form.field('customerId')}
          value={customerId}
          onChange={chooseCustomer}
        />
      )}
      {pending?.map((payment) => (
        <PendingPayment key={payment.id} payment={payment} onReceived={onClose} />
      ))}
      <Columns min={150}>
        <MoneyField label="Amount" autoFocus={!!given} {...form.field('amount')} />
        <DateField label="Received on" {...form.field('date')} />
      </Columns>
      <Columns min={150}>
        <SelectField
          label="Paid by"
          options={methods}
          {...form.field('method')}
          value={form.values.method ?? usualMethod}
        />
        <TextField label="Reference" optional kind="code" {...form.field('reference')} />
      </Columns>
      {unpaid && credit > 0 && <Banner tone="blue">{money(credit)} stays as credit on account.</Banner>}
      {unpaid && unpaid.length > 0 && (
        <Stack gap={4}>
          <Text muted>It pays the invoices that you tick, and then the oldest.</Text>
          {listed.map(({ id, number, balance, dueDate }) => (
            <Row key={id}>
              <Stack grow>
                <Checkbox
                  label={number!}
                  hint={`${money(balance)} due ${date(dueDate!)}`}
                  value={tickedIds.includes(id)}
                  onChange={(on) => tick(id, on)}
                />
              </Stack>
              {shares.has(id) && (
                <Text weight="medium" tone={shares.get(id) === balance ? 'green' : 'amber'}>
                  Pays {money(shares.get(id)!)}
                </Text>
              )}
            </Row>
          ))}
        </Stack>
      )}
    </FormDialog>
  );
}
