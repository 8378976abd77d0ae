import { randomUUID } from 'node:crypto';
import { usersApi } from '@haulyard/core/accounts/users-api';
import { eventually } from '../testing/eventually';
import { emptyHauler } from '../testing/hauler';
import { startMailbox } from '../testing/mailbox';
import { serverForFile, startTestServer } from '../testing/server';

let mailbox;
const server = serverForFile(async () => ({ SMTP_URL: (mailbox = await startMailbox()).url }));
afterAll(() => mailbox.stop());

test('a job that a killed process had taken is run by another', async () => {
  const { admin } = await emptyHauler(server);
  await admin.call(usersApi.invite, { role: 'driver', name: 'New Driver', email: 'new@example.test' });
  await server.services.pool.query(
    "update graphile_worker._private_jobs set locked_by = 'killed', locked_at = now() - interval '1 minute'",
  );
  const worker = await startTestServer(server.services.config.variables, { jobs: true, http: false });
  await eventually(() => expect(mailbox.sentTo('new@example.test')).toHaveLength(1), 55_000).finally(
    worker.stop,
  );
});

test('a process with another secret may not join those that are running', async () => {
  const joining = startTestServer({ ...server.services.config.variables, HAULYARD_SECRET: randomUUID() });
  await expect(joining).rejects.toThrow('has a different secret');
});
