import { invoicesApi } from '@haulyard/core/billing/api';
import { addDays } from '@haulyard/core/calendar/dates';
import { companyApi } from '@haulyard/core/company/api';
import { customersApi } from '@haulyard/core/customers/api';
import { stopCommands } from '@haulyard/core/driver/api';
import { facilitiesApi } from '@haulyard/core/facilities/api';
import { sum } from '@haulyard/core/money/money';
import { reportsApi } from '@haulyard/core/reports/api';
import { FigureName } from '@haulyard/core/reports/figures';
import { NO_KEY, SheetName, SHEETS } from '@haulyard/core/reports/sheets';
import { stopsApi } from '@haulyard/core/stops/api';
import fc from 'fast-check';
import { inCompany } from '../runtime/work';
import { serverForFile, TEST_START } from '../testing/server';
import { haulerWithReports } from './testing/owner';
import { recordsIn, recount } from './testing/recount';

const server = serverForFile();
const MATERIALS = ['Mixed waste', 'Concrete', 'Wood', 'Soil'];
const later = (minutes) => new Date(+server.services.clock.now() + minutes * 60_000).toISOString();

function stepsOf(owner, accounts, pick) {
  const { call, driver } = owner;
  const loads = [];
  const ticket = () => ({
    ...pick([
      { net: '6480', unit: 'lb' },
      { net: '1730', unit: 'kg' },
      { net: '4.125', unit: 'shortTon' },
    ]),
    facilityId: pick([owner.facility.id, owner.recycler.id, owner.sorter.id, null]),
    material: pick(MATERIALS),
  });
  const order = () =>
    owner.assigned({
      siteId: pick(accounts).site.id,
      serviceType: pick(['swap', 'dumpAndReturn', 'delivery']),
      size: pick([20, 20, 20, 30]),
      window: pick(['am', 'pm', 'any']),
    });
  const invoiceThatIs = async (status, act) => {
    const invoice = pick(
      (await call(invoicesApi.list, { limit: 500 })).items.filter((one) => one.status === status),
    );
    return invoice ? act(await owner.invoice(invoice.id)) : null;
  };
  return {
    async haul() {
      const { id, serviceType } = await order();
      const [start, arrive, end] = [5, pick([20, 200]), pick([215, 260])].map(later);
      // The phone may be out of reach for days.
      server.setTime(later(pick([270, 270, 4000])));
      if (pick([true, true, false])) {
        await driver.call(stopCommands.start, { id, at: start });
        await driver.call(stopCommands.arrive, { id, at: arrive });
      }
      await driver.call(stopCommands.complete, { id, at: end, ticket: pick([ticket(), ticket(), null]) });
      if (serviceType !== 'delivery') loads.push(id);
    },
    fail: async () =>
      call(stopsApi.fail, { id: (await order()).id, failReason: pick(['Locked gate', 'Overloaded']) }),
    weigh: async () => (loads[0] ? call(stopsApi.saveTicket, { id: pick(loads), ticket: ticket() }) : null),
    bill: () => owner.issued(12_345, { customerId: pick(accounts).customer.id }),
    issue: () => invoiceThatIs('draft', ({ id }) => call(invoicesApi.issue, { id })),
    waive: () => invoiceThatIs('draft', ({ id }) => call(invoicesApi.remove, { id })),
    void: () =>
      invoiceThatIs('sent', ({ id }) =>
        call(invoicesApi.void, { id, reason: 'Wrong', redraft: pick([true, false]) }),
      ),
    credit: () =>
      invoiceThatIs('sent', ({ id, lines }) =>
        call(invoicesApi.credit, { id, reason: 'Late', lines: [{ id: lines[0].id, amount: 999 }] }),
      ),
    writeOff: () => invoiceThatIs('sent', ({ id }) => call(invoicesApi.writeOff, { id, reason: 'Gone' })),
    async merge() {
      const [kept, duplicate] = [accounts[0].customer, pick(accounts).customer];
      await call(customersApi.merge, { id: kept.id, duplicateId: duplicate.id });
      for (const account of accounts) if (account.customer === duplicate) account.customer = kept;
    },
    move: () =>
      call(companyApi.update, {
        timezone: pick(['Asia/Calcutta', 'Pacific/Auckland', 'America/Los_Angeles']),
      }),
    async settings() {
      await call(companyApi.update, {
        tonUnit: pick(['tonne', 'shortTon']),
        diversionMaterials: [pick(MATERIALS)],
        autoSend: pick([true, false]),
        taxRate: '7.5',
      });
      const rates = MATERIALS.map((material) => ({ material, perTon: pick([1100, 5750]), minimum: 2500 }));
      await call(facilitiesApi.update, { id: owner.sorter.id, diversionPct: pick(['45', '91']), rates });
      await owner.changeSettings({ hourlyCost: pick([9999, 14_500]) });
    },
  };
}

