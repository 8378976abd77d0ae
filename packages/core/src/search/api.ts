import { z } from 'zod';
import { OFFICE } from '../accounts/roles';
import { endpoint } from '../contract/endpoint';
import { text } from '../contract/fields';

/** In the order in which equally good hits are shown. */
export const HitKind = z.enum([
  'customers',
  'orders',
  'containers',
  'invoices',
  'tickets',
  'contacts',
  'sites',
]);
export type HitKind = z.infer<typeof HitKind>;

export const Hit = z.object({
  kind: HitKind,
  title: z.string(),
  detail: z.string(),
  /** The screen that shows it. */
  link: z.string(),
});
export type Hit = z.infer<typeof Hit>;

export const searchApi = {
  search: endpoint({
    method: 'GET',
    path: '/api/search',
    summary:
      'Find records by a name, address or phone, or by an order, PO, container, ticket or invoice number',
    access: OFFICE,
    input: z.object({ q: text(200) }),
    output: z.object({ hits: z.array(Hit) }),
  }),
};
