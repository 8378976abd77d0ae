import { ADMIN } from '@haulyard/core/accounts/roles';
import Globe from 'lucide-react-native/icons/globe';
import { type Feature, load } from '../navigation/feature';

export const booking: Feature = {
  screens: [
    { path: '/book/:slug', roles: 'anyone', component: load(() => import('./BookScreen'), 'BookScreen') },
    {
      path: '/booking/:code',
      roles: 'anyone',
      component: load(() => import('./BookedScreen'), 'BookedScreen'),
    },
    {
      path: '/settings/booking',
      roles: ADMIN,
      component: load(() => import('./BookingSettingsScreen'), 'BookingSettingsScreen'),
      entry: {
        label: 'Online booking',
        icon: Globe,
        place: 'Settings',
        order: 80,
        description: 'A public page where anyone can price and book a container',
      },
    },
  ],
};
