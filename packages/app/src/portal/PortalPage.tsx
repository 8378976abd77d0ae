import { noticesApi } from '@haulyard/core/notices/api';
import Bell from 'lucide-react-native/icons/bell';
import MessageSquare from 'lucide-react-native/icons/message-square';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useApi, useMe } from '../api';
import { CompanyLogo } from '../files';
import { useUnread } from '../messages/threads';
import { CountPill } from '../navigation/Count';
import { IconButton, type IconType, Page, Row, useTheme } from '../ui';
import type { PageProps } from '../ui/Page';

/** One of the customer's tabs. On a phone it carries the hauler's name and logo, which are otherwise in the sidebar. */
export function PortalPage({ actions, ...page }: PageProps): ReactNode {
  const { wide } = useTheme();
  const { company } = useMe();
  const notices = useApi(noticesApi.unread, {}).data?.count ?? 0;
  const messages = useUnread();
  return (
    <Page
      {...(!wide && { leading: <CompanyLogo size={36} />, subtitle: company.name })}
      actions={
        <>
          <Row gap={wide ? 8 : 0} style={wide && { marginRight: 12 }}>
            <Inbox icon={MessageSquare} label="Messages" to="/messages" unread={messages} />
            <Inbox icon={Bell} label="Notices" to="/notices" unread={notices} />
          </Row>
          {actions}
        </>
      }
      {...page}
    />
  );
}

function Inbox({
  unread,
  label,
  ...button
}: {
  icon: IconType;
  label: string;
  to: string;
  unread: number;
}): ReactNode {
  const top = useTheme().wide ? -4 : 1;
  return (
    <View>
      <IconButton {...button} label={unread > 0 ? `${label}, ${unread} unread` : label} />
      <View aria-hidden style={{ position: 'absolute', top, left: '55%', pointerEvents: 'none' }}>
        <CountPill count={unread} />
      </View>
    </View>
  );
}
