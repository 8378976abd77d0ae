import type { ParsedInputOf } from '@haulyard/core/contract/endpoint';
import { invalid } from '@haulyard/core/contract/errors';
import { stopsApi } from '@haulyard/core/stops/api';
import { audit } from '../audit/audit';
import { checkVersion } from '../database/versions';
import { route } from '../http/route';
import { lockOrder } from '../orders/queries';
import type { Feature } from '../runtime/feature';
import type { Work } from '../runtime/work';
import { ticketOf } from '../tickets/queries';
import { recordTicket } from '../tickets/record-ticket';
import { finishStop } from './accept-report';
import { correctReport } from './correct-report';

function notAfterNow(work: Work, at: string | undefined): Date {
  if (at && new Date(at) > work.now) throw invalid('at', 'This time is in the future.');
  return at ? new Date(at) : work.now;
}

async function finishForDriver(
  work: Work,
  { id, at, ...report }: ParsedInputOf<typeof stopsApi.complete | typeof stopsApi.fail>,
): Promise<void> {
  const order = await lockOrder(work, id);
  await finishStop(work, order, report, notAfterNow(work, at));
  const verb = 'failReason' in report ? 'Recorded a dry run on' : 'Completed';
  await audit(work, 'orders', id, `${verb} order ${order.number} for the driver`);
}

export const stops: Feature = {
  routes: [
    route(stopsApi.complete, finishForDriver),
    route(stopsApi.fail, finishForDriver),
    route(stopsApi.correct, correctReport),
    route(stopsApi.saveTicket, async (work, { id, at, ticket, version }) => {
      const order = await lockOrder(work, id);
      const present = await ticketOf(work, id);
      if (present) checkVersion('ticket', present, version === null ? 0 : version);
      // A ticket is often typed in days later, and the load was tipped when the job was done.
      const tippedAt = at || !order.endedAt ? notAfterNow(work, at) : new Date(order.endedAt);
      await recordTicket(work, order, ticket, tippedAt);
    }),
  ],
};
