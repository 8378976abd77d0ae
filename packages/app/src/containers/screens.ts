import { OFFICE } from '@haulyard/core/accounts/roles';
import Container from 'lucide-react-native/icons/container';
import { type Feature, load } from '../navigation/feature';

export const containers: Feature = {
  screens: [
    {
      path: '/containers',
      roles: OFFICE,
      component: load(() => import('./InventoryScreen'), 'InventoryScreen'),
      entry: { label: 'Inventory', icon: Container, place: 'Work', order: 250 },
    },
    {
      path: '/containers/:id',
      roles: OFFICE,
      panel: true,
      component: load(() => import('./ContainerScreen'), 'ContainerScreen'),
    },
  ],
};
