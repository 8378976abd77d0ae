import { rentalsApi } from '@haulyard/core/rentals/api';
import { route } from '../http/route';
import type { Feature } from '../runtime/feature';
import { addExistingRental } from './add-existing-rental';
import { countRentals, getRental, listRentals } from './queries';
import { deleteRental, updateRental } from './update-rental';

export const rentals: Feature = {
  routes: [
    route(rentalsApi.list, listRentals),
    route(rentalsApi.counts, countRentals),
    route(rentalsApi.get, getRental),
    route(rentalsApi.update, updateRental),
    route(rentalsApi.addExisting, addExistingRental),
    route(rentalsApi.remove, deleteRental),
  ],
};
