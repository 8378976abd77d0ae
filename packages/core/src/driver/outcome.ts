import { z } from 'zod';
import type { OrderStatus } from '../orders/lifecycle';

export const Outcome = z.enum(['applied', 'superseded', 'held', 'duplicate']);
export type Outcome = z.infer<typeof Outcome>;

/** What became of a driver's command. `message` tells them, wherever it was not simply applied. */
export const Ruling = z.object({ outcome: Outcome, message: z.string().nullable() });
export type Ruling = z.infer<typeof Ruling>;

export const APPLIED: Ruling = { outcome: 'applied', message: null };

export type Step = 'start' | 'arrive' | 'skip' | 'complete' | 'fail';

/** The order as the server finds it when a command arrives, which may be days after it was given. */
export interface Found {
  number: number;
  status: OrderStatus;
  /** It is on this driver's route, and not for a later day. */
  stillTheirs: boolean;
  /** It ended after the moment at which the driver gave the command. */
  endedSince: boolean;
}

/** Progress gives way to dispatch's decisions. A report of work is evidence, and is always kept. */
export function ruleOn(step: Step, { number, status, stillTheirs, endedSince }: Found): Ruling {
  const reports = step === 'complete' || step === 'fail';
  const ruling = (outcome: Outcome, news: string): Ruling => ({
    outcome,
    message: `Order ${number} ${news}`,
  });

  const triesAgain = step === 'complete' || ((step === 'start' || step === 'arrive') && !endedSince);
  if (status === 'completed' || (status === 'failed' && !triesAgain)) {
    const news = status === 'completed' ? 'was already completed.' : 'was already marked as failed.';
    return reports ? ruling('duplicate', `${news} Your report is kept with it.`) : ruling('superseded', news);
  }
  if (stillTheirs) return APPLIED;
  const news = status === 'cancelled' ? 'was cancelled.' : 'was taken off your route.';
  return reports
    ? ruling('held', `${news} Dispatch has your report and will settle it.`)
    : ruling('superseded', news);
}
