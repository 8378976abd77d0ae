import { z } from 'zod';
import { DRIVER, OFFICE } from '../accounts/roles';
import { type Endpoint, endpoint } from '../contract/endpoint';
import { Id, Instant, Nothing, ref, text } from '../contract/fields';
import { Order } from '../orders/api';
import { Completion, Failure, StopResult } from '../stops/report';
import { TicketEntry } from '../tickets/ticket';
import { Choices, Day } from './day';
import { Ruling } from './outcome';

/** `at` is the phone's time when the driver acted. */
const onStop = { id: ref('orders'), at: Instant };

function stopCommand<Input extends z.ZodType>(
  verb: string,
  summary: string,
  input: Input,
): Endpoint<Input, typeof Ruling> {
  return endpoint({
    method: 'POST',
    path: `/api/stops/:id/${verb}`,
    summary,
    access: DRIVER,
    input,
    output: Ruling,
  });
}

/** Taken from any driver who has ever had the stop. The answer says what became of it. */
export const stopCommands = {
  start: stopCommand('start', 'Set off for a stop', z.object(onStop)),
  arrive: stopCommand('arrive', 'Arrive at a stop', z.object(onStop)),
  complete: stopCommand('complete', 'Complete a stop', Completion.extend(onStop)),
  fail: stopCommand('fail', 'Report that a stop could not be done', Failure.extend(onStop)),
  skip: stopCommand('skip', 'Hand a stop back to dispatch', z.object({ ...onStop, reason: text(300) })),
  ticket: stopCommand('ticket', "Add a load's scale ticket", z.object({ ...onStop, ticket: TicketEntry })),
};

export const driverApi = {
  day: endpoint({
    method: 'GET',
    path: '/api/driver/day',
    summary: "Get the driver's stops for today, their shifts, and their loads that await a ticket",
    access: DRIVER,
    topics: ['orders', 'trucks', 'shifts', 'inspections'],
    input: Nothing,
    output: Day,
  }),
  choices: endpoint({
    method: 'GET',
    path: '/api/driver/choices',
    summary: 'Get the containers and facilities that a driver picks from',
    access: DRIVER,
    topics: ['containers', 'facilities'],
    input: Nothing,
    output: Choices,
  }),
  startShift: endpoint({
    method: 'POST',
    path: '/api/shifts',
    summary: 'Start a shift, under an id that the caller makes up',
    access: DRIVER,
    input: z.object({
      id: Id,
      truckId: ref('trucks', 'Choose a truck'),
      at: Instant,
      /** The driver knew that the truck was not theirs, and takes it with its stops for the day. */
      takeOver: z.boolean().default(false),
    }),
    output: Nothing,
  }),
  endShift: endpoint({
    method: 'POST',
    path: '/api/shifts/:id/end',
    summary: 'End a shift',
    access: DRIVER,
    input: z.object({ id: ref('shifts'), at: Instant }),
    output: Nothing,
  }),
};

export const HeldReport = StopResult.extend({ order: Order });
export type HeldReport = z.infer<typeof HeldReport>;

export const heldReportsApi = {
  list: endpoint({
    method: 'GET',
    path: '/api/held-reports',
    summary: "List the drivers' reports that wait for a decision, oldest first",
    access: OFFICE,
    topics: ['alerts'],
    input: Nothing,
    output: z.array(HeldReport),
  }),
  settle: endpoint({
    method: 'POST',
    path: '/api/held-reports/:id/settle',
    summary: "Accept or dismiss a driver's report that came after its order was cancelled or reassigned",
    access: OFFICE,
    input: z.object({ id: ref('stop_results'), decision: z.enum(['accept', 'dismiss']) }),
    output: Nothing,
  }),
};
