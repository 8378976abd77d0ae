import { type Notice, noticesApi } from '@haulyard/core/notices/api';
import { headline } from '@haulyard/core/notices/notice';
import { useIsFocused } from '@react-navigation/native';
import { type ReactNode, useEffect, useState } from 'react';
import { call, useFormat, useNow, usePages } from '../api';
import { PagedRows } from '../records/lists';
import { Badge, ListRow, Page, Text } from '../ui';

export function NoticesScreen(): ReactNode {
  const notices = usePages(noticesApi.list, {});
  const focused = useIsFocused();
  const lastId = notices.data?.find(({ unread }) => unread)?.id;
  useEffect(() => {
    if (focused && lastId) call(noticesApi.markRead, { lastId }).catch(() => {});
  }, [focused, lastId]);

  return (
    <Page title="Notices">
      <PagedRows pages={notices} empty="No notices yet. Each step of your orders will show here.">
        {(notice) => <NoticeRow key={notice.id} notice={notice} />}
      </PagedRows>
    </Page>
  );
}

function NoticeRow({ notice }: { notice: Notice }): ReactNode {
  const format = useFormat();
  const now = useNow();
  // Opening the list marks it read, but what was new stays marked while the reader is here.
  const [isNew, setNew] = useState(false);
  if (notice.unread && !isNew) setNew(true);
  return (
    <ListRow
      to={`/orders/${notice.orderId}`}
      title={<Text weight="medium">{headline(notice, format)}</Text>}
      subtitle={`${notice.address}\nOrder ${notice.number} · ${format.ago(notice.at, now)}`}
      trailing={isNew && <Badge tone="blue" label="New" />}
    />
  );
}
