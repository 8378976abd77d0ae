import { invalid } from '@haulyard/core/contract/errors';
import { stopsApi } from '@haulyard/core/stops/api';
import { checkVersion } from '../database/versions';
import { route } from '../http/route';
import { lockOrder } from '../orders/queries';
import type { Feature } from '../runtime/feature';
import type { Work } from '../runtime/work';
import { ticketOf } from '../tickets/queries';
import { recordTicket } from '../tickets/record-ticket';
import { finishStop } from './accept-report';

function notAfterNow(work: Work, at: string | undefined): Date {
  if (at && new Date(at) > work.now) throw invalid('at', 'This time is in the future.');
  return at ? new Date(at) : work.now;
}

export const stops: Feature = {
  routes: [
    route(stopsApi.complete, async (work, { id, at, ...report }) =>
      finishStop(work, await lockOrder(work, id), report, notAfterNow(work, at)),
    ),
    route(stopsApi.fail, async (work, { id, at, ...report }) =>
      finishStop(work, await lockOrder(work, id), report, notAfterNow(work, at)),
    ),
    route(stopsApi.saveTicket, async (work, { id, at, ticket, version }) => {
      const order = await lockOrder(work, id);
      const present = await ticketOf(work, id);
      if (present) checkVersion('ticket', present, version);
      await recordTicket(work, order, ticket, notAfterNow(work, at));
    }),
  ],
};
