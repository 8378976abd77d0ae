import { ADMIN, CUSTOMER, OFFICE } from '@haulyard/core/accounts/roles';
import ChartLine from 'lucide-react-native/icons/chart-line';
import Recycle from 'lucide-react-native/icons/recycle';
import { type Feature, load } from '../navigation/feature';

export const reports: Feature = {
  screens: [
    {
      path: '/reports',
      roles: OFFICE,
      component: load(() => import('./ReportsScreen'), 'ReportsScreen'),
      entry: { label: 'Reports', icon: ChartLine, place: 'Money', tab: true, order: 320 },
    },
    { path: '/reports/rows', roles: OFFICE, component: load(() => import('./RowsScreen'), 'RowsScreen') },
    {
      path: '/settings/reports',
      roles: ADMIN,
      component: load(() => import('./ReportSettingsScreen'), 'ReportSettingsScreen'),
      entry: {
        label: 'Costs and emissions',
        icon: ChartLine,
        place: 'Settings',
        order: 45,
        description: 'What a truck hour costs, emission factors, and how materials count for diversion',
      },
    },
    {
      path: '/diversion',
      roles: CUSTOMER,
      component: load(() => import('./MyDiversionScreen'), 'MyDiversionScreen'),
      entry: { label: 'Diversion', icon: Recycle, tab: true, order: 35 },
    },
  ],
};
