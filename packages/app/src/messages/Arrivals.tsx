import type { Page } from '@haulyard/core/contract/fields';
import { type Message, messagesApi } from '@haulyard/core/messages/api';
import { type InfiniteData, useQueryClient } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { queryKeyOf, useLive, useMe } from '../api';
import { go } from '../navigation';
import { toast } from '../ui';
import { inView, previewOf, refOf, threadPath } from './threads';

/** Puts each message from the socket straight into its thread, and announces it unless that thread is on screen. */
export function Arrivals(): ReactNode {
  const client = useQueryClient();
  const { user } = useMe();

  function addToThread(message: Message): void {
    const queryKey = [...queryKeyOf(messagesApi.list, refOf(message.kind, message.threadId)), 'pages'];
    const held = client.getQueryData<InfiniteData<Page<Message>>>(queryKey);
    const [newest, ...older] = held?.pages ?? [];
    const follows = newest && message.position === (newest.items[0]?.position ?? 0) + 1;
    if (follows) {
      const pages = [{ ...newest, items: [message, ...newest.items] }, ...older];
      client.setQueryData(queryKey, { ...held, pages });
    }
    // A gap means that one was missed, and a read in flight may have begun before this one was stored.
    if (!follows || client.isFetching({ queryKey }))
      void client.cancelQueries({ queryKey }).then(() => client.invalidateQueries({ queryKey }));
  }

  useLive<Message>('messages', (message) => {
    addToThread(message);
    if (message.senderId === user.id || inView.has(message.threadId)) return;
    const path = user.role === 'customer' ? '/messages' : threadPath(message.kind, message.threadId);
    toast(previewOf(message), { action: { label: 'Open', onPress: () => go(path) } });
  });
  return null;
}
