import { count } from '@haulyard/core/company/format';
import type { Container } from '@haulyard/core/containers/api';
import { invalid } from '@haulyard/core/contract/errors';
import { audit } from '../audit/audit';
import { checkSize } from '../company/offered';
import type { Work } from '../runtime/work';

export async function addContainers(
  work: Work,
  { size, codes }: { size: number; codes: string[] },
): Promise<Container[]> {
  checkSize(work, size);
  const taken = await work.db
    .selectFrom('containers')
    .select('code')
    .where('code', 'in', codes)
    .limit(5)
    .execute();
  if (taken.length > 0)
    throw invalid('codes', `Already in the inventory: ${taken.map(({ code }) => code).join(', ')}.`);
  const added = await work.db
    .insertInto('containers')
    .values([...new Set(codes)].map((code) => ({ code, size })))
    .returningAll()
    .execute();
  await audit(
    work,
    'containers',
    added[0]!.id,
    `Added ${count(added.length, 'container')} of ${size} yd, from ${codes[0]}`,
  );
  work.changed('containers', undefined, { roles: ['driver'] });
  return added;
}
