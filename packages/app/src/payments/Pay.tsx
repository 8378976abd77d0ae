import type { Invoice, InvoiceDetail } from '@haulyard/core/billing/invoice';
import { type Format, formatFor, type Locale } from '@haulyard/core/company/format';
import { sum } from '@haulyard/core/money/money';
import { NewPayment } from '@haulyard/core/payments/api';
import { onlinePaymentsApi } from '@haulyard/core/payments/online-api';
import { type ReactNode, useState } from 'react';
import { call, useAction, useApi, useMe } from '../api';
import { openHosted } from '../files';
import { Form, MoneyField, SubmitButton, useForm } from '../forms';
import { Banner, Button, Stack } from '../ui';

const Chosen = NewPayment.pick({ amount: true });

interface PayFormProps {
  due: number;
  company: Locale;
  start: (amount: number) => Promise<{ url: string | null }>;
  /** Another way to pay the chosen amount. */
  alternative?: (amount: number) => ReactNode;
}

/** Opens the provider's page for all or part of what is due. If it cannot be opened, the button offers a retry. */
export function PayForm({ due, company, start, alternative }: PayFormProps): ReactNode {
  const [isPart, setIsPart] = useState(false);
  const form = useForm(Chosen, {
    values: { amount: due },
    guard: false,
    async onSubmit({ amount }) {
      const { url } = await start(amount);
      if (url) await openHosted(url);
    },
  });
  const amount = Chosen.safeParse(form.values).data?.amount;
  const title = amount ? `Pay ${formatFor(company).money(amount)}` : 'Pay';
  return (
    <Form form={form}>
      <Stack gap={8}>
        {isPart && (
          <MoneyField label="Amount to pay" autoFocus currency={company.currency} {...form.field('amount')} />
        )}
        <SubmitButton form={form} title={form.error ? 'Try again' : title} />
        {amount ? alternative?.(amount) : null}
        {!isPart && <Button kind="quiet" title="Pay a part" onPress={() => setIsPart(true)} />}
      </Stack>
    </Form>
  );
}

/** Pay, for a signed-in customer's invoices. */
export function PayInvoices({ invoices }: { invoices: Invoice[] }): ReactNode {
  const { company, user } = useMe();
  const saved = useApi(onlinePaymentsApi.savedMethod, { customerId: user.customerId! }).data?.method;
  const charge = useAction(onlinePaymentsApi.start, { done: 'Your payment is being processed' });
  const invoiceIds = invoices.map(({ id }) => id);
  const due = sum(invoices.map(({ balance }) => balance));
  const withSaved = (amount: number): ReactNode => {
    if (!saved) return null;
    const confirm = {
      title: `Pay ${formatFor(company).money(amount)} with ${saved.label}?`,
      action: 'Pay now',
    };
    return (
      <Button
        title={`Use ${saved.label}`}
        loading={charge.pending}
        onPress={() => void charge.run({ invoiceIds, amount, useSavedMethod: true }, { confirm })}
      />
    );
  };
  return (
    <PayForm
      key={due}
      due={due}
      company={company}
      start={(amount) => call(onlinePaymentsApi.start, { invoiceIds, amount })}
      alternative={withSaved}
    />
  );
}

/** Tells whoever pays that their money is on its way, so that they do not send it twice. */
export function OnItsWay({
  invoice,
  format,
}: {
  invoice: Pick<InvoiceDetail, 'processing' | 'announced' | 'balance'>;
  format: Format;
}): ReactNode {
  if (invoice.processing)
    return (
      <Banner tone="violet" title="Your payment is processing">
        A bank debit takes up to four business days. There is nothing more to do.
      </Banner>
    );
  if (invoice.announced === 0 || invoice.balance <= 0) return null;
  return (
    <Banner tone="blue" title={`You told us that ${format.money(invoice.announced)} is on its way`}>
      It will show here once it has arrived.
    </Banner>
  );
}
