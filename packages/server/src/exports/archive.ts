import { PassThrough } from 'node:stream';
import { pipeline } from 'node:stream/promises';
import { pathOf } from '@haulyard/core/contract/client';
import { conflict, forbidden } from '@haulyard/core/contract/errors';
import { archiveApi } from '@haulyard/core/exports/api';
import { sql } from 'kysely';
import { ZipFile } from 'yazl';
import { identify } from '../accounts/identify';
import { audit } from '../audit/audit';
import { readFile } from '../files/files';
import type { Exchange, Sendable } from '../http/route';
import { inCompany, type Work } from '../runtime/work';
import { csvLines, toCsv } from './csv';

type AddEntry = (name: string, content: Iterable<string | Buffer> | AsyncIterable<string>) => Promise<void>;

const LINK_MS = 120_000;
/** Sign-in state and working copies. Every other table is the company's data, so a new one cannot be forgotten. */
const NOT_DATA = [
  'sessions',
  'password_resets',
  'idempotency_keys',
  'search_words',
  'report_work',
  'report_days',
  'report_marks',
  'report_zones',
  'imports',
  'import_files',
  'accounting_sign_ins',
];
const CREDENTIAL_COLUMNS = '^sealed_|_hash$';

/** The archive may be gigabytes, so the browser itself downloads it, and it can send no header. */
export async function archiveLink({ services, request, asCaller }: Exchange): Promise<{ path: string }> {
  await asCaller((work) => audit(work, 'companies', work.company.id, "Exported all of the company's data"));
  const pass = services.secrets.seal(`${+services.clock.now() + LINK_MS} ${request.headers.authorization}`);
  return { path: pathOf(archiveApi.download, { pass }) };
}

export async function downloadArchive({ services }: Exchange, { pass }: { pass: string }): Promise<Sendable> {
  const [expiry, , accessToken] = services.secrets.unseal(pass)?.split(' ') ?? [];
  if (!accessToken || !(Number(expiry) > +services.clock.now()))
    throw forbidden('This link has expired. Start the download again.');
  const { companyId, actor } = await identify(services, accessToken);
  if (actor.role !== 'admin') throw forbidden();

  const zip = new ZipFile();
  const body = zip.outputStream as PassThrough;
  const stopped = new AbortController();
  body.on('close', () => stopped.abort());
  // One at a time, and no faster than it is downloaded.
  const add: AddEntry = (name, content) => {
    const entry = new PassThrough();
    zip.addReadStream(entry, name, { compress: !name.startsWith('files/') });
    return pipeline(content, entry, { signal: stopped.signal });
  };

  return new Promise((answer, refuse) => {
    async function write(): Promise<void> {
      const files = await inCompany(
        services,
        companyId,
        async (work) => {
          await takeTurn(work);
          answer({ body, contentType: 'application/zip', filename: `haulyard-${work.today}.zip` });
          await addRecords(work, add);
          return work.db.selectFrom('files').select(['id', 'contentType']).execute();
        },
        { snapshot: true },
      );
      const missing: string[] = [];
      for (const { id, contentType } of files) {
        const content = await readFile(services, companyId, id).catch(() => void missing.push(`${id}\n`));
        if (content) await add(`files/${id}.${/\/(\w+)/.exec(contentType)![1]}`, [content]);
      }
      if (missing.length > 0) await add('FILES-THAT-COULD-NOT-BE-READ.txt', missing);
      zip.end();
    }
    write().catch((err: unknown) => {
      refuse(err);
      if (!stopped.signal.aborted) services.log.warn({ err, companyId }, 'An archive was not finished');
      body.destroy();
    });
  });
}

/** A download holds a database connection, so a company has one at a time, and a stalled one ends. */
async function takeTurn({ db, company }: Work): Promise<void> {
  const { rows } = await sql<{ taken: boolean }>`
    select pg_try_advisory_xact_lock(hashtextextended(${`${company.id} archive`}, 0)) as taken,
      set_config('idle_in_transaction_session_timeout', '5min', true)`.execute(db);
  if (!rows[0]!.taken)
    throw conflict('An archive is already being downloaded. Try again when it has finished.');
}

async function addRecords(work: Work, add: AddEntry): Promise<void> {
  const { company, now } = work;
  await add('README.txt', [
    `${company.name}, exported from Haulyard at ${now.toISOString()}.\n\n`,
    'records/ has one CSV file for each kind of record. A column such as customer_id names the id of a row in customers.csv.\n',
    `Amounts are in the smallest unit of ${company.currency}, such as cents. Times are in UTC, and dates are those of ${company.timezone}.\n`,
    'Text that a spreadsheet would take for a formula has an apostrophe before it.\n',
    'files/ has the photos, signatures and logo, named by their id in files.csv, which gives each one its order.\n',
    'Passwords, keys and the text of mail, which holds private links, are left out.\n',
  ]);
  const { rows: tables } = await sql<{ name: string; columns: string[] }>`
    select relname as name, array_agg(attname::text order by attnum) as columns
    from pg_class join pg_attribute on attrelid = pg_class.oid
    where relnamespace = 'public'::regnamespace and relrowsecurity and not relispartition and relname <> all(${NOT_DATA})
      and attnum > 0 and not attisdropped and attgenerated = '' and attname <> 'company_id' and attname !~ ${CREDENTIAL_COLUMNS}
    group by relname order by relname`.execute(work.db);
  for (const { name, columns } of tables) await add(`records/${name}.csv`, linesOf(work, name, columns));
}

async function* linesOf({ db }: Work, table: string, columns: string[]): AsyncGenerator<string> {
  yield toCsv([columns]);
  const cells = sql.join(columns.map((column) => sql`${sql.ref(column)}::text`));
  await sql`declare archived no scroll cursor for select to_json(array[${cells}]) as cells from ${sql.table(table)}`.execute(
    db,
  );
  for (;;) {
    const { rows } = await sql<{ cells: (string | null)[] }>`fetch 2000 from archived`.execute(db);
    if (rows.length === 0) break;
    yield csvLines(rows.map((row) => row.cells));
  }
  await sql`close archived`.execute(db);
}
