// Sets a hauler up through the API alone, so that server tests, browser tests and benchmarks can all use it.
import { randomUUID } from 'node:crypto';
import { accountsApi, type Tokens } from '@haulyard/core/accounts/api';
import type { Role } from '@haulyard/core/accounts/roles';
import { usersApi } from '@haulyard/core/accounts/users-api';
import { dateIn } from '@haulyard/core/calendar/dates';
import { companyApi } from '@haulyard/core/company/api';
import { containersApi } from '@haulyard/core/containers/api';
import { type Call, createClient } from '@haulyard/core/contract/client';
import type { InputOf } from '@haulyard/core/contract/endpoint';
import { customersApi } from '@haulyard/core/customers/api';
import { dispatchApi } from '@haulyard/core/dispatch/api';
import { facilitiesApi } from '@haulyard/core/facilities/api';
import { ordersApi } from '@haulyard/core/orders/api';
import { pricesApi } from '@haulyard/core/prices/api';
import type { PriceRow } from '@haulyard/core/prices/prices';
import { stopsApi } from '@haulyard/core/stops/api';
import { trucksApi } from '@haulyard/core/trucks/api';

export interface Target {
  url: string;
  services?: { clock: { now(): Date } };
}

export const PASSWORD = 'correct horse battery';
export const QUARRY_ROAD = { address: '120 Quarry Rd, Springfield', lat: 39.8, lon: -89.64 };

export type Person = Awaited<ReturnType<typeof signedIn>>;
export type Hauler = Awaited<ReturnType<typeof stockedHauler>>;

const newEmail = (role: string) => `${role}-${randomUUID().slice(0, 8)}@example.test`;

export const anonymous = (target: Target): Call => createClient({ baseUrl: target.url });

/** Calls as one user, signing in again when the test's clock has outrun the token. */
export async function signedIn(target: Target, email: string, password = PASSWORD, first?: Tokens) {
  const signIn = () => anonymous(target)(accountsApi.signIn, { email, password });
  const tokens = first ?? (await signIn());
  const client = (): Call => createClient({ baseUrl: target.url, accessToken: tokens.accessToken });
  const call: Call = (endpoint, input, options) =>
    client()(endpoint, input, options).catch(async (error) => {
      if (error.status !== 401) throw error;
      Object.assign(tokens, await signIn());
      return client()(endpoint, input, options);
    });
  const { user } = await call(accountsApi.me, {});
  return { ...user, password, tokens, call };
}

type Invited = { name?: string; customerId?: string; truckId?: string };

export async function addUserTo(target: Target, admin: Person, role: Role, extra: Invited = {}) {
  const person = { name: extra.name ?? `Test ${role}`, email: newEmail(role), password: PASSWORD };
  const { code } = await admin.call(usersApi.invite, { ...extra, role, name: person.name });
  const tokens = await anonymous(target)(accountsApi.acceptInvite, { ...person, code });
  return signedIn(target, person.email, PASSWORD, tokens);
}

/** A company just after sign-up. */
export async function emptyHauler(
  target: Target,
  company: Partial<InputOf<typeof accountsApi.signUp>['company']> = {},
) {
  const details = {
    name: 'Test Hauling',
    country: 'US',
    timezone: 'America/Chicago',
    currency: 'USD',
    ...company,
  };
  const email = newEmail('admin');
  const tokens = await anonymous(target)(accountsApi.signUp, {
    name: 'Test Admin',
    email,
    password: PASSWORD,
    company: details,
  });
  const admin = await signedIn(target, email, PASSWORD, tokens);
  return {
    admin,
    companyId: admin.companyId,
    today: () => dateIn(details.timezone, target.services?.clock.now() ?? new Date()),
    addUser: (role: Role, extra?: Invited) => addUserTo(target, admin, role, extra),
  };
}

export function priceRow(row: Pick<PriceRow, 'serviceType' | 'price'> & Partial<PriceRow>): PriceRow {
  return {
    size: 20,
    material: null,
    includedTons: '2',
    overagePerTon: 6000,
    includedDays: 0,
    dailyRent: 0,
    ...row,
  };
}

/**
 * A company ready to work: sizes 20 and 30, prices for the 20 only (delivery $400, swap $350, pickup $300, dump and
 * return $325, each with 2 t included and $60 a ton over), a truck with its driver, containers, a facility and a customer.
 */
export async function stockedHauler(target: Target, company: Parameters<typeof emptyHauler>[1] = {}) {
  const hauler = await emptyHauler(target, company);
  const { call } = hauler.admin;
  await call(companyApi.update, {
    sizes: [20, 30],
    phone: '217-555-0100',
    yard: { address: 'The yard', lat: 39.79, lon: -89.66 },
  });
  const prices = Object.entries({ delivery: 40_000, swap: 35_000, pickup: 30_000, dumpAndReturn: 32_500 });
  await call(pricesApi.save, {
    rows: prices.map(([serviceType, price]) =>
      priceRow({ serviceType: serviceType as PriceRow['serviceType'], price }),
    ),
  });
  const truck = await call(trucksApi.create, { name: 'Truck 1' });
  const driver = await hauler.addUser('driver', { truckId: truck.id });
  const containers = await call(containersApi.add, { size: 20, codes: ['2017', '2041', '2042'] });
  const facility = await call(facilitiesApi.create, {
    name: 'County Landfill',
    kind: 'landfill',
    address: 'Landfill Rd',
    lat: 39.82,
    lon: -89.61,
  });

  async function addCustomer(name: string) {
    const customer = await call(customersApi.create, { name, billingEmail: newEmail('ap') });
    return { customer, site: await call(customersApi.addSite, { customerId: customer.id, ...QUARRY_ROAD }) };
  }
  const { customer, site } = await addCustomer('Acme Roofing');

  type OrderFields = Partial<InputOf<typeof ordersApi.create>>;
  const order = (fields: OrderFields = {}) =>
    call(ordersApi.create, {
      siteId: site.id,
      serviceType: 'swap',
      size: 20,
      material: 'Mixed waste',
      requestedDate: hauler.today(),
      ...fields,
    });
  async function assigned(fields: OrderFields = {}) {
    const { id } = await order(fields);
    await call(dispatchApi.assign, { orderIds: [id], truckId: truck.id });
    return call(ordersApi.get, { id });
  }
  /** With no `tons`, the ticket is still to come. */
  async function completed({ tons, ...fields }: OrderFields & { tons?: string } = {}) {
    const { id } = await assigned(fields);
    await call(stopsApi.complete, {
      id,
      ticket: tons ? { facilityId: facility.id, net: tons, unit: 'shortTon' } : null,
    });
    return call(ordersApi.get, { id });
  }
  return {
    ...hauler,
    truck,
    driver,
    containers,
    facility,
    customer,
    site,
    addCustomer,
    order,
    assigned,
    completed,
  };
}
