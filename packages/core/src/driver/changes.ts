import { ON_A_TRUCK } from '../orders/lifecycle';
import { jobName } from '../orders/service';
import type { Stop } from './day';

const nameOf = (stop: Stop): string => `${jobName(stop)} for ${stop.customerName}`;

function instructionsOf({ serviceType, size, material, window, notes, site, facilityId }: Stop): string {
  return JSON.stringify([serviceType, size, material, window, notes, site, facilityId]);
}

export function isOpen({ status }: Stop): boolean {
  return ON_A_TRUCK.includes(status);
}

/** What dispatch changed between two reads of a route, in words. The driver knows of `knownGone` already. */
export function routeChanges(
  before: readonly Stop[],
  after: readonly Stop[],
  knownGone: readonly string[],
): string[] {
  const [was, is] = [before.filter(isOpen), after.filter(isOpen)];
  const twin = (stops: readonly Stop[], { id }: Stop): Stop | undefined => stops.find((one) => one.id === id);
  const kept = is.filter((stop) => twin(was, stop));
  const reordered = was.filter((stop) => twin(is, stop)).some(({ id }, at) => kept[at]!.id !== id);
  return [
    ...was
      .filter((stop) => !twin(after, stop) && !knownGone.includes(stop.id))
      .map((stop) => `Removed: ${nameOf(stop)}`),
    ...is.filter((stop) => !twin(before, stop)).map((stop) => `Added: ${nameOf(stop)}`),
    ...kept
      .filter((stop) => instructionsOf(stop) !== instructionsOf(twin(was, stop)!))
      .map((stop) => `Changed: ${nameOf(stop)}`),
    ...(reordered ? ['Your stops are in a new order'] : []),
  ];
}
