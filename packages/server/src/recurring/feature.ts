import type { Feature } from '../runtime/feature';

export const recurring: Feature = {};
