import { type Mail, MAIL_STATUS_NAMES, mailApi, type MailStatus } from '@haulyard/core/mail/api';
import MailIcon from 'lucide-react-native/icons/mail';
import { type ReactNode, useState } from 'react';
import { useAction, useFormat, usePages } from '../api';
import { ExportButton } from '../exports/ExportButton';
import { copyText } from '../files';
import { dotted, FlagChip, useFlag } from '../records/lists';
import {
  Badge,
  Banner,
  Button,
  Card,
  Details,
  Dialog,
  Empty,
  Page,
  QueryView,
  Table,
  Text,
  type Tone,
} from '../ui';

const TONES: Record<MailStatus, Tone> = {
  queued: 'blue',
  sent: 'green',
  failed: 'red',
  notDelivered: 'amber',
};

export const statusBadge = ({ status }: Mail): ReactNode => (
  <Badge tone={TONES[status]} label={MAIL_STATUS_NAMES[status]} />
);
const recipientsOf = ({ recipients }: Mail): string => recipients.join(', ');

export function MailScreen(): ReactNode {
  const format = useFormat();
  const [unsent] = useFlag('unsent');
  const shown = { unsent };
  const mails = usePages(mailApi.list, shown);
  const [openId, setOpenId] = useState<string>();
  const open = mails.data?.find(({ id }) => id === openId);
  const hasMailServer = mails.firstPage?.hasMailServer;
  return (
    <Page
      fill
      title="Mail log"
      toolbar={<FlagChip name="unsent" label="Not delivered or failed" />}
      actions={<ExportButton list="mail" filter={shown} />}
    >
      {hasMailServer === false && (
        <Banner flush tone="amber" title="No mail server is set up">
          Mail is kept here and not delivered. Once whoever runs the server sets SMTP_URL, you can send it
          from here.
        </Banner>
      )}
      <QueryView query={mails}>
        {(rows) => (
          <Table
            fill
            label="Mail"
            rows={rows}
            more={mails}
            onRowPress={({ id }) => setOpenId(id)}
            columns={[
              { title: 'Subject', flex: 3, cell: ({ subject }) => subject },
              { title: 'To', flex: 2, muted: true, cell: recipientsOf },
              {
                title: 'Written',
                width: 180,
                muted: true,
                cell: ({ createdAt }) => format.dateTime(createdAt),
              },
              { title: 'Status', width: 120, cell: statusBadge },
            ]}
            phone={(mail) => ({
              title: mail.subject,
              subtitle: dotted(recipientsOf(mail), format.dateTime(mail.createdAt)),
              trailing: statusBadge(mail),
            })}
            empty={
              <Empty
                icon={MailIcon}
                title={unsent ? 'Nothing is undelivered' : 'No mail yet'}
                message="Invoices, tracking links and invites show here as they go out."
              />
            }
          />
        )}
      </QueryView>
      {open && <MailDialog mail={open} canSend={!!hasMailServer} onClose={() => setOpenId(undefined)} />}
    </Page>
  );
}

export function MailDialog({
  mail,
  canSend,
  onClose,
}: {
  mail: Mail;
  canSend: boolean;
  onClose: () => void;
}): ReactNode {
  const { id, text, status, error, sentAt } = mail;
  const format = useFormat();
  const retry = useAction(mailApi.retry, { done: 'Sending' });
  const footer = (
    <>
      {text ? <Button title="Copy text" onPress={() => void copyText(text)} /> : null}
      {canSend && (status === 'failed' || status === 'notDelivered') ? (
        <Button kind="main" title="Send now" loading={retry.pending} onPress={() => void retry.run({ id })} />
      ) : (
        <Button kind="main" title="Done" onPress={onClose} />
      )}
    </>
  );
  return (
    <Dialog width={600} title={mail.subject} footer={footer} onClose={onClose}>
      {error ? <Banner tone="red">{error}</Banner> : null}
      <Details
        items={{
          Status: statusBadge(mail),
          To: recipientsOf(mail),
          Written: format.dateTime(mail.createdAt),
          Sent: sentAt && format.dateTime(sentAt),
        }}
      />
      <Card>
        <Text selectable muted={!text}>
          {text ?? 'This mail carries a sign-in link or code, so it is not shown.'}
        </Text>
      </Card>
    </Dialog>
  );
}
