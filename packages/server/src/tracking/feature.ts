import type { Feature } from '../runtime/feature';

export const tracking: Feature = {};
