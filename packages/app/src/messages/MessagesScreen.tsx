import { ThreadKind } from '@haulyard/core/messages/api';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useMe } from '../api';
import { go, useParams, useSetParams } from '../navigation';
import { Button, makeStyles, Page, Row, Stack, Tabs, Text, useTheme } from '../ui';
import { Chat } from './Chat';
import { ThreadList } from './ThreadList';
import { threadPath } from './threads';
import { useMessages } from './useThread';

const FILTERS = [
  { value: 'all', label: 'All' },
  { value: 'order', label: 'Orders' },
  { value: 'customer', label: 'Customers' },
];

/** The thread that the URL names, or else the dispatch channel. */
function useThreadInUrl(): { kind: ThreadKind; threadId: string } {
  const { company } = useMe();
  const { kind, id } = useParams();
  const named = ThreadKind.safeParse(kind).data;
  return named && named !== 'dispatch' && id
    ? { kind: named, threadId: id }
    : { kind: 'dispatch', threadId: company.id };
}

/** When wide, the threads beside the open one. On a phone, the threads alone. */
export function MessagesScreen(): ReactNode {
  const styles = useStyles();
  const { wide } = useTheme();
  const office = useMe().user.role !== 'driver';
  const { show } = useParams();
  const setParams = useSetParams();
  const open = useThreadInUrl();
  const filter = show === 'order' || show === 'customer' ? show : undefined;
  const filters = office && (
    <Tabs
      label="Threads"
      options={FILTERS}
      value={filter ?? 'all'}
      onChange={(value) => setParams({ show: value })}
    />
  );
  if (!wide) {
    return (
      <Page fill title="Messages" toolbar={filters}>
        <ThreadList kind={filter} onOpen={(kind, id) => go(threadPath(kind, id))} />
      </Page>
    );
  }
  return (
    <Page fill title="Messages">
      <Row gap={0} align="stretch" grow>
        <View style={styles.list}>
          {filters && <Row style={styles.bar}>{filters}</Row>}
          <ThreadList kind={filter} openId={open.threadId} onOpen={(kind, id) => setParams({ kind, id })} />
        </View>
        <OpenThread key={open.threadId} {...open} />
      </Row>
    </Page>
  );
}

function OpenThread(thread: { kind: ThreadKind; threadId: string }): ReactNode {
  const styles = useStyles();
  const heading = useMessages(thread.kind, thread.threadId).firstPage;
  return (
    <Stack gap={0} grow>
      <Row style={styles.bar}>
        <Stack gap={0} grow>
          <Text weight="semibold" lines={1}>
            {heading?.title}
          </Text>
          <Text variant="caption" muted lines={1}>
            {heading?.subtitle}
          </Text>
        </Stack>
        <SubjectButton {...thread} />
      </Row>
      <Chat {...thread} />
    </Stack>
  );
}

function SubjectButton({ kind, threadId }: { kind: ThreadKind; threadId: string }): ReactNode {
  if (useMe().user.role === 'driver' || kind === 'dispatch') return null;
  return <Button title={kind === 'order' ? 'Order' : 'Customer'} to={`/${kind}s/${threadId}`} />;
}

export function ThreadScreen(): ReactNode {
  const thread = useThreadInUrl();
  const { orderId } = useParams();
  const heading = useMessages(thread.kind, thread.threadId).firstPage;
  return (
    <Page
      fill
      title={heading?.title ?? 'Messages'}
      subtitle={heading?.subtitle}
      actions={<SubjectButton {...thread} />}
    >
      <Chat {...thread} aboutOrderId={orderId} />
    </Page>
  );
}

/** A customer's one thread. */
export function OfficeThreadScreen(): ReactNode {
  const { user, company } = useMe();
  const { orderId, number } = useParams();
  return (
    <Page fill title={company.name} subtitle={number ? `About order ${number}` : 'Messages with the office'}>
      <Chat kind="customer" threadId={user.customerId!} aboutOrderId={orderId} />
    </Page>
  );
}

const useStyles = makeStyles(({ colors, gutter }) => ({
  list: { width: 380, borderRightWidth: 1, borderColor: colors.line },
  bar: { height: 52, paddingHorizontal: gutter, borderBottomWidth: 1, borderColor: colors.line },
}));
