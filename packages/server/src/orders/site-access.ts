import type { SiteAccess } from '@haulyard/core/orders/api';
import { updateSite } from '../customers/edit-site';
import type { Work } from '../runtime/work';

/** Saves the contact and notes that were typed on an order to its site. */
export async function saveSiteAccess(work: Work, id: string, access: SiteAccess): Promise<void> {
  const site = await work.db.selectFrom('sites').selectAll().where('id', '=', id).executeTakeFirstOrThrow();
  if (Object.entries(access).some(([field, value]) => site[field as keyof SiteAccess] !== value))
    await updateSite(work, { id, ...access });
}
