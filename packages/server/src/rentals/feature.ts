import { rentalsApi } from '@haulyard/core/rentals/api';
import { route } from '../http/route';
import type { Feature } from '../runtime/feature';
import { countRentals, getRental, listRentals } from './queries';
import { updateRental } from './update-rental';

export const rentals: Feature = {
  routes: [
    route(rentalsApi.list, listRentals),
    route(rentalsApi.counts, countRentals),
    route(rentalsApi.get, getRental),
    route(rentalsApi.update, updateRental),
  ],
};
