import { z } from 'zod';
import { ContainerCode } from '../containers/api';
import { Decimal, Id, Instant, optionalText, ref, text } from '../contract/fields';
import { TicketEntry } from '../tickets/ticket';

export const Extra = z.object({ itemId: Id, quantity: Decimal });
export type Extra = z.infer<typeof Extra>;

/** "2 × Mattress, 1 × Tire". */
export function extrasInWords(
  extras: readonly Extra[],
  items: readonly { id: string; name: string }[],
): string {
  return extras
    .map(({ itemId, quantity }) => `${quantity} × ${items.find(({ id }) => id === itemId)?.name ?? 'Item'}`)
    .sort()
    .join(', ');
}

export const MAX_PHOTOS = 20;

const Evidence = z.object({
  photoIds: z.array(ref('files')).max(MAX_PHOTOS).optional(),
  notes: optionalText(2000).optional(),
});

/** What was done at a stop. A collected load with no ticket waits for one. */
export const Completion = Evidence.extend({
  droppedCode: ContainerCode.nullish(),
  collectedCode: ContainerCode.nullish(),
  material: text(60).optional(),
  signatureId: ref('files').nullish(),
  extras: z.array(Extra).max(30).optional(),
  ticket: TicketEntry.nullish(),
});
export type Completion = z.infer<typeof Completion>;

export const Failure = Evidence.extend({ failReason: text(300) });
export type Failure = z.infer<typeof Failure>;

/** Only an accepted report moves containers, bills and counts. A held one waits for dispatch. */
export const Standing = z.enum(['accepted', 'held', 'duplicate', 'dismissed']);
export type Standing = z.infer<typeof Standing>;

export const StopResult = z.object({
  id: Id,
  orderId: Id,
  outcome: z.enum(['completed', 'failed']),
  standing: Standing,
  completedAt: Instant,
  byName: z.string().nullable(),
  droppedCode: z.string().nullable(),
  collectedCode: z.string().nullable(),
  material: z.string(),
  photoIds: z.array(Id),
  photoUrls: z.array(z.string()),
  signatureId: Id.nullable(),
  extras: z.array(Extra),
  notes: z.string(),
  failReason: z.string().nullable(),
  awaitsTicket: z.boolean(),
  netTons: z.string().nullable(),
  disposalSite: z.string().nullable(),
});
export type StopResult = z.infer<typeof StopResult>;
