import { z } from 'zod';
import { OFFICE } from '../accounts/roles';
import { endpoint } from '../contract/endpoint';
import { Nothing, ref } from '../contract/fields';

export const dispatchApi = {
  assign: endpoint({
    method: 'POST',
    path: '/api/dispatch/assign',
    summary: "Put orders at the end of a truck's route, each on its own date",
    access: OFFICE,
    input: z.object({ orderIds: z.array(ref('orders')).min(1).max(500), truckId: ref('trucks') }),
    output: Nothing,
  }),
};
