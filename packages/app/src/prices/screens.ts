import { OFFICE } from '@haulyard/core/accounts/roles';
import Tag from 'lucide-react-native/icons/tag';
import { type Feature, load } from '../navigation/feature';

export const prices: Feature = {
  screens: [
    {
      path: '/prices',
      roles: OFFICE,
      component: load(() => import('./PricesScreen'), 'PricesScreen'),
      entry: { label: 'Prices', icon: Tag, place: 'Money', order: 330 },
    },
  ],
};
