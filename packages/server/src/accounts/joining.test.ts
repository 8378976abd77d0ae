import { randomUUID } from 'node:crypto';
import { accountsApi } from '@haulyard/core/accounts/api';
import { usersApi } from '@haulyard/core/accounts/users-api';
import { mailApi } from '@haulyard/core/mail/api';
import { haulyard } from '../testing/command';
import { anonymous, emptyHauler, PASSWORD, signedIn, stockedHauler } from '../testing/hauler';
import { startMailbox } from '../testing/mailbox';
import { serverForFile, startTestServer } from '../testing/server';
import { setupCode } from './sign-up';

let mailbox;
const server = serverForFile(async () => ({ SMTP_URL: (mailbox = await startMailbox()).url }));
afterAll(() => mailbox.stop());

const newcomer = () => ({ name: 'New Person', email: `${randomUUID()}@example.test`, password: PASSWORD });
const company = { name: 'Another Hauler', country: 'GB', timezone: 'Europe/London', currency: 'GBP' };
const accept = (code, person = newcomer()) =>
  anonymous(server)(accountsApi.acceptInvite, { ...person, code });
const signUpStatus = async (url, headers, extra) => {
  const body = JSON.stringify({ ...newcomer(), company, ...extra });
  const request = { method: 'POST', headers: { 'content-type': 'application/json', ...headers }, body };
  return (await fetch(`${url}/api/auth/sign-up`, request)).status;
};

test("only the first company's admin operates the server", async () => {
  const operates = async () => (await (await emptyHauler(server)).admin.call(accountsApi.me, {})).operator;
  expect([await operates(), await operates()]).toEqual([true, false]);
});

test('sign-up through a proxy takes the set-up code', async () => {
  const proxied = { 'x-forwarded-for': '203.0.113.9' };
  expect(await signUpStatus(server.url)).toBe(200);
  expect(await signUpStatus(server.url, proxied, { setupCode: 'AAAA-AAAA-AAAA' })).toBe(403);
  expect(
    await signUpStatus(server.url, proxied, { setupCode: setupCode(server.services).toLowerCase() }),
  ).toBe(200);
});

test.each([
  [{ PUBLIC_URL: 'https://haul.example.test' }, 403],
  [{ PUBLIC_URL: 'https://haul.example.test', HAULYARD_OPEN_SIGN_UP: 'true' }, 200],
])('with %j, sign-up without the code answers %i', async (variables, status) => {
  const other = await startTestServer(variables);
  expect(await signUpStatus(other.url).finally(other.stop)).toBe(status);
});

test('an invite works once, however it is typed, and not after two weeks', async () => {
  const { admin } = await emptyHauler(server);
  const invite = () => admin.call(usersApi.invite, { role: 'driver', name: 'New Person' });
  const [{ code }, late] = [await invite(), await invite()];
  await expect(accept(code, { ...newcomer(), email: admin.email })).rejects.toHaveProperty('fields.email');
  const person = newcomer();
  await accept(code.toLowerCase().replaceAll('-', ' '), person);
  expect(await signedIn(server, person.email)).toMatchObject({ role: 'driver', companyId: admin.companyId });
  await expect(accept(code)).rejects.toHaveProperty('fields.code');
  server.setTime('2027-03-16T00:00:00Z');
  await expect(accept(late.code)).rejects.toHaveProperty('fields.code');
});

test('only an admin invites staff, and a customer invites only colleagues', async () => {
  const hauler = await stockedHauler(server);
  const customer = await hauler.addUser('customer', { customerId: hauler.customer.id });
  for (const person of [customer, await hauler.addUser('dispatcher')])
    await expect(person.call(usersApi.invite, { role: 'admin', name: 'X' })).rejects.toMatchObject({
      status: 403,
    });
  const colleague = newcomer();
  await accept((await customer.call(usersApi.invite, { role: 'customer', name: 'X' })).code, colleague);
  expect((await signedIn(server, colleague.email)).customerId).toBe(hauler.customer.id);
});

test('a mailed reset link works once, ends other sessions, and is hidden from the office', async () => {
  const { admin, addUser } = await emptyHauler(server);
  const driver = await addUser('driver');
  await anonymous(server)(accountsApi.forgotPassword, { email: driver.email });
  await server.runJobs();
  const code = /\/reset\/(\S+)/.exec(mailbox.sentTo(driver.email)[0].text)[1];
  const { items } = await admin.call(mailApi.list, {});
  expect(items).toMatchObject([{ subject: 'Reset your password', status: 'sent', text: null }]);

  const reset = () => anonymous(server)(accountsApi.resetPassword, { code, password: 'a new password' });
  await reset();
  await expect(reset()).rejects.toHaveProperty('fields.code');
  await expect(anonymous(server)(accountsApi.refresh, driver.tokens)).rejects.toMatchObject({ status: 401 });
  expect((await signedIn(server, driver.email, 'a new password')).id).toBe(driver.id);
});

test("an admin resets staff's passwords, and the command line an admin's", async () => {
  server.setTime(new Date());
  const { admin, addUser } = await emptyHauler(server);
  const driver = await addUser('driver');
  await expect(admin.call(usersApi.resetLink, { id: admin.id })).rejects.toMatchObject({ status: 403 });
  const { link } = await admin.call(usersApi.resetLink, { id: driver.id });
  const { stdout } = await haulyard(['reset-password', admin.email], server.services.config.variables);

  for (const [person, url] of [
    [driver, link],
    [admin, stdout.trim()],
  ]) {
    await anonymous(server)(accountsApi.resetPassword, {
      code: url.split('/').at(-1),
      password: 'a new password',
    });
    expect((await signedIn(server, person.email, 'a new password')).id).toBe(person.id);
  }
});
