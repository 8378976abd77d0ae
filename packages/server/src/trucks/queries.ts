import { sql } from 'kysely';

/** For `orderBy`: Truck 9 comes before Truck 10. */
export const BY_TRUCK_NAME = sql`
  lower(substring(trucks.name from '^\\D*')), substring(trucks.name from '[0-9]+')::numeric nulls first, trucks.name`;
