import MapIcon from 'lucide-react-native/icons/map';
import { type Feature, load } from '../navigation/feature';

export const maps: Feature = {
  screens: [
    {
      path: '/settings/map',
      roles: 'operator',
      component: load(() => import('./RegionScreen'), 'RegionScreen'),
      entry: {
        label: 'Map',
        icon: MapIcon,
        place: 'Settings',
        order: 900,
        description: 'The streets, addresses and truck routes of your area',
      },
    },
  ],
};
