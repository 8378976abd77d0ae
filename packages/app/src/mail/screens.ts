import { OFFICE } from '@haulyard/core/accounts/roles';
import Mail from 'lucide-react-native/icons/mail';
import { type Feature, load } from '../navigation/feature';

export const mail: Feature = {
  screens: [
    {
      path: '/mail',
      roles: OFFICE,
      component: load(() => import('./MailScreen'), 'MailScreen'),
      entry: { label: 'Mail log', icon: Mail, place: 'Company', order: 470 },
    },
  ],
};
