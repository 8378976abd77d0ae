import { z } from 'zod';
import { ADMIN, OFFICE } from '../accounts/roles';
import { endpoint } from '../contract/endpoint';
import { CalendarDate, Id, Nothing, Point, Price, ref } from '../contract/fields';
import { TimeOfDay } from '../facilities/api';
import { NewOrder } from '../orders/api';
import { Proposal, TimedStop } from './proposal';

export const MAX_OVERTIME_HOURS = 12;

export const PlannerSettings = z
  .object({
    /** When trucks may leave the yard, and must be back. */
    dayStarts: TimeOfDay,
    dayEnds: TimeOfDay,
    /** Of a truck and its driver. It decides how far a lower tipping price is worth driving. */
    hourlyCost: Price.min(1, 'Enter more than zero'),
  })
  .refine(({ dayStarts, dayEnds }) => dayStarts < dayEnds, {
    path: ['dayEnds'],
    error: 'This is not after they leave',
  });
export type PlannerSettings = z.infer<typeof PlannerSettings>;

export const PlanRequest = z.object({
  date: CalendarDate,
  /** Plans only the stops that this truck has. */
  truckId: ref('trucks').nullable().default(null),
  overtimeHours: z.int().min(0).max(MAX_OVERTIME_HOURS).default(0),
});
export type PlanRequest = z.infer<typeof PlanRequest>;

export const Plan = z.object({
  id: Id,
  date: z.string(),
  truckId: Id.nullable(),
  overtimeHours: z.int(),
  status: z.enum(['measuring', 'searching', 'proposed', 'outdated', 'failed']),
  /** From 0 to 1. */
  progress: z.number(),
  proposal: Proposal.nullable(),
});
export type Plan = z.infer<typeof Plan>;

/** An order that may not be saved yet. */
export const JobToFit = NewOrder.pick({
  serviceType: true,
  size: true,
  material: true,
  requestedDate: true,
  window: true,
}).extend({
  ...Point.shape,
  orderId: ref('orders').optional(),
});
export type JobToFit = z.infer<typeof JobToFit>;

export const BestSpot = TimedStop.pick({ facilityId: true, arrivesAt: true, offMap: true }).extend({
  truckId: Id,
  truckName: z.string(),
  /** Its number in the route, and the stop that would follow it. */
  place: z.int(),
  beforeId: Id.nullable(),
  addedSeconds: z.number(),
  /** What is wrong with even this spot: "It makes 1 stop late." */
  drawback: z.string().nullable(),
});
export type BestSpot = z.infer<typeof BestSpot>;

const OnePlan = z.object({ id: ref('plans') });

export const plannerApi = {
  start: endpoint({
    method: 'POST',
    path: '/api/planner/plans',
    summary:
      "Start planning a day, or one truck's route. It replaces the caller's last proposal for that day",
    access: OFFICE,
    input: PlanRequest,
    output: z.object({ id: Id }),
  }),
  current: endpoint({
    method: 'GET',
    path: '/api/planner/plans/current',
    summary:
      "Get the caller's plan for a day, with its progress or its proposal, and the plan that can be undone",
    access: OFFICE,
    topics: ['plans', 'orders', 'trucks', 'customers'],
    input: z.object({ date: CalendarDate }),
    output: z.object({ plan: Plan.nullable(), undoableId: Id.nullable() }),
  }),
  discard: endpoint({
    method: 'DELETE',
    path: '/api/planner/plans/:id',
    summary: 'Cancel planning, or discard its proposal',
    access: OFFICE,
    input: OnePlan,
    output: Nothing,
  }),
  accept: endpoint({
    method: 'POST',
    path: '/api/planner/plans/:id/accept',
    summary: 'Put a proposal on the board, unless the board has changed since planning began',
    access: OFFICE,
    input: OnePlan,
    output: Nothing,
  }),
  undo: endpoint({
    method: 'POST',
    path: '/api/planner/plans/:id/undo',
    summary: 'Put back the routes that an accepted plan replaced, unless they have changed since',
    access: OFFICE,
    input: OnePlan,
    output: Nothing,
  }),
  pin: endpoint({
    method: 'PUT',
    path: '/api/planner/pins/:orderId',
    summary: 'Pin a stop to its truck, so that plans leave it there, or unpin it',
    access: OFFICE,
    input: z.object({ orderId: ref('orders'), pinned: z.boolean() }),
    output: Nothing,
  }),
  bestSpot: endpoint({
    method: 'GET',
    path: '/api/planner/best-spot',
    summary: 'Get the truck, and the place in its route, where a job adds least',
    access: OFFICE,
    topics: ['orders', 'trucks', 'facilities', 'company'],
    input: JobToFit,
    output: z.object({ spot: BestSpot.nullable() }),
  }),
  place: endpoint({
    method: 'POST',
    path: '/api/planner/place',
    summary: "Put an order at a spot in a truck's route",
    access: OFFICE,
    input: z.object({
      orderId: ref('orders'),
      truckId: ref('trucks'),
      beforeId: ref('orders').nullable(),
      facilityId: ref('facilities').nullable(),
    }),
    output: Nothing,
  }),
  settings: endpoint({
    method: 'GET',
    path: '/api/planner/settings',
    summary: 'Get the working day and the cost of a truck hour',
    access: OFFICE,
    topics: ['company'],
    input: Nothing,
    output: PlannerSettings,
  }),
  saveSettings: endpoint({
    method: 'PUT',
    path: '/api/planner/settings',
    summary: 'Set the working day and the cost of a truck hour',
    access: ADMIN,
    input: PlannerSettings,
    output: PlannerSettings,
  }),
};
