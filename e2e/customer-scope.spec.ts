import { randomUUID } from 'node:crypto';
import { usersApi } from '@haulyard/core/accounts/users-api';
import { invoicesApi } from '@haulyard/core/billing/api';
import { customersApi } from '@haulyard/core/customers/api';
import { stopCommands } from '@haulyard/core/driver/api';
import { filesApi } from '@haulyard/core/files/api';
import { fleetApi } from '@haulyard/core/fleet/api';
import { messagesApi } from '@haulyard/core/messages/api';
import { paymentsApi } from '@haulyard/core/payments/api';
import { pricesApi } from '@haulyard/core/prices/api';
import { stopsApi } from '@haulyard/core/stops/api';
import { readPdf } from '../packages/server/src/pdf/testing/read-pdf';
import { type Hauler, priceRow, QUARRY_ROAD } from '../packages/server/src/testing/hauler';
import { listenAs } from '../packages/server/src/testing/socket';
import { photoFile } from './support/driving';
import { expect, PHONE, test } from './support/test';

/** A customer with a record of every kind, by table. Each text that can carry their name does. */
async function busyCustomer(hauler: Hauler, name: string) {
  const { call } = hauler.admin;
  const { id: customerId } = await call(customersApi.create, { name, billingEmail: `${name}@example.test` });
  const user = await hauler.addUser('customer', { customerId, name });
  const site = await call(customersApi.addSite, { customerId, ...QUARRY_ROAD, address: `1 ${name} St` });
  await call(pricesApi.save, { customerId, rows: [priceRow({ serviceType: 'delivery', price: 12_300 })] });
  const order = await hauler.assigned({
    siteId: site.id,
    serviceType: 'delivery',
    poNumber: name,
    notes: name,
  });
  const photo = await call(
    filesApi.uploadImage,
    { id: randomUUID(), orderId: order.id },
    { body: new Uint8Array(await photoFile()) },
  );
  await call(stopsApi.complete, { id: order.id, photoIds: [photo.id] });
  await user.call(messagesApi.send, { id: randomUUID(), kind: 'customer', customerId, body: name });
  const ids: Record<string, string> = {
    customers: customerId,
    users: user.id,
    sites: site.id,
    orders: order.id,
    rentals: order.rentalId!,
    files: photo.id,
    invoices: (await call(invoicesApi.list, { customerId })).items[0]!.id,
    payments: (await call(paymentsApi.record, { customerId, amount: 100, method: 'cash', reference: name }))
      .id,
    contacts: (await call(customersApi.addContact, { customerId, name })).id,
    invites: (await call(usersApi.invite, { role: 'customer', customerId, name })).id,
  };
  return { user, ids };
}

interface Schema {
  table?: string;
  format?: string;
  items?: Schema;
  anyOf?: Schema[];
  properties?: Record<string, Schema>;
}
interface Operation {
  description: string;
  security: unknown[];
  parameters: { name?: string; required?: boolean; schema: Schema }[];
  requestBody?: { content: Record<string, { schema?: Schema }> };
}

const tableOf = (schema?: Schema): string | undefined =>
  schema && (schema.table ?? tableOf(schema.items ?? schema.anyOf?.[0]));

/** Every route that needs sign-in, from the server's own description of itself, so that a new one is tried too. */
async function routesOf(url: string) {
  const { paths } = (await (await fetch(`${url}/openapi.json`)).json()) as {
    paths: Record<string, Record<string, Operation>>;
  };
  return Object.entries(paths).flatMap(([path, methods]) =>
    Object.entries(methods)
      .filter(([, { security }]) => security.length > 0)
      .map(([method, { description, parameters, requestBody }]) => {
        const body = requestBody?.content['application/json']?.schema;
        const inBody = Object.entries(body?.properties ?? {}).map(([name, schema]) => ({
          name,
          schema,
          required: false,
        }));
        return {
          name: `${method} ${path}`,
          forCustomers: description.includes('customer'),
          fields: [...parameters, ...inBody].flatMap(({ name, ...field }) =>
            name ? { name, ...field, table: tableOf(field.schema) } : [],
          ),
          send(token: string, input: Record<string, unknown>) {
            const filled = path.replace(/{(\w+)}/g, (_, name) => String(input[name] ?? randomUUID()));
            return fetch(
              `${url}${filled}?${body ? '' : new URLSearchParams(input as Record<string, string>)}`,
              {
                method: method.toUpperCase(),
                headers: {
                  authorization: `Bearer ${token}`,
                  ...(body && { 'content-type': 'application/json' }),
                },
                body: body && JSON.stringify(input),
              },
            );
          },
        };
      }),
  );
}

