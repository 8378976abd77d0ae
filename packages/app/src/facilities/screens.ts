import type { Feature } from '../navigation/feature';

export const facilities: Feature = { screens: [] };
