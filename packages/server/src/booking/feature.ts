import type { Feature } from '../runtime/feature';

export const booking: Feature = {};
