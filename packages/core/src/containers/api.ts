import { z } from 'zod';
import { OFFICE } from '../accounts/roles';
import { Size } from '../company/company';
import { endpoint } from '../contract/endpoint';
import { Id, Instant, text, Version } from '../contract/fields';

export const ContainerStatus = z.enum(['inYard', 'deployed', 'inTransit', 'maintenance']);
export type ContainerStatus = z.infer<typeof ContainerStatus>;

/** The number painted on it. It is text, so 0017 keeps its zeros. */
export const ContainerCode = text(30).toUpperCase();

export const Container = z.object({
  id: Id,
  companyId: Id,
  code: z.string(),
  size: z.int(),
  status: ContainerStatus,
  siteId: Id.nullable(),
  truckId: Id.nullable(),
  /** Full, and not yet tipped. */
  loaded: z.boolean(),
  movedAt: Instant.nullable(),
  notes: z.string(),
  archived: z.boolean(),
  version: Version,
});
export type Container = z.infer<typeof Container>;

export const containersApi = {
  add: endpoint({
    method: 'POST',
    path: '/api/containers',
    summary: 'Add containers of one size to the yard',
    access: OFFICE,
    input: z.object({ size: Size, codes: z.array(ContainerCode).min(1).max(1000) }),
    output: z.array(Container),
  }),
};
