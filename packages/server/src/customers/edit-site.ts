import type { ParsedInputOf } from '@haulyard/core/contract/endpoint';
import { invalid } from '@haulyard/core/contract/errors';
import type { customersApi, Site } from '@haulyard/core/customers/api';
import { siteName } from '@haulyard/core/customers/site';
import { resolveAlert } from '../alerts/alerts';
import { audit, auditEdit } from '../audit/audit';
import { deleteUnused, editRecord, verbOf } from '../database/records';
import type { Work } from '../runtime/work';
import { announceSite } from './announce-site';
import { checkIdle } from './check-idle';

export async function updateSite(
  work: Work,
  { id, version, ...edit }: ParsedInputOf<typeof customersApi.updateSite>,
): Promise<Site> {
  const { before, after } = await editRecord(work, 'sites', { id, version }, edit);
  const { customerId } = after;
  if (edit.archived) await checkIdle(work, siteName(after), 'siteId', id);
  const moved = after.address !== before.address || after.lat !== before.lat || after.lon !== before.lon;
  if (moved && work.actor?.role === 'customer') await checkNeverServed(work, id);
  if (moved) await announceSite(work, after);
  await auditEdit(
    work,
    'customers',
    customerId,
    `${verbOf(before, after)} the site ${siteName(after)}`,
    before,
    edit,
  );
  work.changed('customers', customerId, { customerId });
  // A stop shows its site's address and notes.
  work.changed('orders', undefined, { customerId, roles: ['driver'] });
  return after;
}

/** Moving a site moves its containers and its history with it, which is for the office to decide. */
async function checkNeverServed(work: Work, siteId: string): Promise<void> {
  if (
    await work.db.selectFrom('orders').select('id').where('siteId', '=', siteId).limit(1).executeTakeFirst()
  )
    throw invalid(
      'address',
      `This site has orders. Add a new site, or ask ${work.company.name} to correct this one.`,
    );
}

export async function deleteSite(work: Work, { id }: { id: string }): Promise<void> {
  const { customerId, ...site } = await deleteUnused(work, 'sites', id);
  await resolveAlert(work, 'newSite', id);
  await audit(work, 'customers', customerId, `Deleted the site ${siteName(site)}`);
  work.changed('customers', customerId, { customerId });
}
