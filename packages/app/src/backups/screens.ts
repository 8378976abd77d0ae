import { ADMIN } from '@haulyard/core/accounts/roles';
import DatabaseBackup from 'lucide-react-native/icons/database-backup';
import { type Feature, load } from '../navigation/feature';

export const backups: Feature = {
  screens: [
    {
      path: '/settings/backups',
      roles: 'operator',
      component: load(() => import('./BackupsScreen'), 'BackupsScreen'),
      entry: {
        label: 'Backups',
        icon: DatabaseBackup,
        place: 'Settings',
        order: 910,
        description: 'When everything on this server was last saved, and where',
      },
    },
  ],
  extras: [
    { roles: ADMIN, slot: 'banner', component: load(() => import('./OverdueBanner'), 'OverdueBanner') },
  ],
};
