import { randomUUID } from 'node:crypto';
import { stat, statfs } from 'node:fs/promises';
import { backupStatus } from '../backups/nightly';
import { pendingMigrations } from '../database/migrate';
import { smtpMailer } from '../mail/mailer';
import { openMaps } from '../maps/maps';
import { type Config, readConfig } from '../runtime/config';
import { openStorage } from '../runtime/open-services';
import { messageOf, OperatorError } from '../runtime/operator-error';
import type { Storage } from '../runtime/services';
import { createTeardown } from '../runtime/teardown';
import { liveProcesses } from './presence';

/** A check that throws has failed. */
type Finding = [verdict: 'ok' | 'warn' | 'FAIL', words: string];

const LOW_DISK_GB = 2;

async function dataFolder({ dataFolder }: Config): Promise<Finding> {
  const { bavail, bsize } = await statfs(dataFolder);
  const free = (bavail * bsize) / 1e9;
  if (free < LOW_DISK_GB) return ['FAIL', `Only ${free.toFixed(1)} GB is free in ${dataFolder}.`];
  if ((await stat(dataFolder)).mode & 0o077)
    return ['warn', `Other users can enter it. Run chmod 700 ${dataFolder}.`];
  return ['ok', `${dataFolder}, ${free.toFixed(0)} GB free`];
}

async function address({ publicUrl }: Config): Promise<Finding> {
  if (!publicUrl) return ['warn', 'PUBLIC_URL is not set, so links in mail open only on this machine.'];
  const answer = await fetch(`${publicUrl}/healthz`, { signal: AbortSignal.timeout(10_000) }).then(
    ({ status }) => `HTTP ${status}`,
    (error: Error) => messageOf(error.cause ?? error),
  );
  if (answer !== 'HTTP 200')
    return ['FAIL', `${publicUrl} does not answer (${answer}). Check the server and its proxy.`];
  if (publicUrl.startsWith('https:')) return ['ok', publicUrl];
  return ['warn', `${publicUrl} is not HTTPS, which phones need for location and for working offline.`];
}

async function mail({ smtpUrl, mailFrom }: Config): Promise<Finding> {
  if (!smtpUrl) return ['warn', 'SMTP_URL is not set, so no mail is sent.'];
  await smtpMailer(smtpUrl).verify();
  if (!mailFrom)
    return ['warn', 'The mail server answers. Set MAIL_FROM to an address that it may send from.'];
  return ['ok', `Sent as ${mailFrom}`];
}

async function map({ dataFolder }: Config): Promise<Finding> {
  const { sample, routing, name, addresses } = openMaps(dataFolder).region().info;
  if (sample) return ['warn', 'This is the sample town. Load your own with haulyard region add.'];
  if (!routing) return ['warn', 'Valhalla is not installed, so routes are straight-line estimates.'];
  return ['ok', `${name}, ${addresses} addresses`];
}

async function database({ allCompanies, config }: Storage): Promise<Finding> {
  const { fresh, pending } = await pendingMigrations(allCompanies);
  if (fresh) return ['warn', 'It is empty. The first start sets it up.'];
  if (pending.length > 0) return ['warn', 'The next start backs it up and upgrades it.'];
  return ['ok', config.databaseUrl ? 'At DATABASE_URL' : 'In the data folder'];
}

async function files({ files, config }: Storage): Promise<Finding> {
  const key = `check-${randomUUID()}`;
  await files.put(key, Buffer.from(key));
  await files.get(key).finally(() => files.remove(key));
  return [
    'ok',
    config.variables.S3_BUCKET ? `In the bucket ${config.variables.S3_BUCKET}` : 'In the data folder',
  ];
}

async function jobs({ allCompanies }: Storage): Promise<Finding> {
  const processes = await liveProcesses(allCompanies);
  if (processes.length === 0) return ['warn', 'Haulyard is not running.'];
  if (processes.some(({ jobRunner }) => jobRunner)) return ['ok', 'Running'];
  return ['FAIL', 'No process runs jobs, so mail, syncing and backups wait. Start haulyard worker.'];
}

async function backups(storage: Storage): Promise<Finding> {
  const {
    backups: [last],
    keptDays,
    overdue,
    folder,
  } = await backupStatus(storage);
  if (keptDays === 0) return ['warn', 'Nightly backups are turned off.'];
  if (last?.error) return ['FAIL', `The last one failed: ${last.error}`];
  if (overdue) return ['FAIL', 'None was made last night.'];
  return last ? ['ok', `Last made ${last.madeAt}, in ${folder}`] : ['warn', 'None has been made yet.'];
}

/** Checks an installation with the server's own settings, and changes none of its data. */
export async function doctor(): Promise<void> {
  const config = readConfig();
  const teardown = createTeardown();
  const failed: string[] = [];
  async function show(title: string, checking: Promise<Finding>): Promise<Finding[0]> {
    const [verdict, words] = await checking.catch((error: unknown): Finding => ['FAIL', messageOf(error)]);
    console.log(`${verdict.padEnd(5)}${title.padEnd(13)}${words}`);
    if (verdict === 'FAIL') failed.push(title);
    return verdict;
  }

  const storage = openStorage(config, teardown);
  const state = await show('Database', storage.then(database));
  if (state !== 'FAIL') await show('Files', storage.then(files));
  if (state === 'ok') await show('Jobs', storage.then(jobs));
  if (state === 'ok') await show('Backups', storage.then(backups));
  await teardown.run();
  await show('Data folder', dataFolder(config));
  await show('Address', address(config));
  await show('Mail', mail(config));
  await show('Map', map(config));
  if (failed.length > 0) throw new OperatorError(`Needs fixing: ${failed.join(', ')}.`);
}
