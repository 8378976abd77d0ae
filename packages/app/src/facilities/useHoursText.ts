import { momentAt } from '@haulyard/core/calendar/dates';
import type { Facility } from '@haulyard/core/facilities/api';
import { useFormat, useMe, useToday } from '../api';

/** A facility's hours on a weekday, as "6:00 AM to 5:00 PM". */
export function useHoursText(): (facility: Facility, weekday: number) => string {
  const format = useFormat();
  const today = useToday();
  const { timezone } = useMe().company;
  return ({ hours }, weekday) => {
    if (hours.length === 0) return 'Always open';
    const day = hours.find((one) => one.weekday === weekday);
    return day
      ? [day.opens, day.closes].map((time) => format.time(momentAt(timezone, today, time))).join(' to ')
      : 'Closed';
  };
}
