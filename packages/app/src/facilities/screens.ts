import { OFFICE } from '@haulyard/core/accounts/roles';
import Factory from 'lucide-react-native/icons/factory';
import { type Feature, load } from '../navigation/feature';

export const facilities: Feature = {
  screens: [
    {
      path: '/facilities',
      roles: OFFICE,
      component: load(() => import('./FacilitiesScreen'), 'FacilitiesScreen'),
      entry: { label: 'Facilities', icon: Factory, place: 'Company', order: 420 },
    },
    {
      path: '/facilities/:id',
      roles: OFFICE,
      panel: true,
      component: load(() => import('./FacilityScreen'), 'FacilityScreen'),
    },
  ],
};
