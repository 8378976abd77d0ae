import { messagesApi } from '@haulyard/core/messages/api';
import { route } from '../http/route';
import type { Feature } from '../runtime/feature';
import { listMessages, listThreads } from './queries';
import { sendMessage } from './send-message';
import { countUnread, markRead } from './unread';

export const messages: Feature = {
  routes: [
    route(messagesApi.threads, listThreads),
    route(messagesApi.unread, countUnread),
    route(messagesApi.list, listMessages),
    route(messagesApi.send, sendMessage),
    route(messagesApi.markRead, markRead),
  ],
};
