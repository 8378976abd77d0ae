import { randomUUID } from 'node:crypto';
import { invoicesApi } from '@haulyard/core/billing/api';
import { receivablesApi } from '@haulyard/core/billing/receivables-api';
import { billingSettingsApi, taxRatesApi } from '@haulyard/core/billing/settings-api';
import { customersApi } from '@haulyard/core/customers/api';
import { filesApi } from '@haulyard/core/files/api';
import { mailApi } from '@haulyard/core/mail/api';
import { onlinePaymentsApi } from '@haulyard/core/payments/online-api';
import { stopsApi } from '@haulyard/core/stops/api';
import sharp from 'sharp';
import { readPdf } from '../../pdf/testing/read-pdf';
import { type Mailbox, startMailbox } from '../../testing/mailbox';
import { serverForFile } from '../../testing/server';
import { type Books, haulerWithBooks } from '../testing/books';

let mailbox: Mailbox;
const server = serverForFile(async () => ({ SMTP_URL: (mailbox = await startMailbox()).url }));
afterAll(() => mailbox.stop());

const papersMailed = ({ customer }: Books) =>
  mailbox.sentTo(customer.billingEmail!).filter(({ attachments }) => attachments.length > 0);
const MARCH = { from: '2027-03-01', to: '2027-03-31' };
const pagesOf = async (pdf: Promise<Blob>) => readPdf(new Uint8Array(await (await pdf).arrayBuffer()));

test('a completion mails its invoice once, with a pay link and a PDF that shows the PO, site and ticket', async () => {
  const books = await haulerWithBooks(server);
  const { id } = await books.assigned({ poNumber: '778' });
  const photo = await sharp({ create: { width: 60, height: 80, channels: 3, background: '#ccc' } })
    .jpeg()
    .toBuffer();
  const { id: photoId } = await books.call(
    filesApi.uploadImage,
    { id: randomUUID(), orderId: id },
    { body: new Blob([new Uint8Array(photo)]) },
  );
  await books.call(stopsApi.complete, {
    id,
    ticket: { net: '3.2', unit: 'shortTon', number: 'T-55', photoId },
  });
  await server.runJobs();
  const [mail, ...others] = papersMailed(books);
  expect([mail!.subject, others.length]).toEqual(['Invoice INV-1001 from Test Hauling', 0]);
  expect(mail!.text).toMatch(/\$422\.00\. It is due by Mar 31, 2027[^]*\/pay\/[\w-]{22}/);
  const { filename, content } = mail!.attachments[0]!;
  expect(filename).toBe('INV-1001.pdf');
  expect(readPdf(content).join()).toMatch(
    /120 Quarry Rd, Springfield · PO 778[^]*\$72\.00[^]*\/pay\/[^]*T-55/,
  );
  expect(content.includes('/Subtype /Image')).toBe(true);
  expect(await books.invoices()).toMatchObject([{ mailStatus: 'sent' }]);
});

test('mail that is put off is tried again, and mail that is refused is shown and can be sent again', async () => {
  const books = await haulerWithBooks(server);
  const { id } = await books.issued(50_000);
  const statusAfter = async (code: number | null) => {
    mailbox.refuseWith = code;
    await server.runJobs();
    return (await books.invoice(id)).mailStatus;
  };
  expect([await statusAfter(451), await statusAfter(550)]).toEqual(['queued', 'failed']);
  await books.call(mailApi.retry, (await books.call(mailApi.list, { aboutId: id })).items[0]!);
  expect(await statusAfter(null)).toBe('sent');
});

test('the customer is told of a credit note and of a void, and is mailed a statement on request', async () => {
  const books = await haulerWithBooks(server);
  const order = await books.completed({ tons: '3.2' });
  await books.weigh(order.id, '2.3');
  await server.runJobs();
  await books.call(invoicesApi.void, { id: (await books.invoices())[0]!.id, reason: 'Wrong customer' });
  await books.call(receivablesApi.sendStatement, { customerId: books.customerId, ...MARCH });
  await server.runJobs();
  expect(
    papersMailed(books)
      .map(({ subject }) => subject)
      .sort(),
  ).toEqual([
    'Credit note CN-1001 from Test Hauling',
    'Invoice INV-1001 from Test Hauling',
    'Invoice INV-1001 from Test Hauling is void',
    'Your statement from Test Hauling',
  ]);
});

