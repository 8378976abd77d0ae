import type { invoicesApi } from '@haulyard/core/billing/api';
import { invoiceTitle } from '@haulyard/core/billing/invoice';
import { lacksFact } from '@haulyard/core/billing/work-charges';
import type { OutputOf, ParsedInputOf } from '@haulyard/core/contract/endpoint';
import { conflict } from '@haulyard/core/contract/errors';
import { audit } from '../audit/audit';
import type { Work } from '../runtime/work';
import { type Draft, lockDrafts, refreshDraft } from './drafts';
import { draftToChange } from './edit-draft';
import { issueDraft } from './issue';

const NOTHING_TO_BILL = 'An invoice must come to more than zero.';

async function issueAndLog(work: Work, draft: Draft, send: boolean): Promise<void> {
  const invoice = await issueDraft(work, draft, { send });
  await audit(work, 'invoices', invoice.id, `Issued ${invoiceTitle(invoice)}`);
}

export async function issueInvoice(
  work: Work,
  { id, version, send }: ParsedInputOf<typeof invoicesApi.issue>,
): Promise<void> {
  const draft = await refreshDraft(work, await draftToChange(work, id, version));
  if (draft.total <= 0) throw conflict(NOTHING_TO_BILL);
  await issueAndLog(work, draft, send);
}

export async function issueMany(
  work: Work,
  { ids }: { ids: string[] },
): Promise<OutputOf<typeof invoicesApi.issueMany>> {
  const chosen = await work.db
    .selectFrom('invoices')
    .select(['id', 'customerId'])
    .where('id', 'in', ids)
    .orderBy('position')
    .execute();
  const standing = await lockDrafts(work, chosen);
  const skipped = [];
  for (const one of chosen) {
    const draft = standing.includes(one) ? await refreshDraft(work, one) : null;
    const reason = draft ? obstacleTo(draft) : 'It is already issued.';
    if (reason) skipped.push({ id: one.id, reason });
    else await issueAndLog(work, draft!, true);
  }
  return { issued: chosen.length - skipped.length, skipped };
}

function obstacleTo({ reviews, total }: Draft): string | undefined {
  const missing = reviews.find(lacksFact);
  return missing?.message ?? (total > 0 ? undefined : NOTHING_TO_BILL);
}
