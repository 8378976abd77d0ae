/** The truck went, and the job could not be done. */
export const FAIL_REASONS = [
  'Locked gate',
  'Blocked by a vehicle',
  'Overloaded',
  'Prohibited material',
  'No safe place for the container',
  'Customer turned it away',
];

/** The stop goes back to dispatch untried. */
export const SKIP_REASONS = [
  'Out of time',
  'No container of this size',
  'Truck problem',
  'Customer asked for later',
];
