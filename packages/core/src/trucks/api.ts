import { z } from 'zod';
import { OFFICE, STAFF } from '../accounts/roles';
import { Size } from '../company/company';
import { endpoint } from '../contract/endpoint';
import { Id, Nothing, optionalText, ref, text, Version } from '../contract/fields';
import { TruckStatus } from '../fleet/status';

export const TruckFields = z.object({
  name: text(60),
  plate: optionalText(20),
  /** The usual driver. The board can name another for a day. */
  driverId: ref('users').nullable(),
  heightMeters: z
    .number('Enter a height')
    .min(1.5, 'That is too low for a truck')
    .max(6, 'That is too high for a truck'),
  weightKg: z
    .int('Enter a weight')
    .min(1000, 'That is too light for a truck')
    .max(80_000, 'That is too heavy for a truck'),
  /** The container sizes it can carry. Empty is all. */
  sizes: z.array(Size).max(30),
});
export const NewTruck = TruckFields.partial().required({ name: true });
export type NewTruck = z.infer<typeof NewTruck>;

export const Truck = TruckFields.extend({
  id: Id,
  companyId: Id,
  gpsSource: z.enum(['builtin', 'external']),
  externalDeviceId: z.string().nullable(),
  archived: z.boolean(),
  version: Version,
});
export type Truck = z.infer<typeof Truck>;

export const trucksApi = {
  list: endpoint({
    method: 'GET',
    path: '/api/trucks',
    summary: 'List the trucks',
    access: STAFF,
    topics: ['trucks'],
    input: Nothing,
    output: z.array(Truck.extend({ status: TruckStatus })),
  }),
  create: endpoint({
    method: 'POST',
    path: '/api/trucks',
    summary: 'Add a truck',
    access: OFFICE,
    input: NewTruck,
    output: Truck,
  }),
  update: endpoint({
    method: 'PATCH',
    path: '/api/trucks/:id',
    summary: 'Change, archive or restore a truck',
    access: OFFICE,
    input: TruckFields.extend({ archived: z.boolean(), version: Version })
      .partial()
      .extend({ id: ref('trucks') }),
    output: Truck,
  }),
  remove: endpoint({
    method: 'DELETE',
    path: '/api/trucks/:id',
    summary: 'Delete a truck that has done no work',
    access: OFFICE,
    input: z.object({ id: ref('trucks') }),
    output: Nothing,
  }),
};
