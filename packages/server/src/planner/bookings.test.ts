import { bookingApi } from '@haulyard/core/booking/api';
import { ordersApi } from '@haulyard/core/orders/api';
import { plannerApi } from '@haulyard/core/planner/api';
import { openBooking } from '../booking/testing/storefront';
import { visit } from '../booking/testing/visitor';
import { stripeForFile } from '../payments/testing/online';
import { anonymous } from '../testing/hauler';
import { runPlan } from './run-plan';

const { server, stripe, connected } = stripeForFile();

test('an online booking is planned only once it is prepaid', async () => {
  const hauler = await connected();
  const visitor = visit(server, await openBooking(hauler));
  const { key } = await visitor.book({ total: (await visitor.offers()).offers[0].total });
  const date = (await hauler.call(ordersApi.list, {})).items[0].requestedDate;
  const leftOut = async () => {
    const plan = await hauler.call(plannerApi.start, { date });
    // `runJobs` would also run the job that lets the booking lapse.
    await runPlan.run({ services: server.services, companyId: hauler.companyId }, plan);
    return (await hauler.call(plannerApi.current, { date })).plan.proposal.leftOut;
  };
  expect(await leftOut()).toMatchObject([{ reason: 'It was booked online, and has not been paid for.' }]);
  stripe.submit((await anonymous(server)(bookingApi.pay, { key })).url, 'card');
  await stripe.deliver();
  expect(await leftOut()).toEqual([]);
});
