import { OFFICE } from '@haulyard/core/accounts/roles';
import LayoutList from 'lucide-react-native/icons/layout-list';
import { type Feature, load } from '../navigation/feature';

export const dispatch: Feature = {
  screens: [
    {
      path: '/dispatch',
      roles: OFFICE,
      component: load(() => import('./BoardScreen'), 'BoardScreen'),
      entry: { label: 'Dispatch', icon: LayoutList, place: 'Today', order: 110, tab: true },
    },
  ],
};
