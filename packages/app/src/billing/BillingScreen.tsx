import { receivablesApi } from '@haulyard/core/billing/receivables-api';
import BookCheck from 'lucide-react-native/icons/book-check';
import Plus from 'lucide-react-native/icons/plus';
import { type ReactNode, useState } from 'react';
import { SyncNow, SyncTrouble } from '../accounting/SyncNow';
import { useApi } from '../api';
import { useParams, useSetParams } from '../navigation';
import { PaymentList } from '../payments/PaymentList';
import { RecordPaymentDialog } from '../payments/RecordPaymentDialog';
import { Button, Menu, Page, Spacer, Tabs, useTheme } from '../ui';
import { DraftDialog } from './DraftDialog';
import { InvoiceList } from './InvoiceList';
import { Receivables } from './Receivables';
import { ReviewList } from './ReviewList';

export function BillingScreen(): ReactNode {
  const { wide } = useTheme();
  const setParams = useSetParams();
  const params = useParams();
  const waiting = useApi(receivablesApi.waiting, {}).data;
  const [adding, setAdding] = useState<'invoice' | 'payment'>();
  const tabs = [
    { value: undefined, label: 'Invoices', View: InvoiceList },
    { value: 'review', label: 'Review', count: waiting?.toReview, View: ReviewList },
    { value: 'payments', label: 'Payments', count: waiting?.toConfirm, View: PaymentList },
    { value: 'receivables', label: wide ? 'Receivables' : 'Owed', View: Receivables },
  ];
  const { value, View } = tabs.find((tab) => tab.value === params.tab) ?? tabs[0]!;
  const payment = { label: 'Record payment', onPress: () => setAdding('payment') };
  const invoice = { label: 'New invoice', onPress: () => setAdding('invoice') };
  return (
    <Page
      fill
      title="Billing"
      actions={
        <>
          <SyncNow />
          {wide ? (
            <>
              <Button title={payment.label} onPress={payment.onPress} />
              <Button
                kind={value === 'review' ? 'plain' : 'main'}
                icon={Plus}
                title={invoice.label}
                onPress={invoice.onPress}
              />
            </>
          ) : (
            <Menu icon={Plus} title="New" items={[invoice, payment]} />
          )}
        </>
      }
      toolbar={
        <>
          <Tabs
            label="Billing"
            options={tabs}
            value={value}
            onChange={(tab) => setParams({ tab, status: undefined })}
          />
          {wide && (
            <>
              <Spacer />
              <Button icon={BookCheck} title="Month end" to="/billing/month-end" />
            </>
          )}
        </>
      }
    >
      <SyncTrouble />
      <View />
      {adding === 'invoice' && <DraftDialog onClose={() => setAdding(undefined)} />}
      {adding === 'payment' && <RecordPaymentDialog onClose={() => setAdding(undefined)} />}
    </Page>
  );
}
