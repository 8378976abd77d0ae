import { type Message, messagesApi, type ThreadKind } from '@haulyard/core/messages/api';
import { useIsFocused } from '@react-navigation/native';
import { focusManager } from '@tanstack/react-query';
import { useEffect, useSyncExternalStore } from 'react';
import { call, type Pages, useMe, useOnline, usePages } from '../api';
import { usePending } from '../outbox';
import { inView, refOf, useUnread } from './threads';

/** A message as it is drawn: the server's, or one that is still in this device's outbox. */
export interface Line extends Pick<Message, 'id' | 'senderId' | 'senderName' | 'body' | 'sentAt'> {
  photoId?: string | null;
  orderId?: string | null;
  orderNumber?: number | null;
  unsent?: { commandId: string; refusal?: string; refusedPhotoId?: string };
}

export function useMessages(kind: ThreadKind, threadId: string): Pages<typeof messagesApi.list> {
  return usePages(messagesApi.list, refOf(kind, threadId), { keepPrevious: false });
}

export function laneOf(threadId: string): string {
  return `thread ${threadId}`;
}

/** The thread's messages, oldest first, with the outbox's laid over them. */
export function useLines(threadId: string, stored: Message[] = []): Line[] {
  const { user } = useMe();
  const known = new Set(stored.map(({ id }) => id));
  const own = usePending(messagesApi.send, 0)
    .filter(({ lane, input }) => lane === laneOf(threadId) && !known.has(input.id))
    .filter(({ reply }) => !reply || reply.position > (stored[0]?.position ?? 0))
    .map(
      ({ id: commandId, input, reply, queuedAt, refusal, refusedPhotoId }): Line =>
        reply ?? {
          ...input,
          senderId: user.id,
          senderName: user.name,
          sentAt: queuedAt,
          unsent: { commandId, refusal, refusedPhotoId },
        },
    );
  return [...[...stored].reverse(), ...own];
}

const onAppFocus = (listener: () => void): (() => void) => focusManager.subscribe(listener);

/** Marks the thread as read up to `position`, but only while a person can be looking at it. */
export function useReading(kind: ThreadKind, threadId: string, position: number | undefined): void {
  const appInFront = useSyncExternalStore(onAppFocus, () => focusManager.isFocused());
  const looking = useIsFocused() && appInFront;
  const online = useOnline();
  const unread = useUnread(threadId);

  useEffect(() => {
    if (!looking) return;
    inView.add(threadId);
    return () => void inView.delete(threadId);
  }, [looking, threadId]);

  useEffect(() => {
    if (looking && online && position && unread > 0)
      call(messagesApi.markRead, { ...refOf(kind, threadId), position }).catch(() => {});
  }, [looking, online, position, unread, kind, threadId]);
}
