import { accountingApi } from '@haulyard/core/accounting/api';
import { type Exchange, openRoute, route } from '../http/route';
import { uploadImport } from '../imports/uploads';
import type { Feature } from '../runtime/feature';
import { accountingStatus, beginConnection, disconnect, finishConnection, forgetConnection } from './connect';
import { chooseMatch, compareCustomers, customersOnlyThere, findCustomers } from './match-customers';
import { endConnection, listProblems, retry, syncNow } from './problems';
import { Disconnected } from './quickbooks/faults';
import { intuitApp } from './quickbooks/oauth';
import { openSession, type Session } from './session';
import { setUp, setUpChoices } from './set-up';
import { lookForChanges, syncJob } from './sync';

/** For a request that calls QuickBooks while the person waits. */
function inSession<Input, Output>(handle: (session: Session, input: Input) => Promise<Output>) {
  return async ({ services, caller, asCaller }: Exchange, input: Input): Promise<Output> => {
    try {
      return await handle({ ...(await openSession(services, caller!.companyId)), transact: asCaller }, input);
    } catch (error) {
      if (error instanceof Disconnected) await asCaller((work) => endConnection(work, 'expired'));
      throw error;
    }
  };
}

export const accounting: Feature = {
  routes: [
    route(accountingApi.status, accountingStatus),
    route(accountingApi.connect, beginConnection),
    openRoute(accountingApi.callback, finishConnection),
    openRoute(accountingApi.disconnect, disconnect),
    route(accountingApi.forget, forgetConnection),
    openRoute(accountingApi.choices, inSession(setUpChoices)),
    openRoute(accountingApi.setUp, inSession(setUp)),
    openRoute(accountingApi.compareCustomers, inSession(compareCustomers)),
    openRoute(accountingApi.importCustomers, async (exchange, input) => {
      const file = await inSession(customersOnlyThere)(exchange, input);
      return exchange.asCaller((work) =>
        uploadImport(work, { kind: 'customers', fileName: 'From QuickBooks' }, file),
      );
    }),
    openRoute(accountingApi.findCustomers, inSession(findCustomers)),
    openRoute(accountingApi.linkCustomer, inSession(chooseMatch)),
    route(accountingApi.syncNow, (work) => syncNow(work)),
    route(accountingApi.problems, listProblems),
    route(accountingApi.retry, retry),
  ],
  jobs: [syncJob],
  schedules: [lookForChanges],
  // The job of a server that was killed stays locked for hours, so a new one takes up its work.
  async start(services) {
    if (intuitApp(services)) await lookForChanges.run(services);
    return async () => {};
  },
};
