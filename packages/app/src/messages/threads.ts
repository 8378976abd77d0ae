import { type Message, messagesApi, type ThreadKind, type ThreadRef } from '@haulyard/core/messages/api';
import { sum } from '@haulyard/core/money/money';
import { useApi } from '../api';

export function refOf(kind: ThreadKind, id: string | undefined): ThreadRef {
  return kind === 'dispatch' ? { kind } : { kind, [`${kind}Id`]: id };
}

export function threadPath(kind: ThreadKind, id: string): string {
  return kind === 'dispatch' ? '/messages/dispatch' : `/messages/${kind}/${id}`;
}

export function previewOf({ senderName, body }: Message): string {
  return `${senderName}: ${body.replace(/\s+/g, ' ').slice(0, 140) || 'Photo'}`;
}

/** In one thread, or in all of them. */
export function useUnread(threadId?: string): number {
  const { data = [] } = useApi(messagesApi.unread, {});
  return sum(data.filter((one) => !threadId || one.threadId === threadId).map(({ count }) => count));
}

/** The threads on screen, whose new messages need no announcing. */
export const inView = new Set<string>();
