import { CUSTOMER } from '@haulyard/core/accounts/roles';
import CircleUser from 'lucide-react-native/icons/circle-user';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import Navigation from 'lucide-react-native/icons/navigation';
import Receipt from 'lucide-react-native/icons/receipt';
import { type Feature, load } from '../navigation/feature';

export const portal: Feature = {
  screens: [
    {
      path: '/orders',
      roles: CUSTOMER,
      component: load(() => import('./MyOrdersScreen'), 'MyOrdersScreen'),
      entry: { label: 'Orders', icon: ClipboardList, tab: true, order: 10 },
    },
    {
      path: '/orders/new',
      roles: CUSTOMER,
      panel: true,
      component: load(() => import('./RequestScreen'), 'RequestScreen'),
    },
    {
      path: '/orders/:id',
      roles: CUSTOMER,
      panel: true,
      component: load(() => import('./MyOrderScreen'), 'MyOrderScreen'),
    },
    {
      path: '/track',
      roles: CUSTOMER,
      component: load(() => import('./TrackScreen'), 'TrackScreen'),
      entry: { label: 'Track', icon: Navigation, tab: true, order: 20 },
    },
    {
      path: '/invoices',
      roles: CUSTOMER,
      component: load(() => import('./MyInvoicesScreen'), 'MyInvoicesScreen'),
      entry: { label: 'Invoices', icon: Receipt, tab: true, order: 30 },
    },
    {
      path: '/my-account',
      roles: CUSTOMER,
      component: load(() => import('./MyAccountScreen'), 'MyAccountScreen'),
      entry: { label: 'Account', icon: CircleUser, tab: true, order: 40 },
    },
  ],
};