test.describe('customer A and customer B', { tag: '@check-12' }, () => {
  test("no route, file, PDF, search or export gives A anything of B's", async ({ hauler, server }) => {
    const [a, b] = [await busyCustomer(hauler, 'Aardvark'), await busyCustomer(hauler, 'Bobcat')];
    const token = a.user.tokens.accessToken;
    const tracesOfB = new RegExp(['Bobcat', ...Object.values(b.ids)].join('|'), 'i');
    const today = hauler.today();
    const plain: Record<string, unknown> = {
      from: today,
      to: today,
      kind: 'customer',
      q: 'Bobcat',
      serviceType: 'swap',
      size: 20,
      material: 'Wood',
    };
    const seen = { officeOnly: [] as string[], pdfs: 0 };

    for (const { name, forCustomers, fields, send } of await routesOf(server.url)) {
      const own = Object.fromEntries(
        fields
          .filter(({ required }) => required)
          .map((field) => [field.name, a.ids[field.table ?? ''] ?? plain[field.name]]),
      );
      if (!forCustomers) {
        expect((await send(token, own)).status, name).toBe(403);
        seen.officeOnly.push(name);
        continue;
      }
      for (const field of fields) {
        const id = b.ids[field.table ?? ''];
        if (!id) continue;
        const reply = await send(token, { ...own, [field.name]: field.schema.items ? [id] : id });
        expect(reply.status, `${name} with B's ${field.name}`).toBe(403);
        expect(await reply.text()).not.toMatch(tracesOfB);
      }
      if (!name.startsWith('get')) continue;
      const reply = await send(token, own);
      const isPdf = reply.headers.get('content-type') === 'application/pdf';
      const text = isPdf ? readPdf(new Uint8Array(await reply.arrayBuffer())).join() : await reply.text();
      expect(reply.status, `${name}: ${text.slice(0, 200)}`).toBe(200);
      expect(text, name).not.toMatch(tracesOfB);
      if (isPdf && text.includes('Aardvark')) seen.pdfs++;
    }
    expect(seen.pdfs).toBeGreaterThanOrEqual(2);
    for (const route of ['/api/search', '/api/export']) expect(seen.officeOnly.join()).toContain(route);
  });

  test("A's WebSocket hears nothing of B's work, nor where the truck is while it serves B", async ({
    hauler,
    server,
  }) => {
    const a = await busyCustomer(hauler, 'Aardvark');
    const socketOfA = await listenAs(server, a.user);

    const b = await busyCustomer(hauler, 'Bobcat');
    const socketOfB = await listenAs(server, b.user);
    const { id } = await hauler.assigned({ siteId: b.ids.sites });
    const now = new Date().toISOString();
    await hauler.driver.call(stopCommands.start, { id, at: now });
    await hauler.driver.call(fleetApi.postPings, {
      truckId: hauler.truck.id,
      pings: [{ lat: 39.79, lon: -89.66, recordedAt: now }],
    });
    await expect.poll(() => JSON.stringify(socketOfB.hints)).toContain('39.79');

    await a.user.call(messagesApi.send, { id: randomUUID(), kind: 'customer', body: 'Still listening' });
    const heardByA = () => JSON.stringify(socketOfA.hints);
    await expect.poll(heardByA).toContain('Still listening');
    for (const trace of ['Bobcat', '39.79,', id, hauler.truck.id, ...Object.values(b.ids)])
      expect(heardByA()).not.toContain(trace);
  });

  test("A's portal lists only their own, and B's links open nothing", async ({ hauler, openAs }) => {
    const [a, b] = [await busyCustomer(hauler, 'Aardvark'), await busyCustomer(hauler, 'Bobcat')];
    const page = await openAs(a.user, undefined, PHONE);
    await expect(page.getByRole('link', { name: /Delivery 20 yd/ })).toHaveText([/1 Aardvark St/]);
    for (const table of ['orders', 'invoices']) {
      await page.goto(`/${table}/${b.ids[table]}`);
      await expect(page.getByText("You don't have access to this.")).toBeVisible();
      await expect(page.getByText('Bobcat')).toHaveCount(0);
    }
  });
});
