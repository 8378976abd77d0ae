import { invoicesApi } from '@haulyard/core/billing/api';
import { type InvoiceDetail, invoiceTitle } from '@haulyard/core/billing/invoice';
import { paymentsApi } from '@haulyard/core/payments/api';
import Download from 'lucide-react-native/icons/download';
import { type ReactNode, useState } from 'react';
import { InvoiceSync } from '../accounting/InvoiceSync';
import { useAction, useApi } from '../api';
import { copyText, printDownload, saveDownload } from '../files';
import { MailAbout } from '../mail/MailAbout';
import { goBack, useParams } from '../navigation';
import { PendingPayment } from '../payments/PendingPayment';
import { RecordPaymentDialog } from '../payments/RecordPaymentDialog';
import { RecordPage } from '../records/RecordPage';
import { Banner, Button, Empty, IconButton, Menu, type MenuItem, Page, Row, Section, Stack } from '../ui';
import { DraftDialog } from './DraftDialog';
import { InvoiceBadge } from './InvoiceBadge';
import { InvoiceBody } from './InvoiceBody';
import {
  CreditDialog,
  type InvoiceDialogProps,
  SendDialog,
  VoidDialog,
  WriteOffDialog,
} from './InvoiceDialogs';
import { ifIssuedAnyway, Reviews } from './Reviews';

export function InvoiceScreen(): ReactNode {
  const { id } = useParams<{ id: string }>();
  const query = useApi(invoicesApi.get, { id });
  if (query.error?.status === 404 && query.data?.status === 'draft')
    return (
      <Page title="Draft invoice">
        <Empty title="Nothing left to bill" message="This draft has been removed." />
      </Page>
    );
  return (
    <RecordPage noun="Invoice" query={query}>
      {(invoice) =>
        invoice.status === 'draft' ? <DraftPage invoice={invoice} /> : <IssuedPage invoice={invoice} />
      }
    </RecordPage>
  );
}

interface FrameProps {
  invoice: InvoiceDetail;
  menu: (MenuItem | false)[];
  buttons: ReactNode;
  children: ReactNode;
}

function Frame({ invoice, menu, buttons, children }: FrameProps): ReactNode {
  const pdf = [invoicesApi.pdf, { id: invoice.id }, `${invoice.number ?? 'Draft'}.pdf`] as const;
  return (
    <Page
      title={invoice.number ?? invoiceTitle(invoice)}
      badge={<InvoiceBadge invoice={invoice} />}
      actions={
        <>
          <IconButton icon={Download} label="Download PDF" onPress={() => void saveDownload(...pdf)} />
          <Menu items={[{ label: 'Print', onPress: () => void printDownload(...pdf) }, ...menu]} />
        </>
      }
      footer={buttons && <Row justify="flex-end">{buttons}</Row>}
    >
      {children}
    </Page>
  );
}

function DraftPage({ invoice }: { invoice: InvoiceDetail }): ReactNode {
  const { id, version, reviews, total, billingEmail } = invoice;
  const [editing, setEditing] = useState(false);
  const issue = useAction(invoicesApi.issue, {
    done: 'Invoice issued',
    confirm: reviews[0] && {
      title: 'Issue it as it stands?',
      message: ifIssuedAnyway(reviews),
      action: 'Issue',
    },
  });
  const remove = useAction(invoicesApi.remove, {
    confirm: {
      title: 'Delete this draft?',
      message: 'Its charges are waived, and will not be billed again.',
      action: 'Delete draft',
      danger: true,
    },
    done: 'Draft deleted',
    onDone: goBack,
  });
  return (
    <Frame
      invoice={invoice}
      menu={[
        total > 0 && {
          label: 'Issue without mailing',
          onPress: () => void issue.run({ id, version, send: false }),
        },
        { label: 'Delete draft', danger: true, onPress: () => void remove.run({ id }) },
      ]}
      buttons={
        <>
          <Button title="Edit" onPress={() => setEditing(true)} />
          <Button
            kind="main"
            title={billingEmail ? 'Issue and send' : 'Issue'}
            disabled={total <= 0}
            loading={issue.pending}
            onPress={() => void issue.run({ id, version })}
          />
        </>
      }
    >
      {reviews.length > 0 && (
        <Stack gap={8}>
          <Reviews reviews={reviews} />
        </Stack>
      )}
      <InvoiceBody invoice={invoice} />
      {editing && <DraftDialog draft={invoice} onClose={() => setEditing(false)} />}
    </Frame>
  );
}

const DIALOGS = {
  send: SendDialog,
  credit: CreditDialog,
  writeOff: WriteOffDialog,
  void: VoidDialog,
  payment: (props: InvoiceDialogProps) => (
    <RecordPaymentDialog customerId={props.invoice.customerId} {...props} />
  ),
};

function IssuedPage({ invoice }: { invoice: InvoiceDetail }): ReactNode {
  const { id, kind, status, balance, lines, voidReason, billingEmail } = invoice;
  const [dialog, open] = useState<keyof typeof DIALOGS>();
  const OpenDialog = dialog && DIALOGS[dialog];
  const pending = useApi(paymentsApi.list, { invoiceId: id, status: 'pending' }).data?.items;
  const payLink = useAction(invoicesApi.payLink, {
    onDone: ({ url }) => void copyText(url, 'Pay link copied'),
  });
  const revoke = useAction(invoicesApi.revokePayLink, {
    confirm: {
      title: 'Revoke the pay link?',
      message:
        'The link in earlier mail and PDFs stops working. Mailing or copying it again makes a new one.',
      action: 'Revoke',
      danger: true,
    },
    done: 'Pay link revoked',
  });
  const stands = status !== 'void';
  const isOwed = balance > 0;
  const canCredit = stands && kind === 'invoice' && lines.some(({ amount, credited }) => amount > credited);
  return (
    <Frame
      invoice={invoice}
      menu={[
        kind !== 'writeOff' && { label: 'Mail…', onPress: () => open('send') },
        kind !== 'writeOff' && { label: 'Revoke pay link', onPress: () => void revoke.run({ id }) },
        canCredit && { label: 'Credit…', onPress: () => open('credit') },
        isOwed && { label: 'Write off…', onPress: () => open('writeOff') },
        stands && { label: 'Void…', danger: true, onPress: () => open('void') },
      ]}
      buttons={
        isOwed && (
          <>
            <Button
              title="Copy pay link"
              loading={payLink.pending}
              onPress={() => void payLink.run({ id })}
            />
            <Button kind="main" title="Record payment" onPress={() => open('payment')} />
          </>
        )
      }
    >
      {voidReason ? <Banner>Voided: {voidReason}</Banner> : null}
      {pending?.map((payment) => (
        <PendingPayment key={payment.id} payment={payment} />
      ))}
      {invoice.syncState === 'error' && <InvoiceSync invoice={invoice} />}
      <InvoiceBody invoice={invoice} />
      {invoice.syncState !== 'error' && <InvoiceSync invoice={invoice} />}
      {kind !== 'writeOff' && (
        <Section title="Mail">
          <MailAbout
            id={id}
            empty={billingEmail ? 'Not mailed yet.' : 'Not mailed: this customer has no billing email.'}
          />
        </Section>
      )}
      {OpenDialog && <OpenDialog invoice={invoice} onClose={() => open(undefined)} />}
    </Frame>
  );
}
