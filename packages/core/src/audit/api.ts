import { z } from 'zod';
import { OFFICE } from '../accounts/roles';
import { endpoint } from '../contract/endpoint';
import { Id, Instant, Nothing, pageInput, pageOf, ref } from '../contract/fields';
import { Area } from './areas';

/** A field's change in words. A side is null where it has none that a person could read, such as an id. */
export const Change = z.object({ field: z.string(), from: z.string().nullable(), to: z.string().nullable() });
export type Change = z.infer<typeof Change>;

export const AuditEntry = z.object({
  id: z.int(),
  at: Instant,
  byName: z.string().nullable(),
  recordTable: z.string(),
  recordId: Id,
  summary: z.string(),
  changes: z.array(Change),
});
export type AuditEntry = z.infer<typeof AuditEntry>;

export const auditApi = {
  list: endpoint({
    method: 'GET',
    path: '/api/changes',
    summary: 'List who changed what, newest first. Only an admin gets users, integrations and settings',
    access: OFFICE,
    topics: ['changes'],
    input: z.object({
      /** Not a `ref`, since the record may be of any kind, or deleted. */
      recordId: Id.optional(),
      area: Area.optional(),
      userId: ref('users').optional(),
      ...pageInput,
    }),
    output: pageOf(AuditEntry),
  }),
  people: endpoint({
    method: 'GET',
    path: '/api/changes/people',
    summary: "List the staff's names, to filter the changes by",
    access: OFFICE,
    topics: ['users'],
    input: Nothing,
    output: z.array(z.object({ id: Id, name: z.string() })),
  }),
};
