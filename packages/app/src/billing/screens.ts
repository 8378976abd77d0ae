import type { Feature } from '../navigation/feature';

export const billing: Feature = { screens: [] };
