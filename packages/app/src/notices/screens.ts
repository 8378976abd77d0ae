import { ADMIN, CUSTOMER } from '@haulyard/core/accounts/roles';
import Smartphone from 'lucide-react-native/icons/smartphone';
import { type Feature, load } from '../navigation/feature';

export const notices: Feature = {
  screens: [
    {
      path: '/notices',
      roles: CUSTOMER,
      panel: true,
      component: load(() => import('./NoticesScreen'), 'NoticesScreen'),
    },
    {
      path: '/integrations/twilio',
      roles: ADMIN,
      component: load(() => import('./TwilioScreen'), 'TwilioScreen'),
      entry: {
        label: 'Text messages',
        icon: Smartphone,
        place: 'Integrations',
        order: 690,
        description: 'Text customers through Twilio when the truck is on the way',
      },
    },
  ],
};
