import { SIGNED_IN } from '@haulyard/core/accounts/roles';
import { type Feature, load } from '../navigation/feature';

export const outbox: Feature = {
  screens: [
    { path: '/outbox', roles: SIGNED_IN, component: load(() => import('./OutboxScreen'), 'OutboxScreen') },
  ],
  extras: [{ roles: SIGNED_IN, slot: 'root', component: load(() => import('./Sender'), 'Sender') }],
};
