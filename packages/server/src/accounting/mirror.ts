import { formatFor } from '@haulyard/core/company/format';
import { fingerprint, randomToken } from '../runtime/secrets';
import type { Entities, Transaction } from './quickbooks/entities';
import { Fault, NeedsPerson } from './quickbooks/faults';
import { saveSync, type Session } from './session';
import type { SyncRow } from './tables';

/** One of our records, as QuickBooks should have it. */
export interface Mirrored<Name extends 'Invoice' | 'CreditMemo' | 'Payment'> {
  entity: Name;
  total: number;
  /** Null once it counts for nothing. */
  fields: Partial<Entities[Name]> | null;
  /** Looks for it there, when its id is not known. */
  find(): Promise<Entities[Name] | undefined>;
}

/** QuickBooks has no field for another program's id, so the private note carries it. */
export function markOf(recordId: string): string {
  return `Haulyard ${recordId}`;
}

export function isMarked({ PrivateNote = '' }: Transaction): boolean {
  return /Haulyard [\da-f-]{36}/.test(PrivateNote);
}

/** Creates, changes or strikes out QuickBooks' copy, once however often it runs, and then compares the totals. */
export async function mirror<Name extends 'Invoice' | 'CreditMemo' | 'Payment'>(
  session: Session,
  row: SyncRow,
  record: Mirrored<Name>,
): Promise<void> {
  const { books, transact } = session;
  const { entity, fields } = record;
  const save = (edit: Partial<SyncRow>): Promise<void> => transact((work) => saveSync(work, row, edit));
  // An unanswered create may have been saved, and how long QuickBooks remembers a request id is not documented.
  let remote: Transaction | undefined = row.remoteId
    ? await books.read(entity, row.remoteId)
    : row.requestSeed
      ? await record.find()
      : undefined;

  if (!fields) {
    if (remote && !isVoided(remote)) await books.strikeOut(entity, remote);
    return save({ requestSeed: null, sent: null, remoteId: entity === 'Invoice' ? remote?.Id : null });
  }
  if (row.remoteId && row.sent && !remote)
    throw new NeedsPerson('It was deleted in QuickBooks. Send it again, or undo it here too.', 'resend');

  const sent = JSON.stringify(fields);
  if (!remote) {
    const requestSeed = row.requestSeed ?? randomToken();
    await save({ requestSeed, sent, remoteId: null });
    remote = await books
      .write(entity, fields, { requestid: fingerprint(requestSeed + sent) })
      .catch(async (error: unknown) => {
        // The same request id would only get the same refusal.
        if (error instanceof Fault) await save({ requestSeed: randomToken() });
        throw error;
      });
  } else if (sent !== row.sent) remote = await books.update(entity, remote, { ...fields, sparse: true });
  await save({ remoteId: remote.Id, requestSeed: null, sent });
  compareTotals(session, record.total, session.toMinor(remote.TotalAmt));
}

function isVoided({ TotalAmt, Line = [] }: Transaction): boolean {
  return TotalAmt === 0 && Line.every(({ Amount }) => !Amount);
}

function compareTotals({ company }: Session, ours: number, theirs: number): void {
  if (ours === theirs) return;
  const { money } = formatFor(company);
  throw new NeedsPerson(
    `QuickBooks has ${money(theirs)} and Haulyard has ${money(ours)}, a difference of ${money(Math.abs(theirs - ours))}. ` +
      'It was edited there, or its tax was worked out differently. Correct it there and retry, or send it again.',
    'resend',
  );
}
