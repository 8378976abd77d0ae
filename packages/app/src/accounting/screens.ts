import { OFFICE } from '@haulyard/core/accounts/roles';
import BookOpen from 'lucide-react-native/icons/book-open';
import { type Feature, load } from '../navigation/feature';

export const accounting: Feature = {
  screens: [
    {
      path: '/integrations/quickbooks',
      roles: ['admin'],
      component: load(() => import('./QuickBooksScreen'), 'QuickBooksScreen'),
      entry: {
        label: 'QuickBooks',
        icon: BookOpen,
        place: 'Integrations',
        order: 5,
        description: 'Invoices, credits and payments go to your books by themselves',
      },
    },
    {
      path: '/billing/sync',
      roles: OFFICE,
      panel: true,
      component: load(() => import('./SyncScreen'), 'SyncScreen'),
    },
  ],
};
