import type { Work } from '../runtime/work';

/** The phone's own time stands, as far as it can be true: a wrong clock never refuses a driver's work. */
export function phoneTime(work: Work, at: string, earliest = at): Date {
  return new Date(Math.min(Math.max(Date.parse(at), Date.parse(earliest)), work.now.getTime()));
}
