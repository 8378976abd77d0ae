import { SIGNED_IN } from '@haulyard/core/accounts/roles';
import { type Feature, load } from '../navigation/feature';

export const operations: Feature = {
  screens: [],
  extras: [{ roles: SIGNED_IN, slot: 'root', component: load(() => import('./Monitoring'), 'Monitoring') }],
};
