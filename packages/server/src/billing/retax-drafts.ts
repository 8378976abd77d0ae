import { enqueue, type Job } from '../jobs/job';
import { inCompany, type Work } from '../runtime/work';
import { lockDrafts, refreshDraft } from './drafts';

/** Drafts show the tax that they would be issued with, so they follow a new rate or exemption. */
export function taxChanged(work: Work): Promise<void> {
  return enqueue(work, retaxDrafts, {}, { key: 'all' });
}

export const retaxDrafts: Job<object> = {
  name: 'retaxDrafts',
  attempts: 3,
  async run({ services, companyId }) {
    const drafts = await inCompany(services, companyId, ({ db }) =>
      db.selectFrom('invoices').select(['id', 'customerId']).where('status', '=', 'draft').execute(),
    );
    for (const draft of drafts) {
      await inCompany(services, companyId, async (work) => {
        for (const standing of await lockDrafts(work, [draft])) await refreshDraft(work, standing);
      });
    }
  },
};
