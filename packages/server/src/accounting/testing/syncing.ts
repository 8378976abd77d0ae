import { accountingApi } from '@haulyard/core/accounting/api';
import { paymentsApi } from '@haulyard/core/payments/api';
import { haulerWithBooks } from '../../billing/testing/books';
import { serverForFile } from '../../testing/server';
import { setUpSync, signInToQuickBooks } from './connected';
import { type Mishap, type StandIn, startQuickBooksStandIn } from './stand-in';

/** A server and a stand-in for the tests of a file. */
export function quickBooksForFile() {
  const standIn = {} as StandIn;
  const server = serverForFile(
    async () =>
      Object.assign(standIn, await startQuickBooksStandIn((): Date => server.services.clock.now())).variables,
  );
  afterAll(() => standIn.stop());

  async function unconnected() {
    const hauler = await haulerWithBooks(server);
    const { call } = hauler;
    const realm = standIn.addRealm();
    return {
      ...hauler,
      realm,
      books: realm.books,
      status: () => call(accountingApi.status, {}),
      problems: () => call(accountingApi.problems, {}),
      payments: async () => (await call(paymentsApi.list, {})).items,
      async syncNow() {
        await call(accountingApi.syncNow, {});
        await server.runJobs();
      },
      /** Lets the next such call go wrong. */
      once(wanted: string, mishap: () => Mishap | Promise<Mishap>) {
        realm.interfere = (made) => {
          if (made !== wanted) return undefined;
          realm.interfere = () => undefined;
          return mishap();
        };
      },
      callsOf: (wanted: string) => realm.calls.filter((made) => made === wanted).length,
    };
  }

  async function syncing() {
    const hauler = await unconnected();
    await signInToQuickBooks(hauler, standIn);
    await setUpSync(hauler, hauler.realm);
    await server.runJobs();
    return hauler;
  }
  return { server, standIn, unconnected, syncing };
}
