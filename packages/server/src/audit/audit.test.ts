import { auditApi } from '@haulyard/core/audit/api';
import { companyApi } from '@haulyard/core/company/api';
import { customersApi } from '@haulyard/core/customers/api';
import { ordersApi } from '@haulyard/core/orders/api';
import { stockedHauler } from '../testing/hauler';
import { serverForFile } from '../testing/server';

const server = serverForFile();

test('the log says who changed what in words, newest first', async () => {
  const { admin, addUser, customer, order } = await stockedHauler(server);
  const dispatcher = await addUser('dispatcher');
  await dispatcher.call(customersApi.update, { id: customer.id, creditHold: true, notes: 'am' });
  await dispatcher.call(ordersApi.update, {
    id: (await order()).id,
    requestedDate: '2027-03-04',
    window: 'am',
  });

  const { items } = await admin.call(auditApi.list, { userId: dispatcher.id });
  expect(items.slice(0, 2)).toMatchObject([
    {
      byName: 'Test dispatcher',
      summary: 'Rescheduled order 1001',
      changes: [
        { field: 'Requested date', from: 'Mar 1, 2027', to: 'Mar 4, 2027' },
        { field: 'Window', from: 'Any time', to: 'Morning' },
      ],
    },
    {
      changes: [
        { field: 'Credit hold', from: 'no', to: 'yes' },
        { field: 'Notes', from: 'none', to: 'am' },
      ],
    },
  ]);
});

test('changes to users and settings are for admins alone', async () => {
  const { admin, addUser, companyId } = await stockedHauler(server);
  const dispatcher = await addUser('dispatcher');
  await admin.call(companyApi.update, { termsDays: 10 });
  for (const filter of [{ area: 'settings' }, { recordId: companyId }]) {
    expect((await admin.call(auditApi.list, filter)).items[0].changes).toMatchObject([
      { from: '30', to: '10' },
    ]);
    expect((await dispatcher.call(auditApi.list, filter)).items).toEqual([]);
  }
});
