import { OFFICE } from '@haulyard/core/accounts/roles';
import Repeat from 'lucide-react-native/icons/repeat';
import { type Feature, load } from '../navigation/feature';

export const recurring: Feature = {
  screens: [
    {
      path: '/recurring',
      roles: OFFICE,
      component: load(() => import('./RecurringScreen'), 'RecurringScreen'),
      entry: { label: 'Recurring', icon: Repeat, place: 'Work', order: 230 },
    },
    {
      path: '/recurring/holidays',
      roles: OFFICE,
      panel: true,
      component: load(() => import('./HolidaysScreen'), 'HolidaysScreen'),
    },
    {
      path: '/recurring/:id',
      roles: OFFICE,
      panel: true,
      component: load(() => import('./ServiceScreen'), 'ServiceScreen'),
    },
  ],
};
