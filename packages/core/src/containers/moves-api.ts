import { z } from 'zod';
import { OFFICE } from '../accounts/roles';
import { endpoint } from '../contract/endpoint';
import { Id, Instant, Nothing, pageInput, pageOf, ref, Version } from '../contract/fields';
import { ContainerStatus } from './api';

export const MoveKind = z.enum(['dropped', 'collected', 'tipped', 'corrected']);
export type MoveKind = z.infer<typeof MoveKind>;

export const ContainerMove = z.object({
  id: Id,
  containerId: Id,
  code: z.string(),
  kind: MoveKind,
  /** Where it was afterwards. */
  status: ContainerStatus,
  /** The site at which it was left, or from which it was collected. */
  site: z.object({ id: Id, label: z.string(), address: z.string(), customerName: z.string() }).nullable(),
  truckName: z.string().nullable(),
  orderId: Id.nullable(),
  orderNumber: z.int().nullable(),
  byName: z.string().nullable(),
  at: Instant,
  /** How it disagreed with the records. */
  mismatch: z.string().nullable(),
  settledAt: Instant.nullable(),
});
export type ContainerMove = z.infer<typeof ContainerMove>;

export const movesApi = {
  list: endpoint({
    method: 'GET',
    path: '/api/containers/:id/moves',
    summary: "List a container's moves, newest first",
    access: OFFICE,
    topics: ['containers'],
    input: z.object({ id: ref('containers'), ...pageInput }),
    output: pageOf(ContainerMove),
  }),
  correct: endpoint({
    method: 'POST',
    path: '/api/containers/:id/moves',
    summary: 'Record where a container really is, or that it is in maintenance',
    access: OFFICE,
    input: z.object({
      id: ref('containers'),
      version: Version.optional(),
      status: ContainerStatus,
      siteId: ref('sites').nullish(),
      truckId: ref('trucks').nullish(),
    }),
    output: Nothing,
  }),
  mismatches: endpoint({
    method: 'GET',
    path: '/api/container-mismatches',
    summary: 'List the moves that disagreed with the records and are not settled, newest first',
    access: OFFICE,
    topics: ['containers'],
    input: z.object(pageInput),
    output: pageOf(ContainerMove),
  }),
  settle: endpoint({
    method: 'POST',
    path: '/api/container-mismatches/:id/settle',
    summary: "Accept the driver's number, or with `actualId` name the container that it really was",
    access: OFFICE,
    input: z.object({ id: ref('container_moves'), actualId: ref('containers').optional() }),
    output: Nothing,
  }),
};
