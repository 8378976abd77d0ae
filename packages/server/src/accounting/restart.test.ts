import { randomUUID } from 'node:crypto';
import { join } from 'node:path';
import { haulerWithBooks } from '../billing/testing/books';
import { spawnServer } from '../testing/command';
import { eventually } from '../testing/eventually';
import { createDatabase } from '../testing/server';
import { setUpSync, signInToQuickBooks } from './testing/connected';
import { startQuickBooksStandIn } from './testing/stand-in';

test('a server that is killed while QuickBooks saves an invoice finishes the sync when it restarts', async () => {
  const standIn = await startQuickBooksStandIn();
  const realm = standIn.addRealm();
  const variables = {
    ...standIn.variables,
    DATABASE_URL: await createDatabase(),
    HAULYARD_DATA: join(process.env.TEST_FOLDER!, randomUUID()),
  };
  const server = await spawnServer(variables);
  try {
    const hauler = await haulerWithBooks(server);
    await signInToQuickBooks(hauler, standIn);
    await setUpSync(hauler, realm);
    realm.interfere = async (call) =>
      call === 'POST invoice' ? server.stop('SIGKILL').then(() => undefined) : undefined;
    // The server may die before it has answered.
    await hauler.issued(10_000).catch(() => {});
    await eventually(() => expect(realm.books.all('Invoice')).toHaveLength(1));

    realm.interfere = () => undefined;
    Object.assign(server, await spawnServer(variables));
    await eventually(async () => expect(await hauler.invoices()).toMatchObject([{ syncState: 'synced' }]));
    expect(realm.books.all('Invoice')).toHaveLength(1);
  } finally {
    await server.stop();
    await standIn.stop();
  }
});
