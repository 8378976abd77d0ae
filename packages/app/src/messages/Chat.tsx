import MessageSquare from 'lucide-react-native/icons/message-square';
import { Fragment, type ReactNode, useRef } from 'react';
import { ScrollView, type ScrollViewInstance, type ScrollViewProps, View } from 'react-native';
import { useFormat, useMe, useToday } from '../api';
import { Button, Empty, makeStyles, QueryView, Text, webProps } from '../ui';
import { Bubble } from './Bubble';
import { Composer, type ComposerProps } from './Composer';
import { type Line, useLines, useMessages, useReading } from './useThread';

const SAME_BREATH_MS = 5 * 60_000;
const NEAR_END = 80;

const WORDS = {
  dispatch: { placeholder: 'Message everyone', readers: 'The office and every driver read this channel.' },
  order: {
    placeholder: 'Message about this stop',
    readers: 'For the office and the driver. The customer never sees it.',
  },
  customer: {
    placeholder: 'Message the customer',
    readers: 'They read this in their portal, apart from staff chat.',
  },
  office: {
    placeholder: 'Message the office',
    readers: 'Ask about an order, a price or an invoice. Photos help.',
  },
};

function continues(line: Line, above: Line | undefined): boolean {
  return (
    above?.senderId === line.senderId &&
    (above.orderId ?? null) === (line.orderId ?? null) &&
    Math.abs(Date.parse(line.sentAt) - Date.parse(above.sentAt)) < SAME_BREATH_MS
  );
}

/** Follows new messages, unless the reader has scrolled up. Earlier ones are added without moving what is in view. */
function useAnchor(lines: Line[]): ScrollViewProps & { ref: { current: ScrollViewInstance | null } } {
  const ref = useRef<ScrollViewInstance>(null);
  const seen = useRef({ atEnd: true, top: 0, height: 0, firstId: lines[0]?.id });
  const follow = (): void => {
    if (seen.current.atEnd) ref.current?.scrollToEnd({ animated: false });
  };
  return {
    ref,
    scrollEventThrottle: 50,
    onLayout: follow,
    onScroll: ({ nativeEvent: { contentOffset, contentSize, layoutMeasurement } }) => {
      const nearEnd = contentSize.height - contentOffset.y - layoutMeasurement.height < NEAR_END;
      if (nearEnd || contentOffset.y < seen.current.top) seen.current.atEnd = nearEnd;
      seen.current.top = contentOffset.y;
    },
    onContentSizeChange: (_width, height) => {
      const before = seen.current;
      const grewAbove = before.firstId !== lines[0]?.id && lines.some(({ id }) => id === before.firstId);
      const atEnd = !grewAbove && (before.atEnd || !!lines.at(-1)?.unsent);
      seen.current = { ...before, atEnd, height, firstId: lines[0]?.id };
      if (grewAbove) ref.current?.scrollTo({ y: before.top + height - before.height, animated: false });
      follow();
    },
  };
}

export interface ChatProps extends Omit<ComposerProps, 'placeholder'> {
  /** As tall as its messages, up to a limit, for a place among other things. Otherwise it fills its parent. */
  compact?: boolean;
}

export function Chat({ compact, ...thread }: ChatProps): ReactNode {
  const styles = useStyles();
  const format = useFormat();
  const today = useToday();
  const words = WORDS[useMe().user.role === 'customer' ? 'office' : thread.kind];
  const messages = useMessages(thread.kind, thread.threadId);
  const lines = useLines(thread.threadId, messages.data);
  const anchor = useAnchor(lines);
  useReading(thread.kind, thread.threadId, messages.data?.[0]?.position);

  const dayOf = (line: Line | undefined): string | undefined => line && format.day(line.sentAt, today);
  const transcript = lines.map((line, index) => (
    <Fragment key={line.id}>
      {dayOf(line) !== dayOf(lines[index - 1]) && (
        <Text variant="caption" weight="medium" muted align="center" style={styles.day}>
          {dayOf(line)}
        </Text>
      )}
      <Bubble
        line={line}
        continues={continues(line, lines[index - 1])}
        showsOrder={thread.kind === 'customer'}
      />
    </Fragment>
  ));
  const nothing = compact ? (
    <Text muted>{words.readers}</Text>
  ) : (
    <Empty icon={MessageSquare} title="No messages yet" message={words.readers} />
  );
  const refused = messages.error && !messages.error.transient;
  return (
    <>
      <ScrollView
        {...anchor}
        aria-label="Conversation"
        {...webProps({ role: 'log', tabIndex: 0 })}
        keyboardShouldPersistTaps="handled"
        nestedScrollEnabled
        style={compact && styles.limited}
        contentContainerStyle={[styles.transcript, compact && styles.tight]}
      >
        {messages.hasMore && (
          <Button
            kind="quiet"
            title="Show earlier messages"
            loading={messages.loadingMore}
            onPress={messages.loadMore}
          />
        )}
        {lines.length > 0 && !refused ? transcript : <QueryView query={messages}>{() => nothing}</QueryView>}
      </ScrollView>
      {!refused && (
        <View style={[styles.composer, compact && styles.tight]}>
          <Composer {...thread} placeholder={words.placeholder} />
        </View>
      )}
    </>
  );
}

const useStyles = makeStyles(({ colors, gutter, wide }) => ({
  limited: { maxHeight: 320, flexGrow: 0 },
  transcript: { flexGrow: 1, justifyContent: 'flex-end', gap: 4, padding: gutter },
  tight: { paddingHorizontal: 12, paddingVertical: 10 },
  day: { marginTop: 8 },
  composer: {
    paddingHorizontal: wide ? gutter : 8,
    paddingVertical: wide ? 12 : 8,
    borderTopWidth: 1,
    borderColor: colors.line,
  },
}));
