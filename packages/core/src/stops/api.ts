import { z } from 'zod';
import { OFFICE } from '../accounts/roles';
import { endpoint } from '../contract/endpoint';
import { Instant, Nothing, ref, Version } from '../contract/fields';
import { TicketEntry } from '../tickets/ticket';
import { Completion, Failure } from './report';

const onOrder = { id: ref('orders'), at: Instant.optional() };

/** The office's way to record a stop on a driver's behalf. */
export const stopsApi = {
  complete: endpoint({
    method: 'POST',
    path: '/api/orders/:id/complete',
    summary: "Complete an order on a driver's behalf",
    access: OFFICE,
    input: Completion.extend(onOrder),
    output: Nothing,
  }),
  fail: endpoint({
    method: 'POST',
    path: '/api/orders/:id/fail',
    summary: "Record a failed stop on a driver's behalf",
    access: OFFICE,
    input: Failure.extend(onOrder),
    output: Nothing,
  }),
  correct: endpoint({
    method: 'PATCH',
    path: '/api/orders/:id/report',
    summary: "Correct a completed order's containers, extra items, photos or notes",
    access: OFFICE,
    input: Completion.omit({ material: true, signatureId: true, ticket: true }).extend({
      id: ref('orders'),
      /** The order's. */
      version: Version.optional(),
    }),
    output: Nothing,
  }),
  saveTicket: endpoint({
    method: 'PUT',
    path: '/api/orders/:id/ticket',
    summary: "Add or correct an order's scale ticket",
    access: OFFICE,
    input: z.object({
      ...onOrder,
      ticket: TicketEntry,
      /** Null says that the caller saw no ticket yet. */
      version: Version.nullish(),
    }),
    output: Nothing,
  }),
};
