import { z } from 'zod';
import { DRIVER, OFFICE } from '../accounts/roles';
import { endpoint } from '../contract/endpoint';
import { CalendarDate, Id, Latitude, Longitude, Nothing, ref } from '../contract/fields';
import { DROP_REASONS, type DropReason } from './filter';

export const MAX_PINGS = 2000;

export const GpsPing = z.object({
  lat: z.number(),
  lon: z.number(),
  speedKph: z.number().nullish(),
  heading: z.number().nullish(),
  accuracyMeters: z.number().nullish(),
  recordedAt: z.iso.datetime({ offset: true }),
});
export type GpsPing = z.infer<typeof GpsPing>;

/** An item that does not fit becomes null, to be dropped and counted while the rest of its batch goes on. */
export function orUnreadable<Item extends z.ZodType>(item: Item): z.ZodCatch<z.ZodNullable<Item>> {
  return item.nullable().catch(null);
}

export const DropCounts = z.partialRecord(z.enum(Object.keys(DROP_REASONS) as DropReason[]), z.int());

/** Sent once the accepted messages are stored for good. Nothing in it asks for a resend. */
export const Receipt = z.object({ accepted: z.int(), dropped: DropCounts });
export type Receipt = z.infer<typeof Receipt>;

const Located = z.object({
  lat: Latitude,
  lon: Longitude,
  speedKph: z.number().nullable(),
  heading: z.number().nullable(),
  recordedAt: z.string(),
});

/** A truck's latest fix. Hints on the `fleet` topic carry a list of these. */
export const TruckPosition = Located.extend({ truckId: Id });
export type TruckPosition = z.infer<typeof TruckPosition>;

export const TrailPoint = Located;
export type TrailPoint = z.infer<typeof TrailPoint>;

export const fleetApi = {
  postPings: endpoint({
    method: 'POST',
    path: '/api/trucks/:truckId/pings',
    summary: "Report positions from the driver's phone. Sending them again changes nothing",
    access: DRIVER,
    input: z.object({ truckId: ref('trucks'), pings: z.array(orUnreadable(GpsPing)).max(MAX_PINGS) }),
    output: Receipt,
  }),
  positions: endpoint({
    method: 'GET',
    path: '/api/fleet/positions',
    summary: 'Get the latest position of every truck that has reported one',
    access: OFFICE,
    topics: ['fleet'],
    input: Nothing,
    output: z.object({ positions: z.array(TruckPosition) }),
  }),
  trail: endpoint({
    method: 'GET',
    path: '/api/trucks/:truckId/pings',
    summary: 'Get where a truck went on a day, oldest first',
    access: OFFICE,
    input: z.object({ truckId: ref('trucks'), date: CalendarDate }),
    output: z.object({ pings: z.array(TrailPoint), meters: z.number() }),
  }),
};
