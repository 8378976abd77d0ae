import { OFFICE } from '@haulyard/core/accounts/roles';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import { type Feature, load } from '../navigation/feature';

const FORM_WIDTH = 540;

export const orders: Feature = {
  screens: [
    {
      path: '/orders',
      roles: OFFICE,
      component: load(() => import('./OrdersScreen'), 'OrdersScreen'),
      entry: { label: 'Orders', icon: ClipboardList, place: 'Work', order: 210, tab: true },
    },
    {
      path: '/orders/new',
      roles: OFFICE,
      panel: FORM_WIDTH,
      component: load(() => import('./NewOrderScreen'), 'NewOrderScreen'),
    },
    {
      path: '/orders/:id',
      roles: OFFICE,
      panel: true,
      component: load(() => import('./OrderScreen'), 'OrderScreen'),
    },
    {
      path: '/orders/:id/edit',
      roles: OFFICE,
      panel: FORM_WIDTH,
      component: load(() => import('./EditOrderScreen'), 'EditOrderScreen'),
    },
  ],
};
