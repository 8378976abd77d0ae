import { accountingApi } from '@haulyard/core/accounting/api';
import type { InputOf } from '@haulyard/core/contract/endpoint';
import type { Hauler } from '../../testing/hauler';
import type { Realm, StandIn } from './stand-in';

/** Goes through the sign-in as a browser would, and gives its outcome. */
export async function signInToQuickBooks({ admin }: Pick<Hauler, 'admin'>, standIn: StandIn) {
  return outcomeOf(await standIn.consent((await admin.call(accountingApi.connect, {})).url));
}

export async function outcomeOf(callback: URL) {
  const { headers } = await fetch(callback, { redirect: 'manual' });
  return new URL(headers.get('location')!, callback).searchParams.get('outcome');
}

export function setUpSync(
  { admin, today }: Pick<Hauler, 'admin' | 'today'>,
  { books }: Realm,
  settings: Partial<InputOf<typeof accountingApi.setUp>> = {},
) {
  return admin.call(accountingApi.setUp, {
    incomeAccountId: books.income.Id,
    taxCodeId: books.taxCode.Id,
    exemptCodeId: books.exemptCode.Id,
    startsOn: today(),
    ...settings,
  });
}
