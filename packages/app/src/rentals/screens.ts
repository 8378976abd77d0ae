import { OFFICE } from '@haulyard/core/accounts/roles';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import { type Feature, load } from '../navigation/feature';

export const rentals: Feature = {
  screens: [
    {
      path: '/rentals',
      roles: OFFICE,
      component: load(() => import('./RentalsScreen'), 'RentalsScreen'),
      entry: { label: 'Rentals', icon: CalendarClock, place: 'Work', order: 220 },
    },
    {
      path: '/rentals/:id',
      roles: OFFICE,
      panel: true,
      component: load(() => import('./RentalScreen'), 'RentalScreen'),
    },
  ],
};
