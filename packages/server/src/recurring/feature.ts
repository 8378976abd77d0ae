import { recurringApi } from '@haulyard/core/recurring/api';
import { route } from '../http/route';
import { forEachCompany, type Schedule } from '../jobs/job';
import type { Feature } from '../runtime/feature';
import { inCompany } from '../runtime/work';
import { followTimetable, runningServices } from './follow-timetable';
import { addHoliday, removeHoliday } from './holidays';
import { getRecurring, listHolidays, listRecurring } from './queries';
import { createRecurring, updateRecurring } from './save-recurring';

/** Hourly, since each company's day begins at its own hour. A transaction to a service keeps the board from waiting. */
export const makeRecurringOrders: Schedule = {
  name: 'makeRecurringOrders',
  cron: '5 * * * *',
  run: (services) =>
    forEachCompany(services, async (companyId) => {
      for (const id of await inCompany(services, companyId, runningServices))
        await inCompany(services, companyId, (work) => followTimetable(work, id));
    }),
};

export const recurring: Feature = {
  schedules: [makeRecurringOrders],
  routes: [
    route(recurringApi.list, listRecurring),
    route(recurringApi.get, getRecurring),
    route(recurringApi.create, createRecurring),
    route(recurringApi.update, updateRecurring),
    route(recurringApi.holidays, listHolidays),
    route(recurringApi.addHoliday, addHoliday),
    route(recurringApi.removeHoliday, removeHoliday),
  ],
};
