import type { Feature } from '../runtime/feature';

export const planner: Feature = {};
