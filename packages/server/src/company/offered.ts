import { invalid } from '@haulyard/core/contract/errors';
import { OPEN } from '@haulyard/core/orders/lifecycle';
import { sql } from 'kysely';
import { notEnded } from '../recurring/queries';
import type { Work } from '../runtime/work';

export function checkSize({ company: { sizes } }: Work, size: number): void {
  if (sizes.includes(size)) return;
  throw invalid(
    'size',
    sizes.length > 0
      ? `Choose one of the sizes on offer: ${sizes.join(', ')} yd.`
      : 'Add your container sizes in Settings first.',
  );
}

export function checkMaterial({ company: { materials } }: Work, material: string): void {
  if (!materials.includes(material))
    throw invalid('material', `Choose one of these materials: ${materials.join(', ')}.`);
}

/** Only what is on offer can be ordered, so a container of a withdrawn size or material could never be collected. */
export async function checkStillOffered<Choice extends string | number>(
  work: Work,
  list: 'sizes' | 'materials',
  before: Choice[],
  after = before,
): Promise<void> {
  const withdrawn = before.filter((choice) => !after.includes(choice));
  if (withdrawn.length === 0) return;
  const column = sql.ref(list === 'sizes' ? 'size' : 'material');
  const {
    rows: [used],
  } = await sql<{ choice: Choice; user: string }>`
    select * from (
      select ${column} as choice, 'a rental that is out' as "user" from rentals where status = 'active'
      union all select ${column}, 'order ' || number from orders where status = any(${OPEN})
      union all select ${column}, 'a recurring service' from recurring_services
      where ${notEnded(work)}
    ) as uses where choice = any(${withdrawn}) limit 1`.execute(work.db);
  if (used)
    throw invalid(
      list,
      `${used.choice}${list === 'sizes' ? ' yd' : ''} can't be removed while ${used.user} uses it.`,
    );
}
