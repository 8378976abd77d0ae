import type { NewSite, Site } from '@haulyard/core/customers/api';
import { audit } from '../audit/audit';
import type { Work } from '../runtime/work';
import { announceSite } from './announce-site';

export async function addSite(work: Work, fields: NewSite & { customerId: string }): Promise<Site> {
  const site = await work.db.insertInto('sites').values(fields).returningAll().executeTakeFirstOrThrow();
  await audit(work, 'customers', site.customerId, `Added the site ${site.label || site.address}`);
  await announceSite(work, site);
  work.changed('customers', site.customerId, { customerId: site.customerId });
  return site;
}
