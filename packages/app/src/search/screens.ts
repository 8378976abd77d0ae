import { OFFICE } from '@haulyard/core/accounts/roles';
import { type Feature, load } from '../navigation/feature';

const openers = () => import('./SearchOpeners');

export const search: Feature = {
  screens: [],
  extras: [
    { roles: OFFICE, slot: 'root', component: load(openers, 'SearchHost') },
    { roles: OFFICE, slot: 'sidebar', component: load(openers, 'SidebarSearch') },
    { roles: OFFICE, slot: 'header', component: load(openers, 'HeaderSearch') },
  ],
};
