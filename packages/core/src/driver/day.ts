import { z } from 'zod';
import { CalendarDate, Id, Instant, Point } from '../contract/fields';
import { InspectionKind, Part } from '../inspections/inspection';
import { Order } from '../orders/api';
import { Leg } from '../planner/legs';

/** An order as its driver sees it: with no price. */
export const Stop = Order.pick({
  id: true,
  number: true,
  customerName: true,
  serviceType: true,
  size: true,
  material: true,
  requestedDate: true,
  window: true,
  status: true,
  truckId: true,
  facilityId: true,
  notes: true,
  etaAt: true,
  endedAt: true,
}).extend({
  site: Point.extend({
    label: z.string(),
    address: z.string(),
    contactName: z.string(),
    gateNotes: z.string(),
    placementNotes: z.string(),
  }),
  /** The site's contact, or else the customer. */
  phone: z.string(),
  /** The container that the order is about, and all that the records have on the site. */
  containerCode: z.string().nullable(),
  codesOnSite: z.array(z.string()),
  failReason: z.string().nullable(),
});
export type Stop = z.infer<typeof Stop>;

/** Collected, and still without its scale ticket: "full, not yet tipped". Its id is its order's. */
export const Load = Stop.pick({
  id: true,
  number: true,
  customerName: true,
  size: true,
  material: true,
  facilityId: true,
}).extend({ collectedCode: z.string().nullable(), collectedAt: Instant });
export type Load = z.infer<typeof Load>;

export const Shift = z.object({ id: Id, truckId: Id, startedAt: Instant, endedAt: Instant.nullable() });
export type Shift = z.infer<typeof Shift>;

export const DriverTruck = z.object({
  id: Id,
  name: z.string(),
  plate: z.string(),
  /** Who has it today. */
  driverId: Id.nullable(),
  driverName: z.string().nullable(),
  openDefects: z.array(z.object({ part: Part, note: z.string(), safeToDrive: z.boolean() })),
});
export type DriverTruck = z.infer<typeof DriverTruck>;

/** A driver's working day, in one read, so that the phone has all of it or none. */
export const Day = z.object({
  date: CalendarDate,
  stops: z.array(Stop),
  /** Everywhere that is left to go, the yard and the facilities included. */
  legs: z.array(Leg),
  loads: z.array(Load),
  /** Oldest first: those that reach into the day. */
  shifts: z.array(Shift),
  inspections: z.array(z.object({ truckId: Id, kind: InspectionKind, at: Instant })),
  trucks: z.array(DriverTruck),
});
export type Day = z.infer<typeof Day>;

/** What the forms offer to pick from. */
export const Choices = z.object({
  /** Those that are free to drop. */
  containers: z.array(z.object({ code: z.string(), size: z.int() })),
  facilities: z.array(Point.extend({ id: Id, name: z.string(), address: z.string() })),
});
export type Choices = z.infer<typeof Choices>;
