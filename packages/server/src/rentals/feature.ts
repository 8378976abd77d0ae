import type { Feature } from '../runtime/feature';

export const rentals: Feature = {};
