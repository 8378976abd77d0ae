import { z } from 'zod';

export const RentalStatus = z.enum(['booked', 'active', 'ended', 'cancelled']);
export type RentalStatus = z.infer<typeof RentalStatus>;
