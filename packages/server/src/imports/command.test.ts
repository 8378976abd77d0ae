import { randomUUID } from 'node:crypto';
import { truncateSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { MAX_IMPORT_BYTES } from '@haulyard/core/imports/kinds';
import { haulyard } from '../testing/command';
import { emptyHauler } from '../testing/hauler';
import { serverForFile } from '../testing/server';
import { lines, ONLINE_CUSTOMERS } from './testing/files';
import { importer } from './testing/importer';

const server = serverForFile();

function saved(content: Buffer) {
  const path = join(process.env.TEST_FOLDER!, `${randomUUID()}.csv`);
  writeFileSync(path, content);
  return path;
}

test('a dry run prints what the file holds, with no database', async () => {
  const { status, stdout } = await haulyard(['import', 'customers', saved(ONLINE_CUSTOMERS), '--dry-run'], {
    DATABASE_URL: 'none',
  });
  expect(status).toBe(0);
  expect(JSON.parse(stdout)).toMatchObject({
    customers: [
      { name: 'Acme Roofing', billingEmail: 'ap@acme.test', openingBalance: '450.00', sites: [] },
      {},
      {},
    ],
    problems: [],
  });
});

test('an open question fails the command and names the option that answers it', async () => {
  const dryRun = [
    'import',
    'tickets',
    saved(lines('Ticket,When,Tons', '1,03/04/2026,2')),
    '--dry-run',
    '--column',
    'date=B',
  ];
  expect(await haulyard(dryRun)).toMatchObject({
    status: 1,
    stderr: expect.stringMatching(/Row 2, When: .*--date-order/),
  });
  expect((await haulyard([...dryRun, '--date-order', 'dayFirst'])).stdout).toContain('2026-04-03');
});

test('a file past the limit is refused unread', async () => {
  const path = saved(ONLINE_CUSTOMERS);
  truncateSync(path, MAX_IMPORT_BYTES + 1);
  expect(await haulyard(['import', 'customers', path, '--dry-run'])).toMatchObject({
    status: 1,
    stderr: expect.stringContaining('limit of 20 MB'),
  });
});

test('with several companies, it imports into the one that is named', async () => {
  await emptyHauler(server);
  const { admin } = await emptyHauler(server, { name: 'Second Hauling' });
  const run = (...options: string[]) =>
    haulyard(['import', 'customers', saved(ONLINE_CUSTOMERS), ...options], server.services.config.variables);
  expect(await run()).toMatchObject({ status: 1, stderr: expect.stringContaining('--company') });
  expect(await run('--company', 'second hauling')).toMatchObject({ status: 0 });
  expect(await importer(server, admin).stored('customers')).toHaveLength(3);
});
