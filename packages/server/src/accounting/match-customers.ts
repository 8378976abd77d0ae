import type { accountingApi } from '@haulyard/core/accounting/api';
import type { OutputOf, ParsedInputOf } from '@haulyard/core/contract/endpoint';
import { conflict, invalid } from '@haulyard/core/contract/errors';
import { audit } from '../audit/audit';
import { toCsv } from '../exports/csv';
import { syncNow } from './problems';
import { linkCustomer } from './push-customer';
import { queueSync } from './queue';
import { quoted } from './quickbooks/client';
import type { Address, Entities } from './quickbooks/entities';
import { saveSync, type Session } from './session';

type Remote = Entities['Customer'];
type Named = { id: string; name: string };

/** A customer matches the one that was chosen for them, or else the one of the same name. Jobs follow their customer. */
async function compare({
  books,
  transact,
}: Session): Promise<{ matched: number; onlyHere: Named[]; onlyThere: Remote[] }> {
  const theirs = await books.query('Customer');
  const ours = await transact(({ db }) =>
    db
      .selectFrom('customers')
      .select(['id', 'name', 'accountingRef', 'archived'])
      .orderBy('sortName')
      .execute(),
  );
  const idsByName = new Map(theirs.map(({ Id, DisplayName }) => [DisplayName.toLowerCase(), Id]));
  const matchOf = ({ accountingRef, name }: (typeof ours)[number]): string | undefined =>
    accountingRef ?? idsByName.get(name.toLowerCase());
  const taken = new Set(ours.flatMap((customer) => matchOf(customer) ?? []));
  const topOf = ({ FullyQualifiedName }: Remote): string =>
    idsByName.get(FullyQualifiedName.split(':')[0]!.toLowerCase()) ?? '';
  return {
    matched: ours.filter(matchOf).length,
    onlyHere: ours.filter((customer) => !customer.archived && !matchOf(customer)),
    onlyThere: theirs.filter((remote) => !taken.has(remote.Id) && !taken.has(topOf(remote))),
  };
}

export async function compareCustomers(
  session: Session,
): Promise<OutputOf<typeof accountingApi.compareCustomers>> {
  const { onlyThere, ...rest } = await compare(session);
  return { ...rest, onlyThere: onlyThere.filter(({ ParentRef }) => !ParentRef).length };
}

function addressOf({
  Line1,
  Line2,
  Line3,
  Line4,
  Line5,
  City,
  CountrySubDivisionCode = '',
  PostalCode = '',
}: Address = {}): string {
  return [Line1, Line2, Line3, Line4, Line5, City, `${CountrySubDivisionCode} ${PostalCode}`.trim()]
    .filter(Boolean)
    .join('\n');
}

/** The customers that only QuickBooks has, as a file for the importer. */
export async function customersOnlyThere(session: Session): Promise<Buffer> {
  const { onlyThere } = await compare(session);
  if (onlyThere.length === 0) throw conflict("All of QuickBooks' customers are already here.");
  const rows = onlyThere.map((remote) => {
    const [billing, shipping] = [remote.BillAddr, remote.ShipAddr].map(addressOf);
    return [
      remote.FullyQualifiedName,
      remote.PrimaryEmailAddr?.Address,
      remote.PrimaryPhone?.FreeFormNumber,
      billing,
      // QuickBooks copies the billing address here unless told otherwise.
      shipping === billing ? '' : shipping,
      remote.SalesTermRef?.name,
      remote.ParentRef ? '' : remote.BalanceWithJobs,
    ];
  });
  return Buffer.from(
    toCsv([
      ['Customer', 'Email', 'Phone', 'Billing address', 'Site address', 'Terms', 'Open balance'],
      ...rows,
    ]),
  );
}

export async function findCustomers({ books }: Session, { search }: { search: string }): Promise<Named[]> {
  const found = await books.query('Customer', search && `DisplayName like ${quoted(`%${search}%`)}`, 50);
  return found.map(({ Id, FullyQualifiedName }) => ({ id: Id, name: FullyQualifiedName }));
}

export async function chooseMatch(
  { books, transact }: Session,
  { id, remoteId, name }: ParsedInputOf<typeof accountingApi.linkCustomer>,
): Promise<void> {
  const remote = remoteId ? await books.read('Customer', remoteId) : undefined;
  if (remoteId && !remote?.Active)
    throw invalid('remoteId', 'QuickBooks has no such customer, or they are inactive');
  await transact(async (work) => {
    if (remote) await linkCustomer(work, id, remote.Id);
    else await saveSync(work, { kind: 'customer', recordId: id }, { name });
    await audit(work, 'customers', id, `Chose “${remote?.DisplayName ?? name}” as their name in QuickBooks`);
    work.changed('customers', id);
    await queueSync(work, 'customer', [id]);
    const failed = await work.db
      .selectFrom('accountingSyncs')
      .leftJoin('invoices', 'invoices.id', 'recordId')
      .leftJoin('payments', 'payments.id', 'recordId')
      .select('recordId')
      .where('state', '=', 'error')
      .where((eb) => eb.or({ 'invoices.customerId': id, 'payments.customerId': id }))
      .execute();
    for (const record of failed) await syncNow(work, record);
  });
}
