import { CustomerName } from '@haulyard/core/accounting/settings';
import type { Work } from '../runtime/work';
import { quoted } from './quickbooks/client';
import type { Address, Entities, Ref } from './quickbooks/entities';
import { CODES, isFault, NeedsPerson } from './quickbooks/faults';
import { saveSync, type Session } from './session';
import type { SyncRow } from './tables';

type Fields = Pick<Entities['Customer'], 'DisplayName' | 'PrimaryEmailAddr' | 'PrimaryPhone' | 'BillAddr'>;

/** Every part is sent, the empty ones too, so that none is left over from an earlier address. */
function addressFrom(text: string): Address {
  const lines = text.split(/\s*[\n,]\s*/);
  const [, state = '', code = ''] =
    (lines.length > 2 && /^([A-Z]{2,3})(?: ([A-Z\d -]{3,10}))?$/.exec(lines.at(-1)!)) || [];
  const [City = ''] = state ? lines.splice(-2) : [];
  const [Line1, ...rest] = lines;
  return { Line1, Line2: rest.join(', '), City, CountrySubDivisionCode: state, PostalCode: code };
}

async function ours(
  { db }: Work,
  id: string,
): Promise<{ remoteId: string | null; fields: Fields } | undefined> {
  const customer = await db
    .selectFrom('customers')
    .leftJoin('accountingSyncs as sync', 'sync.recordId', 'customers.id')
    .select([
      'customers.name',
      'sync.name as chosenName',
      'billingEmail',
      'billingAddress',
      'phone',
      'accountingRef',
    ])
    .where('customers.id', '=', id)
    .executeTakeFirst();
  if (!customer) return undefined;
  const { name, chosenName, billingEmail, billingAddress, phone } = customer;
  const fields: Fields = {
    DisplayName: chosenName ?? name,
    ...(billingEmail && { PrimaryEmailAddr: { Address: billingEmail } }),
    ...(phone && { PrimaryPhone: { FreeFormNumber: phone.slice(0, 30) } }),
    ...(billingAddress && { BillAddr: addressFrom(billingAddress) }),
  };
  return { remoteId: customer.accountingRef, fields };
}

/** What QuickBooks knows of them stays as it is. Only what changes here from now on is sent. */
export async function linkCustomer(work: Work, id: string, remoteId: string): Promise<void> {
  await work.db.updateTable('customers').set({ accountingRef: remoteId }).where('id', '=', id).execute();
  await saveSync(
    work,
    { kind: 'customer', recordId: id },
    { sent: JSON.stringify((await ours(work, id))?.fields ?? {}) },
  );
}

function checkName({ DisplayName }: Fields): void {
  const fault = CustomerName.safeParse(DisplayName).error?.issues[0]!.message;
  if (fault)
    throw new NeedsPerson(
      `${fault}. Choose the name that “${DisplayName}” gets there, or a customer to match.`,
      'customer',
    );
}

const explainClash =
  ({ DisplayName }: Fields) =>
  (error: unknown): never => {
    if (!isFault(error, CODES.nameTaken)) throw error;
    throw new NeedsPerson(
      `A vendor, an employee or another customer in QuickBooks is already named “${DisplayName}”. Choose another name there, or a customer to match.`,
      'customer',
    );
  };

/** The customer in QuickBooks: the one matched before, the one of the same name, or else a new one. */
export async function customerRef({ books, transact }: Session, id: string): Promise<Ref> {
  const { remoteId, fields } = (await transact((work) => ours(work, id)))!;
  if (remoteId) return { value: remoteId };
  checkName(fields);
  const name = fields.DisplayName;
  // Names are unique there, so this also finds one whose create went unanswered.
  const [namesake] = await books.query(
    'Customer',
    `DisplayName = ${quoted(name)} and Active in (true, false)`,
  );
  if (namesake && !namesake.Active)
    throw new NeedsPerson(
      `“${name}” is inactive in QuickBooks. Make them active there and retry, or choose another name.`,
      'customer',
    );
  const { Id } = namesake ?? (await books.write('Customer', fields).catch(explainClash(fields)));
  await transact(async (work) => {
    const others = work.db.selectFrom('customers').select('id').where('id', '!=', id);
    if (await others.where('accountingRef', '=', Id).executeTakeFirst())
      throw new NeedsPerson(
        `Another of your customers is already “${name}” in QuickBooks. Choose another name, or match both to it.`,
        'customer',
      );
    await linkCustomer(work, id, Id);
  });
  return { value: Id };
}

export async function pushCustomer(session: Session, row: SyncRow): Promise<void> {
  const { books, transact } = session;
  const customer = await transact((work) => ours(work, row.recordId));
  if (!customer) return;
  const { remoteId, fields } = customer;
  if (!remoteId) return void (await customerRef(session, row.recordId));

  const before = JSON.parse(row.sent ?? '{}') as Record<string, unknown>;
  const changes = Object.entries(fields).filter(
    ([field, value]) => JSON.stringify(value) !== JSON.stringify(before[field]),
  );
  if (changes.length === 0) return;
  const remote = await books.read('Customer', remoteId);
  if (!remote?.Active)
    throw new NeedsPerson(
      `“${fields.DisplayName}” was merged or made inactive in QuickBooks. Choose a customer to match.`,
      'customer',
    );
  if (before.DisplayName !== fields.DisplayName) checkName(fields);
  await books
    .update('Customer', remote, { ...Object.fromEntries(changes), sparse: true })
    .catch(explainClash(fields));
  await transact((work) => saveSync(work, row, { sent: JSON.stringify(fields) }));
}
