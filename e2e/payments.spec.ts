import { billingSettingsApi } from '@haulyard/core/billing/settings-api';
import { STRIPE_KEY } from '../packages/server/src/payments/testing/stripe-stand-in';
import { dialog, test } from './support/billing';
import { fromMenu, press } from './support/forms';
import { expect, expectAccessible, PHONE } from './support/test';

test('a customer pays an invoice, which becomes paid when the confirmed webhook arrives @check-09 @billing', async ({
  books,
  openAs,
}) => {
  await books.call(billingSettingsApi.update, { payInstructions: 'Sample Bank, account 123456' });
  await books.completed({ tons: '3.2' });
  const [invoice] = await books.invoices();
  const customer = await openAs(
    await books.addUser('customer', { customerId: books.customerId }),
    `/invoices/${invoice!.id}`,
    PHONE,
  );
  await expect(customer.getByRole('group', { name: 'Total' })).toContainText('$422.00');
  await expectAccessible(customer);
  await press(customer, 'Pay $422.00');
  await expect(customer.getByText('Sample Bank, account 123456')).toBeVisible();
  await expectAccessible(customer);
  await press(customer, 'I have sent the payment');
  await expect(customer.getByText('You told us that $422.00 is on its way')).toBeVisible();
  expect(await books.invoices()).toMatchObject([{ status: 'sent' }]);

  const office = await openAs(books.admin, '/billing?tab=payments');
  const payment = office.getByRole('row', { name: /Acme Roofing/ });
  await payment.getByText('Pending').click();
  await press(office, 'Mark received');
  await expect(payment).toContainText(/Received.*\$422\.00/);
  await expect(customer.getByRole('group', { name: 'Balance due' })).toContainText('$0.00');
  expect(await books.invoices()).toMatchObject([{ status: 'paid' }]);
});

test('the mailed link pays part of an invoice with no sign-in, until the office revokes it @billing', async ({
  books,
  openAs,
  mailbox,
  page,
}) => {
  const { id } = await books.issued(50_000);
  const link = () =>
    /http\S+\/pay\/\S+/.exec(mailbox.sentTo(books.customer.billingEmail!)[0]?.text ?? '')?.[0];
  await expect.poll(link).toBeDefined();
  await page.goto(link()!);
  await press(page, 'Pay a part');
  await page.getByLabel('Amount to pay').fill('600');
  await press(page, 'Pay $600.00');
  await expect(page.getByText('Only $500.00 is due.')).toBeVisible();
  await expectAccessible(page);
  await page.getByLabel('Amount to pay').fill('200');
  await press(page, 'Pay $200.00');
  await press(page, 'I have sent the payment');
  await expect(page.getByText('You told us that $200.00 is on its way')).toBeVisible();

  const office = await openAs(books.admin, `/invoices/${id}`);
  await press(office, 'Mark received');
  await expect(page.getByRole('group', { name: 'Amount due' })).toContainText('$300.00');
  await fromMenu(office, 'Revoke pay link');
  await press(dialog(office), 'Revoke');
  await expect(page.getByText('This pay link is no longer active')).toBeVisible();
});

test('with Stripe a customer pays after a retry and agrees to autopay, and the office refunds @billing', async ({
  books,
  openAs,
  stripe,
}) => {
  const office = await openAs(books.admin, '/integrations/stripe');
  await office.getByLabel('Secret key').fill(STRIPE_KEY);
  await press(office, 'Connect');
  await expect(office.getByText('Connected to a sandbox')).toBeVisible();
  await expectAccessible(office);

  const { id } = await books.issued(50_000);
  const customer = await openAs(
    await books.addUser('customer', { customerId: books.customerId }),
    '/invoices',
    PHONE,
  );
  async function fillInStripesPage() {
    await customer.waitForURL(`${stripe.url}/**`);
    stripe.submit(customer.url());
    await stripe.deliver();
    await customer.goto(stripe.sessionAt(customer.url()).success_url!);
  }
  stripe.faults.down = true;
  await press(customer, 'Pay $500.00');
  await expect(customer.getByRole('alert')).toContainText('nothing was charged');
  expect(await books.invoice(id)).toMatchObject({ status: 'sent' });
  stripe.faults.down = false;
  await press(customer, 'Try again');
  await fillInStripesPage();
  await expect(customer.getByRole('group', { name: 'Balance due' })).toContainText('$0.00');

  await customer.goto('/invoices');
  await press(customer, 'Add card or bank');
  await fillInStripesPage();
  await customer.getByRole('switch', { name: 'Autopay' }).click();
  await expect(dialog(customer)).toContainText('Test Hauling to charge my saved payment method');
  await press(customer, 'I agree');
  await expect(customer.getByText('Agreed by Test customer')).toBeVisible();
  await books.issued(30_000);
  await expect.poll(() => stripe.deliver().then(() => books.balance())).toBe(0);

  await office.goto('/billing?tab=payments');
  await office.getByText('$300.00').click();
  await fromMenu(office, 'Refund…');
  await dialog(office).getByLabel('Amount').fill('100');
  await dialog(office).getByLabel('Reason').fill('Charged too much');
  await press(office, 'Send refund');
  await expect(office.getByRole('region', { name: 'Details' })).toContainText('Part returned');
  expect([...stripe.refunds.values()]).toMatchObject([{ amount: 10_000 }]);
});
