import { invoicesApi } from '@haulyard/core/billing/api';
import Download from 'lucide-react-native/icons/download';
import type { ReactNode } from 'react';
import { useApi, useFormat } from '../api';
import { saveDownload } from '../files';
import { useParams } from '../navigation';
import { OnItsWay, PayInvoices } from '../payments/Pay';
import { RecordPage } from '../records/RecordPage';
import { IconButton, Page } from '../ui';
import { InvoiceBadge } from './InvoiceBadge';
import { InvoiceBody } from './InvoiceBody';

export function MyInvoiceScreen(): ReactNode {
  const { id } = useParams<{ id: string }>();
  const format = useFormat();
  return (
    <RecordPage noun="Invoice" query={useApi(invoicesApi.get, { id })}>
      {(invoice) => (
        <Page
          title={invoice.number!}
          badge={<InvoiceBadge forPayer invoice={invoice} />}
          actions={
            <IconButton
              icon={Download}
              label="Download PDF"
              onPress={() => void saveDownload(invoicesApi.pdf, { id }, `${invoice.number}.pdf`)}
            />
          }
          footer={invoice.balance > 0 && !invoice.processing && <PayInvoices invoices={[invoice]} />}
        >
          <OnItsWay invoice={invoice} format={format} />
          <InvoiceBody invoice={invoice} />
        </Page>
      )}
    </RecordPage>
  );
}
