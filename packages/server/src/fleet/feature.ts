import type { Feature } from '../runtime/feature';

export const fleet: Feature = {};
