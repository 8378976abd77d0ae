import { z } from 'zod';
import { OFFICE } from '../accounts/roles';
import { endpoint } from '../contract/endpoint';
import { Id, Instant, Nothing, pageInput, pageOf, ref } from '../contract/fields';
import { OpenHaul } from '../sensors/api';
import { AlertKind } from './kinds';

export const Alert = z.object({
  id: Id,
  kind: AlertKind,
  subjectId: Id,
  title: z.string(),
  detail: z.string(),
  link: z.string(),
  raisedAt: Instant,
  resolvedAt: Instant.nullable(),
});
export type Alert = z.infer<typeof Alert>;

export const ListedAlert = Alert.extend({
  /** It is about a full container on a site, with no haul booked. */
  canOrder: z.boolean(),
  haul: OpenHaul.nullable(),
});
export type ListedAlert = z.infer<typeof ListedAlert>;

export const alertsApi = {
  list: endpoint({
    method: 'GET',
    path: '/api/alerts',
    summary: 'List the open alerts, or the closed ones, newest first',
    access: OFFICE,
    topics: ['alerts', 'containers', 'orders'],
    input: z.object({ closed: z.boolean().default(false), ...pageInput }),
    output: pageOf(ListedAlert),
  }),
  summary: endpoint({
    method: 'GET',
    path: '/api/alerts/summary',
    summary: 'Count the open alerts',
    access: OFFICE,
    topics: ['alerts'],
    input: Nothing,
    output: z.object({ open: z.int() }),
  }),
  dismiss: endpoint({
    method: 'POST',
    path: '/api/alerts/dismiss',
    summary: 'Close alerts, leaving what they are about as it is',
    access: OFFICE,
    input: z.object({ ids: z.array(ref('alerts')).min(1).max(5000) }),
    output: Nothing,
  }),
};
