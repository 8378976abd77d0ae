import { ago } from '../calendar/ago';
import { isStale } from '../fleet/staleness';
import type { PublicTracking } from './api';

export interface Step {
  name: string;
  reached: boolean;
  time: string;
}

/** Everything that the tracking page and the portal say of an order. */
export interface Wording {
  headline: string;
  detail: string;
  tone: 'blue' | 'violet' | 'green' | 'red' | 'muted';
  steps: Step[];
  /** How old the truck's position is. */
  age: string;
  stale: boolean;
}

type View = Omit<PublicTracking, 'now'>;
type Answer = Pick<Wording, 'headline' | 'detail' | 'tone'>;
type Time = (moment: string | null) => string;

export function wordingOf(view: View, now: Date): Wording {
  const { status, truck, company } = view;
  const locale = `en-${company.country}`;
  const clock = new Intl.DateTimeFormat(locale, { timeZone: company.timezone, timeStyle: 'short' });
  const time: Time = (moment) => (moment ? clock.format(new Date(moment)) : '');
  const stale = truck !== null && isStale(truck.recordedAt, now);

  const done = status === 'completed';
  const arrived = done || view.arrivedAt !== null;
  return {
    ...(status === 'enRoute' ? onTheWay(stale ? null : view.eta, now, time) : standing(view, time)),
    stale,
    age: truck
      ? `${stale ? 'Truck last seen' : 'Position updated'} ${ago(truck.recordedAt, now)}`
      : "Waiting for the truck's position",
    steps: [
      { name: 'Scheduled', reached: true, time: '' },
      { name: 'On the way', reached: arrived || view.startedAt !== null, time: time(view.startedAt) },
      { name: 'On site', reached: arrived, time: time(view.arrivedAt) },
      { name: 'Completed', reached: done, time: done ? time(view.endedAt) : '' },
    ],
  };
}

function onTheWay(eta: PublicTracking['eta'], now: Date, time: Time): Answer {
  if (!eta)
    return { tone: 'blue', headline: 'On the way', detail: "We can't give an arrival time right now." };
  if (eta.source === 'straightLine')
    return {
      tone: 'blue',
      headline: `Arriving roughly ${time(eta.at)}`,
      detail: 'A rough estimate, by straight-line distance.',
    };
  const minutes = Math.round((Date.parse(eta.at) - now.getTime()) / 60_000);
  return {
    tone: 'blue',
    headline: `Arriving about ${time(eta.at)}`,
    detail: `${minutes > 1 ? `About ${minutes} minutes away.` : 'Almost there.'} Please keep the way clear.`,
  };
}

function standing({ status, requestedDate, arrivedAt, endedAt, company }: View, time: Time): Answer {
  const day = (moment: string, timeZone: string): string =>
    new Date(moment).toLocaleDateString(`en-${company.country}`, {
      timeZone,
      weekday: 'long',
      month: 'long',
      day: 'numeric',
    });
  switch (status) {
    case 'onSite':
      return {
        tone: 'violet',
        headline: 'The truck is on site',
        detail: `It arrived at ${time(arrivedAt)}.`,
      };
    case 'completed':
      return {
        tone: 'green',
        headline: 'Completed',
        detail: `${day(endedAt!, company.timezone)}, at ${time(endedAt)}.`,
      };
    case 'failed':
      return {
        tone: 'red',
        headline: "We couldn't complete this stop",
        detail: 'Get in touch to arrange another visit.',
      };
    case 'cancelled':
      return { tone: 'muted', headline: 'This order was cancelled', detail: '' };
    default:
      return {
        tone: 'muted',
        headline: `Scheduled for ${day(requestedDate, 'UTC')}`,
        detail: 'The truck will show here once it is on its way.',
      };
  }
}
