import { ADMIN, OFFICE, SIGNED_IN } from '@haulyard/core/accounts/roles';
import Menu from 'lucide-react-native/icons/menu';
import Plug from 'lucide-react-native/icons/plug';
import Settings from 'lucide-react-native/icons/settings';
import type { Feature } from './feature';
import { IntegrationsScreen, MoreScreen, NotFoundScreen, SettingsScreen } from './IndexScreens';
import { NOT_FOUND } from './sitemap';

export const shell: Feature = {
  screens: [
    {
      path: '/more',
      roles: OFFICE,
      component: MoreScreen,
      entry: { label: 'More', icon: Menu, order: 1000, tab: true },
    },
    {
      path: '/integrations',
      roles: ADMIN,
      component: IntegrationsScreen,
      entry: { label: 'Integrations', icon: Plug, order: 450, place: 'Company' },
    },
    {
      path: '/settings',
      roles: ADMIN,
      component: SettingsScreen,
      entry: { label: 'Settings', icon: Settings, order: 490, place: 'Company' },
    },
    { path: NOT_FOUND, roles: SIGNED_IN, component: NotFoundScreen },
  ],
};
