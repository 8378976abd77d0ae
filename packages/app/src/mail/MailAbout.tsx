import { mailApi } from '@haulyard/core/mail/api';
import { type ReactNode, useState } from 'react';
import { useFormat, usePages } from '../api';
import { dotted, PagedRows } from '../records/lists';
import { ListRow } from '../ui';
import { MailDialog, statusBadge } from './MailScreen';

/** What became of the mail about one record. */
export function MailAbout({ id, empty }: { id: string; empty: string }): ReactNode {
  const format = useFormat();
  const mails = usePages(mailApi.list, { aboutId: id, limit: 5 }, { keepPrevious: false });
  const [openId, setOpenId] = useState<string>();
  const open = mails.data?.find((mail) => mail.id === openId);
  return (
    <>
      <PagedRows pages={mails} empty={empty}>
        {(mail) => (
          <ListRow
            key={mail.id}
            title={mail.subject}
            subtitle={dotted(mail.recipients.join(', '), format.dateTime(mail.createdAt), mail.error)}
            trailing={statusBadge(mail)}
            onPress={() => setOpenId(mail.id)}
          />
        )}
      </PagedRows>
      {open && (
        <MailDialog
          mail={open}
          canSend={!!mails.firstPage?.hasMailServer}
          onClose={() => setOpenId(undefined)}
        />
      )}
    </>
  );
}
