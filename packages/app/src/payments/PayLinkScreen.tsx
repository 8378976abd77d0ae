import { invoiceTitle, poLabel } from '@haulyard/core/billing/invoice';
import { formatFor } from '@haulyard/core/company/format';
import { telUrl } from '@haulyard/core/company/reach';
import type { OutputOf } from '@haulyard/core/contract/endpoint';
import { payLinkApi } from '@haulyard/core/payments/online-api';
import Download from 'lucide-react-native/icons/download';
import type { ReactNode } from 'react';
import { call, useApi } from '../api';
import { InvoiceBadge } from '../billing/InvoiceBadge';
import { InvoiceLines } from '../billing/InvoiceLines';
import { saveDownload } from '../files';
import { useParams } from '../navigation';
import { dotted } from '../records/lists';
import { RecordPage } from '../records/RecordPage';
import { Banner, Button, Link, Page, Row, Stack, Stat, Text } from '../ui';
import { OnItsWay, PayForm } from './Pay';

// A visitor has no WebSocket, and the webhook may land just after they come back from paying.
const POLL_MS = 4000;

export function PayLinkScreen(): ReactNode {
  const { token } = useParams<{ token: string }>();
  const query = useApi(payLinkApi.get, { token }, { persist: false, refetchInterval: POLL_MS });
  return (
    <RecordPage noun="Invoice" query={query}>
      {(bill) => <Bill token={token} {...bill} />}
    </RecordPage>
  );
}

function Bill({ token, company, invoice }: OutputOf<typeof payLinkApi.get> & { token: string }): ReactNode {
  const format = formatFor(company);
  const { number, status, balance, total, dueDate, issuedOn, poNumber, processing, closedBy } = invoice;
  return (
    <Page
      title={company.name}
      actions={
        <Button
          icon={Download}
          title="PDF"
          onPress={() => void saveDownload(payLinkApi.pdf, { token }, `${number}.pdf`)}
        />
      }
    >
      <Stack gap={20} style={{ width: '100%', maxWidth: 520, alignSelf: 'center', paddingTop: 12 }}>
        <Stack gap={4}>
          <Row wrap>
            <Text variant="title" level={2}>
              {invoiceTitle(invoice)}
            </Text>
            <InvoiceBadge forPayer invoice={invoice} />
          </Row>
          <Text muted>
            {dotted(invoice.customerName, issuedOn && format.date(issuedOn), poLabel(poNumber))}
          </Text>
        </Stack>
        {balance > 0 && (
          <Stat label="Amount due" value={format.money(balance)} note={`Due ${format.date(dueDate!)}`} />
        )}
        {status === 'paid' && total > 0 && !closedBy && (
          <Banner tone="green">Paid in full. Thank you.</Banner>
        )}
        {status === 'void' && <Banner>This has been voided, so there is nothing to pay.</Banner>}
        <OnItsWay invoice={invoice} format={format} />
        {balance > 0 && !processing && (
          <PayForm
            key={balance}
            due={balance}
            company={company}
            start={(amount) => call(payLinkApi.start, { token, amount })}
          />
        )}
        <InvoiceLines invoice={invoice} format={format} />
        {company.phone || company.email ? (
          <Row wrap gap={16}>
            <Text muted>Questions?</Text>
            {company.phone ? <Link href={telUrl(company.phone)}>{company.phone}</Link> : null}
            {company.email ? <Link href={`mailto:${company.email}`}>{company.email}</Link> : null}
          </Row>
        ) : null}
      </Stack>
    </Page>
  );
}
