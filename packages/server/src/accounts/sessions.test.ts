import { accountsApi } from '@haulyard/core/accounts/api';
import { usersApi } from '@haulyard/core/accounts/users-api';
import { createClient } from '@haulyard/core/contract/client';
import { decodeJwt } from 'jose';
import { anonymous, emptyHauler, PASSWORD } from '../testing/hauler';
import { serverForFile, TEST_START } from '../testing/server';

const server = serverForFile();
const minutesLater = (minutes) => server.setTime(new Date(Date.parse(TEST_START) + minutes * 60_000));
const me = (accessToken) => createClient({ baseUrl: server.url, accessToken })(accountsApi.me, {});
const refresh = (refreshToken) => anonymous(server)(accountsApi.refresh, { refreshToken });
const signIn = (email, password = PASSWORD) => anonymous(server)(accountsApi.signIn, { email, password });

test("an access token names the user's authId and lasts 15 minutes", async () => {
  const { admin } = await emptyHauler(server);
  expect(decodeJwt(admin.tokens.accessToken).sub).toBe(admin.authId);
  minutesLater(16);
  await expect(me(admin.tokens.accessToken)).rejects.toMatchObject({ status: 401 });
  const fresh = await refresh(admin.tokens.refreshToken);
  expect((await me(fresh.accessToken)).user.id).toBe(admin.id);
});

test('a refresh whose reply was lost can be sent again, days later', async () => {
  const { admin } = await emptyHauler(server);
  const lost = await refresh(admin.tokens.refreshToken);
  expect(lost.refreshToken).not.toBe(admin.tokens.refreshToken);
  minutesLater(72 * 60);
  const again = await refresh(admin.tokens.refreshToken);
  expect((await me((await refresh(again.refreshToken)).accessToken)).user.id).toBe(admin.id);
});

test('a refresh token that was replaced and then used again ends the session', async () => {
  const { admin } = await emptyHauler(server);
  const newest = await refresh((await refresh(admin.tokens.refreshToken)).refreshToken);
  await expect(refresh(admin.tokens.refreshToken)).rejects.toMatchObject({ status: 401 });
  await expect(refresh(newest.refreshToken)).rejects.toMatchObject({ status: 401 });
  await expect(me(newest.accessToken)).rejects.toMatchObject({ status: 401 });
});

test('signing out ends that session alone', async () => {
  const { admin } = await emptyHauler(server);
  const other = await signIn(admin.email.toUpperCase());
  await anonymous(server)(accountsApi.signOut, other);
  await expect(me(other.accessToken)).rejects.toMatchObject({ status: 401 });
  expect((await me(admin.tokens.accessToken)).user.id).toBe(admin.id);
});

test('deactivation holds at once, and can be undone', async () => {
  const { admin, addUser } = await emptyHauler(server);
  const driver = await addUser('driver');
  await admin.call(usersApi.update, { id: driver.id, active: false });
  await expect(me(driver.tokens.accessToken)).rejects.toMatchObject({ status: 401 });
  await expect(refresh(driver.tokens.refreshToken)).rejects.toMatchObject({ status: 401 });
  await expect(signIn(driver.email)).rejects.toThrow('deactivated');
  await admin.call(usersApi.update, { id: driver.id, active: true });
  expect((await me((await signIn(driver.email)).accessToken)).user.id).toBe(driver.id);
});

test('the last active admin cannot be demoted or deactivated', async () => {
  const { admin } = await emptyHauler(server);
  for (const change of [{ active: false }, { role: 'dispatcher' }])
    await expect(admin.call(usersApi.update, { id: admin.id, ...change })).rejects.toThrow(
      'needs an active admin',
    );
});

test('ten wrong passwords make the guesser wait, and reveal no account', async () => {
  const { admin } = await emptyHauler(server);
  const unknown = await signIn('nobody@example.test').catch((error) => error.message);
  for (let tries = 0; tries < 10; tries++)
    await expect(signIn(admin.email, 'wrong')).rejects.toThrow(unknown);
  await expect(signIn(admin.email)).rejects.toMatchObject({ status: 429 });
  minutesLater(16);
  await expect(signIn(admin.email)).resolves.toHaveProperty('accessToken');
});

test('equal passwords are stored as different salted hashes', async () => {
  const { companyId, addUser } = await emptyHauler(server);
  await addUser('dispatcher');
  const { rows } = await server.services.pool.query('select password_hash from users where company_id = $1', [
    companyId,
  ]);
  const [one, other] = rows.map((row) => row.password_hash);
  expect(one).toMatch(/^\$argon2id\$/);
  expect(one).not.toBe(other);
});

test('a new sign-in email takes the password, must be free, and voids reset links', async () => {
  const { admin, addUser } = await emptyHauler(server);
  const driver = await addUser('driver');
  const { code } = await admin.call(usersApi.resetLink, { id: driver.id });
  const change = (email, currentPassword = PASSWORD) =>
    driver.call(accountsApi.changeEmail, { email, currentPassword });
  const email = `new-${driver.email}`;
  await expect(change(email, 'a guess')).rejects.toThrow("isn't your current password");
  await expect(change(admin.email)).rejects.toThrow('already has an account');

  await change(email);
  expect((await me((await signIn(email)).accessToken)).user.id).toBe(driver.id);
  await expect(signIn(driver.email)).rejects.toMatchObject({ status: 401 });
  await expect(anonymous(server)(accountsApi.resetPassword, { code, password: PASSWORD })).rejects.toThrow(
    'used or expired',
  );
});
