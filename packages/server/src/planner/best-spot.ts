import { randomUUID } from 'node:crypto';
import { count, type Format, formatFor } from '@haulyard/core/company/format';
import { cannotCarry } from '@haulyard/core/dispatch/board';
import type { BestSpot, JobToFit } from '@haulyard/core/planner/api';
import { readBoard } from '../dispatch/read-board';
import type { Exchange } from '../http/route';
import { choicesFor, type Day, type DayStop, type DayTruck, openStops } from './day';
import { drivesForInserting } from './drives';
import { compareFaults } from './make-proposal';
import { readDay } from './read-day';
import { costOf, missedFacilities, overtimeSeconds, timetableOf } from './timetable';
import { measureTravel, type Travel } from './travel-times';

/** Tries a job at every place in every route, leaving the other stops as they are. */
export async function bestSpot(
  { services, asCaller }: Exchange,
  job: JobToFit,
): Promise<{ spot: BestSpot | null }> {
  const found = await asCaller(async (work) => {
    if (!work.company.yard || job.requestedDate < work.today) return null;
    const board = await readBoard(work, job.requestedDate);
    return { company: work.company, whole: await readDay(work, board, { truckId: null, overtimeHours: 0 }) };
  });
  if (!found) return { spot: null };

  const { company, whole } = found;
  const id = job.orderId ?? randomUUID();
  const saved = openStops(whole).find((other) => other.id === id);
  if (job.orderId && !saved) return { spot: null };
  const stop: DayStop = { facilityId: null, ...saved, ...job, id, status: 'assigned' };
  const trucks = whole.trucks
    .filter((truck) => !truck.unused && !cannotCarry(truck, stop))
    .map((truck) => ({ ...truck, toDo: truck.toDo.filter((other) => other !== saved) }));
  if (trucks.length === 0) return { spot: null };

  const day = { ...whole, trucks, waiting: [stop] };
  const travel = await measureTravel(services, company.id, day.vehicle, drivesForInserting(day));
  const spots = trucks.flatMap((truck) => spotsOn(day, travel, truck, stop, formatFor(company)));
  return spots.reduce((best, other) => (compareFaults(other.faults, best.faults) < 0 ? other : best));
}

function spotsOn(
  day: Day,
  travel: Travel,
  truck: DayTruck,
  stop: DayStop,
  format: Format,
): { spot: BestSpot; faults: number[] }[] {
  const { toDo, underWay } = truck;
  const before = timetableOf(day, travel, truck, toDo);
  const choices = choicesFor(day, stop).map(([facilityId]) => facilityId);
  return [...toDo, null].flatMap((next, at) =>
    (choices.length > 0 ? choices : [null]).map((facilityId) => {
      const after = timetableOf(day, travel, truck, toDo.toSpliced(at, 0, { ...stop, facilityId }));
      const shut = missedFacilities(after) - missedFacilities(before);
      const late = after.totals.lateStops - before.totals.lateStops;
      const overtime = overtimeSeconds(day, after);
      const timed = after.stops[underWay.length + at]!;
      const arrives = Date.parse(timed.arrivesAt);
      const outOfTurn = stop.turn ? Math.max(0, stop.turn[0] - arrives, arrives - stop.turn[1]) : 0;
      const drawbacks = [
        outOfTurn > 0 && 'Its container has another stop that day, so check which comes first.',
        shut > 0 && 'A load would reach its facility when it is closed.',
        late > 0 && `${count(late, 'stop')} would be late.`,
        overtime > 0 && `The truck would not be back until ${format.time(after.backAt)}.`,
      ];
      return {
        faults: [
          shut,
          late,
          overtime,
          outOfTurn,
          costOf(day, after) - costOf(day, before),
          Date.parse(after.backAt),
        ],
        spot: {
          ...timed,
          truckId: truck.id,
          truckName: truck.name,
          place: truck.finishedStops + underWay.length + at + 1,
          beforeId: next?.id ?? null,
          addedSeconds: after.totals.seconds - before.totals.seconds,
          drawback: drawbacks.filter(Boolean).join(' ') || null,
        },
      };
    }),
  );
}
