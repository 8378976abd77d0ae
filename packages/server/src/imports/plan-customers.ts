import { count, formatFor } from '@haulyard/core/company/format';
import {
  contactKey,
  type ListedContact,
  type ListedCustomer,
  readCustomers,
} from '@haulyard/core/imports/read-customers';
import type { Line } from '@haulyard/core/imports/report';
import { nameKey } from '@haulyard/core/imports/words';
import { sum } from '@haulyard/core/money/money';
import { sql } from 'kysely';
import { auditEdit } from '../audit/audit';
import { addOpeningBalances } from '../billing/opening-balance';
import { editRecord } from '../database/records';
import type { Work } from '../runtime/work';
import { type KnownCustomer, KnownCustomers } from './known-customers';
import { KnownSites } from './known-sites';
import { inBatches, insertAll, type Planner, type Step } from './plan';

/** A customer's details, each with the field that it is read from. */
const DETAILS = [
  ['billingEmail', 'email'],
  ['phone', 'phone'],
  ['billingAddress', 'address'],
  ['termsDays', 'terms'],
  ['notes', 'notes'],
] as const;

interface Books {
  customerId: string;
  opening: number | null;
  firstInvoiceOn: string | null;
}

export const planCustomers: Planner<'customers'> = async (work, sheet, progress, lookups) => {
  const { money } = formatFor(work.company);
  const { balanceDate = work.today } = sheet.settings;
  if (balanceDate > work.today) sheet.refuse("The balances' date is in the future.");
  const listed = readCustomers(sheet);
  const customers = await KnownCustomers.of(work);
  const sites = await KnownSites.of(work, lookups);
  const books = await booksByCustomer(work);
  const savedContacts = await work.db
    .selectFrom('contacts')
    .select(['customerId', 'name', 'email'])
    .execute();
  const contactKeys = new Set(savedContacts.map((contact) => contact.customerId + contactKey(contact)));

  const lines: Line[] = [];
  const edits: Step[] = [];
  const contacts: (ListedContact & { customerId: string })[] = [];
  const balances: { customerId: string; amount: number }[] = [];
  for (const [at, customer] of listed.entries()) {
    await progress(at / listed.length);
    const {
      row,
      openingBalance,
      contacts: theirContacts,
      sites: theirSites,
      siteRows,
      ...details
    } = customer;
    const saved = customers.find(row, customer.name);
    if (!row.sound) continue;
    const customerId = (saved ?? customers.add(details)).id;

    const edit = saved && blanksFilled(saved, customer);
    if (edit) edits.push(() => fillIn(work, saved, edit));
    const newContacts = theirContacts.filter((contact) => !contactKeys.has(customerId + contactKey(contact)));
    for (const contact of newContacts) contacts.push({ ...contact, customerId });
    const opens = openingBalance !== 0 && takesBalance(work, customer, balanceDate, books.get(customerId));
    if (opens) balances.push({ customerId, amount: openingBalance });
    const placed = [];
    for (const [nth, site] of theirSites.entries())
      placed.push(await sites.findOrAdd(siteRows[nth]!, customerId, site));

    const waiting = placed.filter(({ waits }) => waits).length;
    const changes = edit || opens || newContacts.length > 0 || placed.some(({ isNew }) => isNew);
    lines.push({
      row: row.number,
      verdict: !saved ? 'new' : changes ? 'updated' : 'unchanged',
      title: customer.name,
      detail: [
        customer.billingEmail,
        !saved && customer.taxExempt && 'Tax exempt',
        !saved && customer.archived && 'Archived',
        theirContacts.length > 0 && count(theirContacts.length, 'contact'),
        placed.length > waiting && count(placed.length - waiting, 'site'),
        waiting > 0 && count(waiting, 'site needs a pin', 'sites need a pin'),
      ]
        .filter(Boolean)
        .join(' · '),
      figure: opens ? money(openingBalance) : '',
    });
  }

  return {
    lines,
    totals: [
      ...sites.totals(),
      { label: 'Opening balances', value: money(sum(balances.map(({ amount }) => amount))) },
    ],
    steps: [
      ...customers.steps(work),
      ...edits,
      ...inBatches(contacts, (batch) => insertAll(work, 'contacts', batch)),
      ...sites.steps(),
      ...inBatches(balances, (batch) => addOpeningBalances(work, batch, balanceDate)),
    ],
  };
};

async function booksByCustomer({ db }: Work): Promise<Map<string, Books>> {
  const { rows } = await sql<Books>`
    select customer_id, (sum(total) filter (where kind = 'opening'))::bigint as opening,
      min(issued_on) filter (where kind = 'invoice') as first_invoice_on
    from invoices where status in ('sent', 'paid') group by customer_id`.execute(db);
  return new Map(rows.map((row) => [row.customerId, row]));
}

/** A file never replaces what the office has typed. */
function blanksFilled(saved: KnownCustomer, listed: ListedCustomer): Partial<KnownCustomer> | undefined {
  let edit: Partial<KnownCustomer> | undefined;
  for (const [name, field] of DETAILS) {
    const [ours, theirs] = [saved[name], listed[name]].map((value) => nameKey(String(value ?? '')));
    if (!theirs || ours === theirs) continue;
    if (ours)
      listed.row.note(field, `${saved.name} already has “${String(saved[name]).slice(0, 80)}”, which stays.`);
    else edit = { ...edit, [name]: listed[name] };
  }
  return edit;
}

async function fillIn(work: Work, { id, name }: KnownCustomer, edit: Partial<KnownCustomer>): Promise<void> {
  const { before } = await editRecord(work, 'customers', { id }, edit);
  await auditEdit(work, 'customers', id, `Imported details of ${name}`, before, edit);
}

/** Nobody may be asked twice for the same money. */
function takesBalance(
  { company }: Work,
  { row, name, openingBalance }: ListedCustomer,
  date: string,
  books?: Books,
): boolean {
  const format = formatFor(company);
  if (books?.opening != null) {
    if (books.opening !== openingBalance)
      row.note(
        'balance',
        `${name} already has an opening balance of ${format.money(books.opening)}, which stays. To replace it, void it first.`,
      );
    return false;
  }
  if (!books?.firstInvoiceOn || books.firstInvoiceOn > date) return true;
  row.note(
    'balance',
    `This balance is left out, since it may include what you have invoiced ${name} here. If it doesn't, date the balances before ${format.date(books.firstInvoiceOn)}.`,
  );
  return false;
}
