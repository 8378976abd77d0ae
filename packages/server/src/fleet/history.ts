import { addDays, momentAt } from '@haulyard/core/calendar/dates';
import type { TrailPoint } from '@haulyard/core/fleet/api';
import { HISTORY_DAYS } from '@haulyard/core/fleet/filter';
import { shownFix } from '@haulyard/core/fleet/fix';
import { follow, type Step } from '@haulyard/core/fleet/follow';
import { sql } from 'kysely';
import pg from 'pg';
import type { Job, Schedule } from '../jobs/job';
import type { Services } from '../runtime/services';
import { inCompany, type Work } from '../runtime/work';

const DAY_MS = 86_400_000;
/** A replay shows no more for finer steps, and a day of them would weigh megabytes. */
const REPLAY_STEP_MS = 5000;

interface TruckDay {
  truckId: string;
  date: string;
}

/** The way that the marker would have gone, had every ping come on time. */
async function stepsOf({ db, company }: Work, { truckId, date }: TruckDay): Promise<Step[]> {
  const fixes = await db
    .selectFrom('gpsPings')
    .select(['lat', 'lon', 'speedKph', 'heading', 'origin'])
    .select(sql<number>`round(date_part('epoch', recorded_at) * 1000)`.as('at'))
    .where('truckId', '=', truckId)
    .where('recordedAt', '>=', momentAt(company.timezone, date).toISOString())
    .where('recordedAt', '<', momentAt(company.timezone, addDays(date, 1)).toISOString())
    .execute();
  return follow(null, fixes);
}

function metersIn(steps: Step[]): number {
  return steps.reduce((sum, { meters }) => sum + meters, 0);
}

export async function trailOf(work: Work, day: TruckDay): Promise<{ pings: TrailPoint[]; meters: number }> {
  const steps = await stepsOf(work, day);
  const slot = (step?: Step): number => Math.floor((step?.fix.at ?? 0) / REPLAY_STEP_MS);
  return {
    pings: steps.filter((step, at) => slot(step) !== slot(steps[at + 1])).map(({ fix }) => shownFix(fix)),
    meters: Math.round(metersIn(steps)),
  };
}

export const recountDistance: Job<TruckDay> = {
  name: 'recountDistance',
  attempts: 5,
  run: ({ services, companyId }, day) =>
    inCompany(services, companyId, async (work) => {
      // Holding the marker keeps new pings from adding to the day while it is counted.
      await work.db
        .selectFrom('truckPositions')
        .select('truckId')
        .where('truckId', '=', day.truckId)
        .forNoKeyUpdate()
        .execute();
      const meters = metersIn(await stepsOf(work, day));
      await sql`
        insert into truck_distances (truck_id, date, meters)
        select id, ${day.date}, ${meters} from trucks where id = ${day.truckId}
        on conflict (company_id, date, truck_id) do update set meters = excluded.meters`.execute(work.db);
    }),
};

/** A ping had no partition to go in. That is a check violation that names no constraint. */
export function lacksWeek(error: unknown): boolean {
  return (
    error instanceof pg.DatabaseError &&
    error.code === '23514' &&
    error.table === 'gps_pings' &&
    !error.constraint
  );
}

export async function addWeeks({ allCompanies }: Services, times: number[]): Promise<void> {
  for (const day of new Set(times.map((at) => at - (at % DAY_MS))))
    await sql`call add_ping_week(${new Date(day)})`.execute(allCompanies);
}

export const expirePings: Schedule = {
  name: 'expirePings',
  cron: '41 7 * * *',
  async run({ allCompanies, clock }) {
    await sql`call drop_ping_weeks(${new Date(+clock.now() - HISTORY_DAYS * DAY_MS)})`.execute(allCompanies);
  },
};
