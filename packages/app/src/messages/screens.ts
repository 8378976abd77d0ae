import { CUSTOMER, DRIVER, OFFICE, SIGNED_IN, STAFF } from '@haulyard/core/accounts/roles';
import MessageSquare from 'lucide-react-native/icons/message-square';
import { type Feature, load } from '../navigation/feature';
import { useUnread } from './threads';

const entry = { label: 'Messages', icon: MessageSquare, useCount: useUnread };

export const messages: Feature = {
  screens: [
    {
      path: '/messages',
      roles: OFFICE,
      component: load(() => import('./MessagesScreen'), 'MessagesScreen'),
      entry: { ...entry, place: 'Today', order: 130 },
    },
    {
      path: '/messages',
      roles: DRIVER,
      component: load(() => import('./MessagesScreen'), 'MessagesScreen'),
      entry: { ...entry, tab: true, order: 20 },
    },
    {
      path: '/messages',
      roles: CUSTOMER,
      panel: true,
      component: load(() => import('./MessagesScreen'), 'OfficeThreadScreen'),
    },
    {
      path: '/messages/:kind/:id?',
      roles: STAFF,
      panel: true,
      parent: '/messages',
      component: load(() => import('./MessagesScreen'), 'ThreadScreen'),
    },
  ],
  extras: [{ roles: SIGNED_IN, slot: 'root', component: load(() => import('./Arrivals'), 'Arrivals') }],
};
