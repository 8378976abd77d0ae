import type { Feature } from '../runtime/feature';

export const inspections: Feature = {};
