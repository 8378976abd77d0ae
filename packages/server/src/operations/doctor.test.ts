import { backupsApi } from '@haulyard/core/backups/api';
import { freePort } from '../database/private-cluster';
import { haulyard } from '../testing/command';
import { eventually } from '../testing/eventually';
import { emptyHauler } from '../testing/hauler';
import { startMailbox } from '../testing/mailbox';
import { startTestServer } from '../testing/server';

async function examine(variables) {
  const { status, stdout } = await haulyard(['doctor'], variables);
  const lines = stdout.trim().split('\n');
  return {
    status,
    ...Object.fromEntries(lines.map((line) => [line.slice(5, 18).trim(), line.slice(0, 5).trim()])),
  };
}

test('the doctor passes what works, and names each part that does not', async () => {
  const [server, mailbox] = [await startTestServer({}, { jobs: true }), await startMailbox()];
  try {
    const { admin } = await emptyHauler(server);
    await admin.call(backupsApi.start, {});
    await eventually(async () => expect((await admin.call(backupsApi.list, {})).backups).not.toEqual([]));
    const sound = {
      ...server.services.config.variables,
      PUBLIC_URL: server.url,
      SMTP_URL: mailbox.url,
      MAIL_FROM: 'office@example.test',
    };
    expect(await examine(sound)).toMatchObject({
      Database: 'ok',
      Files: 'ok',
      Jobs: 'ok',
      Backups: 'ok',
      Mail: 'ok',
      Address: 'warn',
      Map: 'warn',
    });

    const closed = `127.0.0.1:${await freePort()}`;
    const broken = {
      ...sound,
      DATABASE_URL: `postgres://${closed}/x`,
      PUBLIC_URL: `http://${closed}`,
      SMTP_URL: `smtp://${closed}`,
    };
    expect(await examine(broken)).toMatchObject({
      status: 1,
      Database: 'FAIL',
      Address: 'FAIL',
      Mail: 'FAIL',
    });
  } finally {
    await server.stop();
    await mailbox.stop();
  }
});