function expectRecount(what, shown, records) {
  const expected = Object.entries(recount(records)).filter(([name]) => name in shown);
  expect([what, expected.map(([name]) => [name, shown[name] ?? 0])]).toEqual([what, expected]);
}

const narrowed = (records, test) => ({
  ...records,
  stops: records.stops.filter(test),
  charges: records.charges.filter(test),
});

async function check({ call, companyId }, range, sheets) {
  const records = await inCompany(server.services, companyId, (work) => recordsIn(work, range));
  const { current } = await call(reportsApi.summary, { ...range, step: 'day', figures: FigureName.options });
  expectRecount('total', current.figures, records);
  for (const { from, figures } of current.steps)
    expectRecount(
      from,
      figures,
      narrowed(records, ({ date }) => date === from),
    );

  for (const sheet of sheets) {
    const { by, fields } = SHEETS[sheet];
    const { items } = await call(reportsApi.sheet, { sheet, ...range, limit: 500 });
    for (const { id, cells } of by ? items : [])
      expectRecount(
        [sheet, id],
        cells,
        narrowed(records, (record) => String(record[by] ?? NO_KEY) === id),
      );
    for (const name of ['revenue', 'drafted', 'tipping', 'jobs', 'failures', 'loads'].filter((one) =>
      fields.includes(one),
    ))
      expect([sheet, name, sum(items.map(({ cells }) => cells[name] ?? 0))]).toEqual([
        sheet,
        name,
        current.figures[name] ?? 0,
      ]);
  }
}

test('after any run of work, corrections and changed settings, each figure equals a plain recount', async () => {
  const names = Object.keys(stepsOf({}));
  const done = new Set();
  const run = fc.array(fc.constantFrom(...names, 'haul', 'haul', 'haul', 'haul', 'weigh'), {
    minLength: 40,
    maxLength: 40,
  });
  const property = fc.asyncProperty(
    fc.noBias(run),
    fc.noBias(fc.infiniteStream(fc.nat())),
    async (chosen, dice) => {
      server.setTime(TEST_START);
      const pick = (items) => items[dice.next().value % items.length];
      const owner = await haulerWithReports(server);
      const accounts = [
        { ...owner },
        await owner.addCustomer('Birch Homes'),
        await owner.addCustomer('Cedar Demolition'),
      ];
      const steps = stepsOf(owner, accounts, pick);
      for (const name of chosen) {
        const outcome = await steps[name]().catch((error) =>
          [400, 409].includes(error.status) ? null : Promise.reject(error),
        );
        if (outcome !== null) done.add(name);
        // Reading only some days leaves the others stale for a later step.
        await check(
          owner,
          { from: pick(['2027-02-27', '2027-02-27', owner.today()]), to: addDays(owner.today(), 1) },
          [],
        );
      }
      await check(owner, { from: '2027-02-27', to: addDays(owner.today(), 1) }, SheetName.options);
    },
  );
  await fc.assert(property, { seed: 9, numRuns: 3, endOnFailure: true });
  expect([...done].sort()).toEqual(names.sort());
}, 180_000);
