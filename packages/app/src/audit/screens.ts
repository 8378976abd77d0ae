import { OFFICE } from '@haulyard/core/accounts/roles';
import ScrollText from 'lucide-react-native/icons/scroll-text';
import { type Feature, load } from '../navigation/feature';

export const audit: Feature = {
  screens: [
    {
      path: '/changes',
      roles: OFFICE,
      component: load(() => import('./ChangesScreen'), 'ChangesScreen'),
      entry: { label: 'Change log', icon: ScrollText, place: 'Company', order: 480 },
    },
  ],
};
