import type { Work } from '../runtime/work';
import type { CompanyRow } from './columns';

export interface CounterTables {
  counters: CompanyRow & { name: string; value: number };
}

/** The first of `howMany` new numbers, counting from 1001. The row stays locked until the commit, so none is skipped. */
export async function nextNumber(work: Work, name: string, howMany = 1): Promise<number> {
  const { value } = await work.db
    .insertInto('counters')
    .values({ name, value: 1000 + howMany })
    .onConflict((conflict) =>
      conflict
        .columns(['companyId', 'name'])
        .doUpdateSet((eb) => ({ value: eb('counters.value', '+', howMany) })),
    )
    .returning('value')
    .executeTakeFirstOrThrow();
  return value - howMany + 1;
}
