import { DRIVER, OFFICE } from '@haulyard/core/accounts/roles';
import ClipboardCheck from 'lucide-react-native/icons/clipboard-check';
import { type Feature, load } from '../navigation/feature';

export const inspections: Feature = {
  screens: [
    {
      path: '/inspections',
      roles: OFFICE,
      component: load(() => import('./InspectionsScreen'), 'InspectionsScreen'),
      entry: { label: 'Inspections', icon: ClipboardCheck, place: 'Work', order: 260 },
    },
    {
      path: '/inspections/:id',
      roles: OFFICE,
      panel: true,
      component: load(() => import('./InspectionScreen'), 'InspectionScreen'),
    },
    {
      path: '/inspect/:kind',
      roles: DRIVER,
      component: load(() => import('./InspectScreen'), 'InspectScreen'),
    },
  ],
};
