import { OFFICE } from '@haulyard/core/accounts/roles';
import { alertsApi } from '@haulyard/core/alerts/api';
import Bell from 'lucide-react-native/icons/bell';
import { useApi } from '../api/queries';
import { type Feature, load } from '../navigation/feature';

const useCount = (): number | undefined => useApi(alertsApi.summary, {}).data?.open;

export const alerts: Feature = {
  screens: [
    {
      path: '/alerts',
      roles: OFFICE,
      component: load(() => import('./AlertsScreen'), 'AlertsScreen'),
      entry: { label: 'Alerts', icon: Bell, place: 'Today', order: 140, useCount },
    },
  ],
  extras: [{ roles: OFFICE, slot: 'root', component: load(() => import('./Announcer'), 'Announcer') }],
};
