import { ADMIN, OFFICE } from '@haulyard/core/accounts/roles';
import MapIcon from 'lucide-react-native/icons/map';
import SatelliteDish from 'lucide-react-native/icons/satellite-dish';
import { type Feature, load } from '../navigation/feature';

export const fleet: Feature = {
  screens: [
    {
      path: '/fleet',
      roles: OFFICE,
      component: load(() => import('./FleetScreen'), 'FleetScreen'),
      entry: { label: 'Fleet', icon: MapIcon, place: 'Today', order: 120, tab: true },
    },
    {
      path: '/fleet/:id/replay',
      roles: OFFICE,
      component: load(() => import('./ReplayScreen'), 'ReplayScreen'),
    },
    {
      path: '/integrations/gps',
      roles: ADMIN,
      component: load(() => import('./sources/GpsScreen'), 'GpsScreen'),
      entry: {
        label: 'GPS tracking',
        icon: SatelliteDish,
        place: 'Integrations',
        order: 300,
        description: 'Haulyard trackers, Samsara, Motive, Geotab, Traccar and others',
      },
    },
  ],
};
