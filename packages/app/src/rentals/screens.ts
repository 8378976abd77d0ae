import type { Feature } from '../navigation/feature';

export const rentals: Feature = { screens: [] };
