import { Email, Phone } from '../contract/fields';
import { CustomerFields, SiteFields } from '../customers/api';
import { sum } from '../money/money';
import type { FieldName } from './fields';
import { type ListedSite, readAddress, readName, readSite } from './read-site';
import type { Row } from './row';
import type { Sheet } from './sheet';
import { nameKey, YES_OR_NO } from './words';

type CustomerRow = Row<FieldName<'customers'>>;

export interface ListedContact {
  name: string;
  email: string | null;
  phone: string;
}

export interface ListedCustomer {
  row: CustomerRow;
  name: string;
  billingEmail: string | null;
  billingAddress: string;
  phone: string;
  termsDays: number | null;
  taxExempt: boolean;
  archived: boolean;
  notes: string;
  openingBalance: number;
  contacts: ListedContact[];
  sites: ListedSite[];
  /** The row of each site. */
  siteRows: CustomerRow[];
}

/** One of a customer's rows: their own, or a job's. */
interface Entry {
  row: CustomerRow;
  name: string;
  job: string;
  isDeleted: boolean;
}

/** How QuickBooks Online marks a customer who is inactive. */
const DELETED = / \(deleted(-\d+)?\)$/i;
const FAX = /\bfax: ?[\d ()+.-]*/gi;

/** A homeowner has no other name, and at a firm this is the contact. */
function personIn(row: CustomerRow): string {
  const [first, last] = [row.text('firstName'), row.text('lastName')];
  return last.startsWith(`${first} `) ? last : `${first} ${last}`.trim();
}

/** Rows that share a name are one customer. */
export function readCustomers(sheet: Sheet<'customers'>): ListedCustomer[] {
  const byName = new Map<string, Entry[]>();
  for (const row of sheet.rows) {
    if (!personIn(row)) row.require('customer');
    const { name, job } = readName(row, personIn(row));
    const entry = { row, job, name: name.replace(DELETED, ''), isDeleted: DELETED.test(name) };
    const key = nameKey(entry.name);
    if (key && !byName.get(key)?.push(entry)) byName.set(key, [entry]);
  }
  return [...byName.values()].map((entries) =>
    customerOf(entries.sort((a, b) => Number(!!a.job) - Number(!!b.job))),
  );
}

function customerOf(entries: Entry[]): ListedCustomer {
  const { row: first, name } = entries[0]!;
  const rows = entries.map(({ row }) => row);
  const notes = new Set(
    rows.flatMap((row) => [
      row.text('notes'),
      ...(row.text('phone').match(FAX) ?? []).map((fax) => fax.trim()),
    ]),
  );
  // One odd phone number should not hold up a whole list, nor be lost.
  const keepAsNote = (row: CustomerRow, field: FieldName<'customers'>, what: string, text: string): [] => {
    row.note(field, `“${text.slice(0, 60)}” isn't ${what}, so it goes into the customer's notes.`);
    notes.add(`${row.remark(field, '').column}: ${text}`);
    return [];
  };
  const emails = (row: CustomerRow, field: 'email' | 'contactEmail'): string[] =>
    emailsIn(row.lines(field)).flatMap(
      (text) => Email.safeParse(text).data ?? keepAsNote(row, field, 'an email address', text),
    );
  const phones = (row: CustomerRow, field: 'phone' | 'contactPhone'): string[] =>
    phonesIn(row.lines(field)).flatMap(
      (text) => Phone.safeParse(text).data ?? keepAsNote(row, field, 'a phone number', text),
    );
  const terms = (row: CustomerRow): number | [] =>
    row.text('terms')
      ? (parseTerms(row.text('terms')) ?? keepAsNote(row, 'terms', 'a number of days', row.text('terms')))
      : [];

  const [billingEmail = null, ...otherEmails] = new Set(rows.flatMap((row) => emails(row, 'email')));
  const [phone = '', ...otherPhones] = new Set(rows.flatMap((row) => phones(row, 'phone')));
  const named = rows.flatMap((row) =>
    contactsOf(
      row.text('contactName', SiteFields.shape.contactName) ||
        (nameKey(personIn(row)) === nameKey(name) ? '' : personIn(row)),
      emails(row, 'contactEmail'),
      phones(row, 'contactPhone'),
    ),
  );
  const contacts = [...contactsOf('', otherEmails, []), ...contactsOf('', [], otherPhones), ...named];
  const [termsDays = null] = rows.flatMap(terms);
  const billingAddress = rows
    .map((row) => readAddress(row, ['address', 'city', 'state', 'zip'], [name]))
    .find(Boolean);
  // QuickBooks Desktop's own two codes are "Tax" and "Non".
  const taxCode = first.text('taxCode');
  if (!/^(tax|non|$)/i.test(taxCode)) keepAsNote(first, 'taxCode', 'Tax or Non', taxCode);
  const sites = entries.map((entry) => readSite(entry.row, entry));

  return {
    row: first,
    name,
    billingEmail,
    billingAddress: first.check('address', CustomerFields.shape.billingAddress, billingAddress ?? '') ?? '',
    phone,
    termsDays,
    taxExempt: first.word('taxExempt', YES_OR_NO) === 'yes' || /^non/i.test(taxCode),
    archived: entries.every(({ row, isDeleted }) => isDeleted || row.word('active', YES_OR_NO) === 'no'),
    notes: first.check('notes', CustomerFields.shape.notes, [...notes].filter(Boolean).join('\n')) ?? '',
    openingBalance: balanceOf(entries),
    contacts: [...new Map(contacts.map((contact) => [contactKey(contact), contact])).values()],
    sites: sites.filter((site) => site !== null),
    siteRows: rows.filter((_, at) => sites[at]),
  };
}

