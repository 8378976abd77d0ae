import type { Feature } from '../navigation/feature';

export const inspections: Feature = { screens: [] };
