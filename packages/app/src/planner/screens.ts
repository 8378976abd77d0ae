import type { Feature } from '../navigation/feature';

export const planner: Feature = { screens: [] };
