import { ADMIN } from '@haulyard/core/accounts/roles';
import Route from 'lucide-react-native/icons/route';
import { type Feature, load } from '../navigation/feature';

export const planner: Feature = {
  screens: [
    {
      path: '/settings/planning',
      roles: ADMIN,
      component: load(() => import('./PlanningSettingsScreen'), 'PlanningSettingsScreen'),
      entry: {
        label: 'Route planning',
        icon: Route,
        place: 'Settings',
        order: 25,
        description: 'The working day, and what an hour of a truck costs',
      },
    },
  ],
};