export function contactKey({ name, email }: Pick<ListedContact, 'name' | 'email'>): string {
  return email ?? nameKey(name);
}

/** The first email and phone are the named person's. Each further one is a contact known only by it. */
function contactsOf(name: string, emails: string[], phones: string[]): ListedContact[] {
  return Array.from({ length: Math.max(emails.length, phones.length, name ? 1 : 0) }, (_, at) => ({
    name: ((at === 0 && name) || emails[at] || phones[at]!).slice(0, 100),
    email: emails[at] ?? null,
    phone: phones[at] ?? '',
  }));
}

/** Also from "Pat <pat@acme.test>" and "mailto:". Text with no address in it stays whole, to be reported. */
function emailsIn(lines: string[]): string[] {
  return lines.flatMap((line) =>
    line.includes('@') ? line.split(/[\s;,:<>/]+/).filter((word) => word.includes('@')) : line,
  );
}

/** QuickBooks' reports write "Phone: 217-555-0101 Mobile: 217-555-0102". */
function phonesIn(lines: string[]): string[] {
  return lines
    .flatMap((line) => line.replace(FAX, '').split(/[;,]|\b(?:phone|mobile|cell|tel):/i))
    .flatMap((part) => part.replace(/[‐-―−]/g, '-').trim() || []);
}

/** "Net 30", "2% 10 Net 30", "30 days" or "Due on receipt", as days. */
export function parseTerms(text: string): number | null {
  if (/receipt|^c\.?o\.?d\.?$|^cash|^prepaid/i.test(text)) return 0;
  const [, afterNet, alone] = /\bn(?:et)?[ /-]?(\d+)$|^(\d+)(?: days?)?$/i.exec(text) ?? [];
  return CustomerFields.shape.termsDays.safeParse(Number(afterNet ?? alone)).data ?? null;
}

/** A balance that repeats on each of a customer's rows counts once. Their jobs' balances are added, unless it includes them. */
function balanceOf(entries: Entry[]): number {
  const balances = new Map<string, { row: CustomerRow; amount: number; isTotal: boolean }>();
  for (const { row, job } of entries) {
    const field = row.text('balanceTotal') && !(job && row.text('balance')) ? 'balanceTotal' : 'balance';
    const amount = row.money(field);
    if (amount === null) continue;
    const earlier = balances.get(nameKey(job));
    if (!earlier) balances.set(nameKey(job), { row, amount, isTotal: field === 'balanceTotal' });
    else if (earlier.amount !== amount)
      row.refuse(
        field,
        `Row ${earlier.row.number} has the same name with another balance. Keep one, or tell the names apart.`,
      );
  }

  const own = balances.get('');
  const jobs = sum([...balances].map(([job, { amount }]) => (job ? amount : 0)));
  if (own?.isTotal) return own.amount;
  if (!own?.amount || !jobs) return (own?.amount ?? 0) + jobs;
  const where = own.row.remark('balance', `${entries[0]!.name} has a balance, and so have their jobs.`);
  return own.amount + (own.row.sheet.ask('jobBalances', where) === 'separate' ? jobs : 0);
}