test('a statement run reaches everyone who owes money, and counts those who have no address', async () => {
  const books = await haulerWithBooks(server);
  await books.addCustomer('Owes nothing');
  await books.issued(50_000);
  await books.issued(100, { customerId: (await books.call(customersApi.create, { name: 'No email' })).id });
  expect(await books.call(receivablesApi.sendStatements, {})).toEqual({ queued: 1, withoutEmail: 1 });
  await server.runJobs();
  expect(papersMailed(books).map(({ text }) => text)).toContainEqual(
    expect.stringMatching(/Feb 1, 2027[^]*balance of \$500/),
  );
});

test('a statement up to today names the unpaid invoices, even those from before its first day', async () => {
  const books = await haulerWithBooks(server);
  await books.issued(45_000);
  await books.issued(50_000);
  await books.cheque(60_000);
  server.setTime('2027-06-15T15:00Z');
  const june = { customerId: books.customerId, from: '2027-06-01', to: '2027-06-15' };
  const [page] = await pagesOf(books.call(receivablesApi.statement, june));
  expect(page).toMatch(/INV-1002\s+Mar 31, 2027\s+\$500\.00\s+\$350\.00/);
  expect(page).not.toContain('INV-1001');
});

test('$140 with taxes of 5% and 9.975% is $160.97 on the invoice, its PDF, the payment page and the statement', async () => {
  const books = await haulerWithBooks(server, { country: 'CA', currency: 'CAD' });
  const { call, customerId, site } = books;
  const rates = [
    await call(taxRatesApi.save, { name: 'GST', rate: '5' }),
    await call(taxRatesApi.save, { name: 'QST', rate: '9.975' }),
  ];
  await call(billingSettingsApi.setSite, {
    siteId: site.id,
    schedule: null,
    taxRateIds: rates.map(({ id }) => id),
  });
  const { id, subtotal, total } = await books.issued(14_000, { siteId: site.id });
  expect([subtotal, total]).toEqual([14_000, 16_097]);
  expect((await pagesOf(call(invoicesApi.pdf, { id })))[0]).toMatch(
    /GST \(5%\)[^]*QST \(9\.975%\)[^]*\$160\.97/,
  );
  expect((await pagesOf(call(receivablesApi.statement, { customerId, ...MARCH })))[0]).toContain('$160.97');
  const { url } = await call(onlinePaymentsApi.start, { invoiceIds: [id] });
  expect(await (await fetch(url!)).text()).toContain('Pay $160.97');
});

test('a long invoice in yen numbers its pages, keeps accents and markup as text, and shows no decimals', async () => {
  const books = await haulerWithBooks(server, { country: 'JP', currency: 'JPY' });
  const { customer } = await books.addCustomer('Łukasz Côté & Nguyễn <b>x</b>');
  const lines = Array.from({ length: 70 }, (_, at) => ({
    kind: 'other' as const,
    desc: `Débris ${at}`,
    qty: '1',
    unitPrice: 1005,
  }));
  const { id } = await books.call(invoicesApi.create, { customerId: customer.id, lines });
  const pages = await pagesOf(books.call(invoicesApi.pdf, { id }));
  expect(pages[0]).toContain(customer.name);
  expect(pages[2]).toMatch(/¥70,350[^]*Page 3 of 3/);
  expect(pages.join()).not.toMatch(/\d\.\d/);
});

test("a customer gets no PDF of a draft, nor of another customer's invoice", async () => {
  const books = await haulerWithBooks(server);
  await books.completed();
  const [draft] = await books.invoices();
  const theirs = await books.issued(100, { customerId: (await books.addCustomer('Birch')).customer.id });
  const { call } = await books.addUser('customer', { customerId: books.customerId });
  await expect(call(invoicesApi.pdf, { id: draft!.id })).rejects.toMatchObject({ status: 404 });
  await expect(call(invoicesApi.pdf, { id: theirs.id })).rejects.toMatchObject({ status: 403 });
  expect((await call(invoicesApi.list, {})).items).toEqual([]);
});
