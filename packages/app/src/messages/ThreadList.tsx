import { dateIn } from '@haulyard/core/calendar/dates';
import { type Message, messagesApi, type ThreadKind } from '@haulyard/core/messages/api';
import Building from 'lucide-react-native/icons/building';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import Radio from 'lucide-react-native/icons/radio';
import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { useFormat, useMe, usePages, useToday } from '../api';
import { Badge, Button, Icon, makeStyles, QueryView, Row, Stack, Text, Touchable, webProps } from '../ui';
import { previewOf, useUnread } from './threads';

const ICONS = { dispatch: Radio, order: ClipboardList, customer: Building };

interface ThreadListProps {
  /** Narrows the list to one kind. The dispatch channel is always first. */
  kind?: 'order' | 'customer';
  openId?: string;
  onOpen: (kind: ThreadKind, id: string) => void;
}

export function ThreadList({ kind, openId, onOpen }: ThreadListProps): ReactNode {
  const styles = useStyles();
  const { company, user } = useMe();
  const threads = usePages(messagesApi.threads, { kind });
  const row = (thread: RowProps['thread']): ReactNode => (
    <ThreadRow
      key={thread.id}
      thread={thread}
      open={thread.id === openId}
      onPress={() => onOpen(thread.kind, thread.id)}
    />
  );
  const hint =
    user.role === 'driver'
      ? 'To write about one stop, open it from your route.'
      : 'Threads appear here once someone writes on an order, or to or from a customer.';
  return (
    <ScrollView>
      {row({ id: company.id, kind: 'dispatch', title: 'Dispatch', last: threads.firstPage?.lastInDispatch })}
      <QueryView query={threads}>
        {(items) =>
          items.length > 0 ? (
            items.map(row)
          ) : (
            <Text muted align="center" style={styles.hint}>
              {hint}
            </Text>
          )
        }
      </QueryView>
      {threads.hasMore && (
        <Button
          kind="quiet"
          title="Show older threads"
          loading={threads.loadingMore}
          onPress={threads.loadMore}
        />
      )}
    </ScrollView>
  );
}

interface RowProps {
  thread: { id: string; kind: ThreadKind; title: string; last?: Message | null };
  open: boolean;
  onPress: () => void;
}

function ThreadRow({ thread: { id, kind, title, last }, open, onPress }: RowProps): ReactNode {
  const styles = useStyles();
  const format = useFormat();
  const today = useToday();
  const { timezone } = useMe().company;
  const unread = useUnread(id);
  return (
    <Touchable
      onPress={onPress}
      {...webProps({ 'aria-current': open })}
      style={[styles.row, open && styles.open]}
    >
      <View style={styles.icon}>
        <Icon icon={ICONS[kind]} />
      </View>
      <Stack gap={2} grow>
        <Row>
          <Text weight={unread ? 'semibold' : 'medium'} lines={1} style={styles.grow}>
            {title}
          </Text>
          {last && (
            <Text variant="caption" muted>
              {dateIn(timezone, last.sentAt) === today
                ? format.time(last.sentAt)
                : format.day(last.sentAt, today)}
            </Text>
          )}
        </Row>
        <Row>
          <Text muted={!unread} lines={1} style={styles.grow}>
            {last ? previewOf(last) : 'The office and every driver'}
          </Text>
          {unread > 0 && <Badge tone="blue" label={`${unread} new`} />}
        </Row>
      </Stack>
    </Touchable>
  );
}

const useStyles = makeStyles(({ colors, tones, gutter, wide }) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingHorizontal: gutter,
    paddingVertical: wide ? 10 : 14,
    borderBottomWidth: 1,
    borderColor: colors.line,
  },
  open: { backgroundColor: tones.neutral.fill },
  icon: {
    padding: wide ? 7 : 10,
    borderRadius: 24,
    borderWidth: 1,
    borderColor: colors.line,
    backgroundColor: colors.surface,
  },
  grow: { flex: 1 },
  hint: { padding: 32 },
}));
