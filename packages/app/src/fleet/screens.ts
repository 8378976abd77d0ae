import type { Feature } from '../navigation/feature';

export const fleet: Feature = { screens: [] };
