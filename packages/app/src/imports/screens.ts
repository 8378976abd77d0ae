import { OFFICE } from '@haulyard/core/accounts/roles';
import ArrowDownUp from 'lucide-react-native/icons/arrow-down-up';
import { type Feature, load } from '../navigation/feature';

export const imports: Feature = {
  screens: [
    {
      path: '/import',
      roles: OFFICE,
      component: load(() => import('./ImportsScreen'), 'ImportsScreen'),
      entry: { label: 'Import and export', icon: ArrowDownUp, place: 'Company', order: 460 },
    },
    { path: '/import/pins', roles: OFFICE, component: load(() => import('./PinsScreen'), 'PinsScreen') },
    { path: '/import/:id', roles: OFFICE, component: load(() => import('./ImportScreen'), 'ImportScreen') },
  ],
};
