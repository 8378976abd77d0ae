import { readdir, rm, stat, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { backupsApi } from '@haulyard/core/backups/api';
import { storeFile } from '../files/files';
import { inCompany } from '../runtime/work';
import { emptyHauler } from '../testing/hauler';
import { startTestServer } from '../testing/server';
import { keptBackups } from './keep-backup';
import { backUpNightly } from './nightly';
import { proveBackup } from './restore';

let server, admin;
beforeEach(async () => {
  server = await startTestServer({ HAULYARD_BACKUP_DAYS: '2', LOG_LEVEL: 'silent' });
  ({ admin } = await emptyHauler(server));
});
afterEach(() => server.stop());

async function tickAt(moment) {
  server.setTime(moment);
  await backUpNightly.run(server.services);
  await server.runJobs();
  return admin.call(backupsApi.list, {});
}

test('one backup is made a night, old ones go, and a photo is stored once for all of them', async () => {
  const id = await inCompany(server.services, admin.companyId, (work) =>
    storeFile(work, Buffer.from('photo'), { contentType: 'image/jpeg' }),
  );
  await tickAt('2027-03-02T08:05:00Z');
  expect((await tickAt('2027-03-03T07:05:00Z')).backups).toHaveLength(1);
  for (const day of ['03', '04']) await tickAt(`2027-03-${day}T08:05:00Z`);
  const { backups, folder, overdue } = await tickAt('2027-03-05T19:05:00Z');

  expect(backups.map(({ madeAt }) => madeAt.slice(8, 10))).toEqual(['05', '04', '03']);
  expect([(await readdir(folder)).length, overdue]).toEqual([3, false]);
  expect((await stat(join(folder, backups[0].name, 'files', admin.companyId, id))).nlink).toBe(3);
  expect(await proveBackup(join(folder, backups[0].name))).toMatchObject({ companies: 1 });
});

test('a backup that fails is shown with its cause, and tried again the next hour', async () => {
  const { folder } = await admin.call(backupsApi.list, {});
  await writeFile(folder, 'a file in its place');
  expect(await tickAt('2100-03-02T08:05:00Z')).toMatchObject({
    overdue: true,
    backups: [{ error: expect.stringContaining('EEXIST') }],
  });
  await rm(folder);
  expect(await tickAt('2100-03-02T09:05:00Z')).toMatchObject({ overdue: false, backups: [{ error: null }] });
});

test('a backup is made before a migration, and one that fails leaves the database as it was', async () => {
  const { pool, config } = server.services;
  // The last migration now looks pending, and fails on the tables that it has already made.
  await pool.query('delete from kysely_migration where name = (select max(name) from kysely_migration)');
  await expect(startTestServer(config.variables)).rejects.toThrow('could not be upgraded, and is unchanged');
  expect(await keptBackups(config)).toMatchObject([{ reason: 'upgrade' }]);
});

test('a database that a newer Haulyard has used is refused', async () => {
  await server.services.pool.query("insert into kysely_migration values ('9999_later', now())");
  await expect(startTestServer(server.services.config.variables)).rejects.toThrow(
    'comes from a newer Haulyard',
  );
});
