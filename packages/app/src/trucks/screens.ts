import { OFFICE } from '@haulyard/core/accounts/roles';
import Truck from 'lucide-react-native/icons/truck';
import { type Feature, load } from '../navigation/feature';

export const trucks: Feature = {
  screens: [
    {
      path: '/trucks',
      roles: OFFICE,
      component: load(() => import('./TrucksScreen'), 'TrucksScreen'),
      entry: { label: 'Trucks', icon: Truck, place: 'Company', order: 410 },
    },
    {
      path: '/trucks/:id',
      roles: OFFICE,
      panel: true,
      component: load(() => import('./TruckScreen'), 'TruckScreen'),
    },
  ],
};
