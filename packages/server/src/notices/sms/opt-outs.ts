import type { Work } from '../../runtime/work';

export async function optedOutAmong({ db }: Work, phones: string[]): Promise<Set<string>> {
  if (phones.length === 0) return new Set();
  const rows = await db.selectFrom('smsOptOuts').select('phone').where('phone', 'in', phones).execute();
  return new Set(rows.map(({ phone }) => phone));
}

export async function setOptedOut(work: Work, phone: string, optedOut: boolean): Promise<void> {
  if (optedOut)
    await work.db
      .insertInto('smsOptOuts')
      .values({ phone })
      .onConflict((clash) => clash.doNothing())
      .execute();
  else await work.db.deleteFrom('smsOptOuts').where('phone', '=', phone).execute();
  work.changed('integrations');
}
