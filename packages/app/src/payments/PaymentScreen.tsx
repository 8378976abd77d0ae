import { receivablesApi } from '@haulyard/core/billing/receivables-api';
import { paymentsApi } from '@haulyard/core/payments/api';
import { type PaymentDetail, paymentLabel, returnName, SOURCE_NAMES } from '@haulyard/core/payments/payment';
import { type ReactNode, useState } from 'react';
import { useApi, useFormat, useMe } from '../api';
import { ReasonDialog } from '../billing/ReasonDialog';
import { FormDialog, MoneyField, TextField, useApiForm } from '../forms';
import { useParams } from '../navigation';
import { dotted } from '../records/lists';
import { RecordPage } from '../records/RecordPage';
import { Banner, Details, Link, List, ListRow, Menu, Page, Section, Stat, Text } from '../ui';
import { PaymentBadge } from './PaymentBadge';
import { PendingPayment } from './PendingPayment';

export function PaymentScreen(): ReactNode {
  const { id } = useParams<{ id: string }>();
  return (
    <RecordPage noun="Payment" query={useApi(paymentsApi.get, { id })}>
      {(payment) => <PaymentPage payment={payment} />}
    </RecordPage>
  );
}

function PaymentPage({ payment }: { payment: PaymentDetail }): ReactNode {
  const { id, status, source, failure, unapplied, invoices, returns } = payment;
  const { money, date } = useFormat();
  const { user, company } = useMe();
  const isOffice = user.role !== 'customer';
  const [dialog, open] = useState<'refund' | 'bounce'>();
  const close = (): void => open(undefined);
  const corrections = [
    { label: 'Refund…', onPress: () => open('refund') },
    source !== 'stripe' && { label: 'Bounced or mistaken…', danger: true, onPress: () => open('bounce') },
  ];
  return (
    <Page
      title="Payment"
      badge={<PaymentBadge payment={payment} />}
      actions={isOffice && status === 'confirmed' && <Menu items={corrections} />}
    >
      {failure ? <Banner tone="red">{failure}</Banner> : null}
      {isOffice && status === 'pending' && <PendingPayment payment={payment} />}
      <Stat label={paymentLabel(payment, company.country)} value={money(payment.amount)} />
      <Details
        items={{
          Customer: isOffice && (
            <Link to={`/customers/${payment.customerId}?tab=billing`}>{payment.customerName}</Link>
          ),
          Date: date(payment.date),
          'Recorded by': isOffice && SOURCE_NAMES[source],
          'Stripe reference': isOffice && source === 'stripe' && payment.providerPaymentId,
          'Kept as credit': unapplied > 0 && money(unapplied),
        }}
      />
      {invoices.length > 0 && (
        <Section title={status === 'confirmed' ? 'Pays' : 'Meant for'}>
          <List>
            {invoices.map((invoice) => (
              <ListRow
                key={invoice.id}
                title={invoice.number}
                trailing={money(invoice.amount)}
                to={`/invoices/${invoice.id}`}
              />
            ))}
          </List>
        </Section>
      )}
      {returns.length > 0 && (
        <Section title="Refunds and returns">
          <List>
            {returns.map((one) => (
              <ListRow
                key={one.id}
                title={returnName(one)}
                subtitle={dotted(date(one.date), one.reason)}
                trailing={money(one.amount)}
              />
            ))}
          </List>
        </Section>
      )}
      {dialog === 'refund' && <RefundDialog payment={payment} onClose={close} />}
      {dialog === 'bounce' && (
        <ReasonDialog
          endpoint={paymentsApi.bounce}
          id={id}
          title="Take this payment back?"
          message="The invoices that it paid reopen, and any credit from it goes."
          submit="Take back"
          done="Payment taken back"
          onClose={close}
        />
      )}
    </Page>
  );
}

function RefundDialog({ payment, onClose }: { payment: PaymentDetail; onClose: () => void }): ReactNode {
  const { id, customerId, source, amount, returned, unapplied } = payment;
  const { money } = useFormat();
  const isSent = source === 'stripe';
  const form = useApiForm(paymentsApi.refund, {
    values: { id, amount: unapplied || amount - returned, reason: '' },
    done: isSent ? 'Refund started' : 'Refund recorded',
    onDone: onClose,
  });
  // Any credit on the account, such as a credit note's, pays what the refund reopens.
  const balance = useApi(receivablesApi.account, { customerId }).data?.balance ?? -unapplied;
  const reopened = (form.values.amount ?? 0) + Math.min(balance, 0);
  return (
    <FormDialog
      title="Refund"
      form={form}
      submit={isSent ? 'Send refund' : 'Record refund'}
      onClose={onClose}
    >
      <Text muted>
        {isSent
          ? 'Stripe sends the money back the way that it came.'
          : 'This only records the refund. Send the money yourself.'}
      </Text>
      <MoneyField label="Amount" {...form.field('amount')} />
      <TextField label="Reason" autoFocus hint="The customer can see this" {...form.field('reason')} />
      {reopened > 0 && (
        <Banner tone="amber">
          The customer will owe {money(reopened)} again, unless you also credit or void the invoice.
        </Banner>
      )}
    </FormDialog>
  );
}
