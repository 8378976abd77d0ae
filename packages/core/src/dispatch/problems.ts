import { UNASSIGNED } from '../orders/lifecycle';
import { jobName } from '../orders/service';
import { windowBounds } from '../orders/window';
import { type BoardStop, isFinished } from './board';

export type StopTest = (stop: BoardStop) => boolean;

/** A stop is late when its truck has yet to arrive, and its window has closed or will have by the ETA. */
export function lateOn(date: string, timezone: string, now: Date): StopTest {
  const [noon, midnight] = (['am', 'any'] as const).map(
    (window) => +windowBounds({ requestedDate: date, window }, timezone).closes,
  );
  return (stop) => {
    if (isFinished(stop) || stop.arrivedAt) return false;
    const expected = Math.max(+now, stop.etaAt ? Date.parse(stop.etaAt) : 0);
    return stop.requestedDate < date || expected >= (stop.window === 'am' ? noon! : midnight!);
  };
}

/** A leftover needs a truck again, whatever became of it on its own day. */
export function needsTruckOn(date: string): StopTest {
  return ({ status, requestedDate }) => UNASSIGNED.includes(status) || requestedDate < date;
}

export const needsReview: StopTest = ({ heldReport, status }) => heldReport || status === 'failed';

/** Finds the stops that hold every word typed. */
export function matching(typed: string): StopTest {
  const plain = (text: string): string =>
    text
      .normalize('NFD')
      .replace(/[\p{M}'’#]/gu, '')
      .toLowerCase();
  const words = plain(typed).split(/\s+/);
  return (stop) => {
    const { customerName, address, number, poNumber, material } = stop;
    const text = plain([jobName(stop), customerName, address, number, poNumber, material].join(' '));
    return words.every((word) => text.includes(word));
  };
}
