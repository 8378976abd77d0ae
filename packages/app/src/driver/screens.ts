import { DRIVER, OFFICE } from '@haulyard/core/accounts/roles';
import CircleUser from 'lucide-react-native/icons/circle-user';
import Route from 'lucide-react-native/icons/route';
import { type Feature, load } from '../navigation/feature';

const roles = DRIVER;

export const driver: Feature = {
  screens: [
    {
      path: '/route',
      roles,
      component: load(() => import('./RouteScreen'), 'RouteScreen'),
      entry: { label: 'Route', icon: Route, tab: true, order: 10 },
    },
    {
      path: '/profile',
      roles,
      component: load(() => import('./ProfileScreen'), 'ProfileScreen'),
      entry: { label: 'Profile', icon: CircleUser, tab: true, order: 30 },
    },
    { path: '/shift', roles, component: load(() => import('./ShiftScreen'), 'ShiftScreen') },
    { path: '/stops/:id', roles, component: load(() => import('./StopScreen'), 'StopScreen') },
    {
      path: '/stops/:id/complete',
      roles,
      component: load(() => import('./CompleteScreen'), 'CompleteScreen'),
    },
    { path: '/stops/:id/skip', roles, component: load(() => import('./ReasonScreens'), 'SkipScreen') },
    { path: '/stops/:id/fail', roles, component: load(() => import('./ReasonScreens'), 'FailScreen') },
    { path: '/loads/:id', roles, component: load(() => import('./TicketScreen'), 'TicketScreen') },
    {
      path: '/held-reports',
      roles: OFFICE,
      panel: true,
      parent: '/dispatch',
      component: load(() => import('./HeldReportsScreen'), 'HeldReportsScreen'),
    },
  ],
  extras: [
    { roles, slot: 'root', component: load(() => import('./OnDuty'), 'OnDuty') },
    { roles, slot: 'header', component: load(() => import('./QueuedCount'), 'QueuedCount') },
    { roles, slot: 'banner', component: load(() => import('./Notices'), 'Notices') },
    {
      roles: OFFICE,
      slot: 'sidebar',
      component: load(() => import('./HeldReportsScreen'), 'HeldReportsLink'),
    },
  ],
};
