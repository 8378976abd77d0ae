import { ADMIN } from '@haulyard/core/accounts/roles';
import Building from 'lucide-react-native/icons/building';
import Container from 'lucide-react-native/icons/container';
import ListChecks from 'lucide-react-native/icons/list-checks';
import Percent from 'lucide-react-native/icons/percent';
import { type Feature, load } from '../navigation/feature';

export const company: Feature = {
  screens: [
    {
      path: '/settings/company',
      roles: ADMIN,
      component: load(() => import('./SettingsScreens'), 'CompanySettingsScreen'),
      entry: {
        label: 'Company',
        icon: Building,
        place: 'Settings',
        order: 10,
        description: 'Name, logo, contact details, yard and time zone',
      },
    },
    {
      path: '/settings/containers',
      roles: ADMIN,
      component: load(() => import('./SettingsScreens'), 'HaulingSettingsScreen'),
      entry: {
        label: 'Sizes and materials',
        icon: Container,
        place: 'Settings',
        order: 20,
        description: 'What you haul, what counts as diverted, units and stop times',
      },
    },
    {
      path: '/settings/invoicing',
      roles: ADMIN,
      component: load(() => import('./SettingsScreens'), 'InvoicingSettingsScreen'),
      entry: {
        label: 'Tax and terms',
        icon: Percent,
        place: 'Settings',
        order: 30,
        description: 'Your usual tax rate and payment terms, and auto-send',
      },
    },
    {
      path: '/set-up',
      roles: ADMIN,
      component: load(() => import('./SetUpScreen'), 'SetUpScreen'),
      entry: {
        label: 'Set-up checklist',
        icon: ListChecks,
        place: 'Settings',
        order: 990,
        description: 'The five steps to your first haul',
      },
    },
  ],
  extras: [
    { roles: ADMIN, slot: 'sidebar', component: load(() => import('./SetUpReminder'), 'SetUpReminder') },
  ],
};
