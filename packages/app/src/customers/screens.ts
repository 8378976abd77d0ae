import { OFFICE } from '@haulyard/core/accounts/roles';
import Users from 'lucide-react-native/icons/users';
import { type Feature, load } from '../navigation/feature';

export const customers: Feature = {
  screens: [
    {
      path: '/customers',
      roles: OFFICE,
      component: load(() => import('./CustomersScreen'), 'CustomersScreen'),
      entry: { label: 'Customers', icon: Users, place: 'Work', order: 240 },
    },
    {
      path: '/customers/:id',
      roles: OFFICE,
      component: load(() => import('./CustomerScreen'), 'CustomerScreen'),
    },
  ],
};
