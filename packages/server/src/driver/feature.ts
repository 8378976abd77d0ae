import { driverApi, heldReportsApi, stopCommands } from '@haulyard/core/driver/api';
import { route } from '../http/route';
import type { Feature } from '../runtime/feature';
import { addTicket } from './add-ticket';
import { listHeldReports, settleReport } from './held-reports';
import { readChoices, readDay } from './read-day';
import { endShift, startShift } from './shifts';
import { advanceStop, reportStop, skipStop } from './take-command';

export const driver: Feature = {
  routes: [
    route(driverApi.day, readDay),
    route(driverApi.choices, readChoices),
    route(driverApi.startShift, startShift),
    route(driverApi.endShift, endShift),
    route(stopCommands.start, (work, command) => advanceStop(work, 'start', command)),
    route(stopCommands.arrive, (work, command) => advanceStop(work, 'arrive', command)),
    route(stopCommands.skip, skipStop),
    route(stopCommands.complete, reportStop),
    route(stopCommands.fail, reportStop),
    route(stopCommands.ticket, addTicket),
    route(heldReportsApi.list, listHeldReports),
    route(heldReportsApi.settle, settleReport),
  ],
};
