import { ADMIN } from '@haulyard/core/accounts/roles';
import Gauge from 'lucide-react-native/icons/gauge';
import { type Feature, load } from '../navigation/feature';

export const sensors: Feature = {
  screens: [
    {
      path: '/integrations/sensors',
      roles: ADMIN,
      component: load(() => import('./SensorsScreen'), 'SensorsScreen'),
      entry: {
        label: 'Container sensors',
        icon: Gauge,
        place: 'Integrations',
        order: 310,
        description: 'Fill levels from Haulyard sensors, The Things Stack or ChirpStack',
      },
    },
  ],
};
