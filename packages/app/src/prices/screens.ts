import type { Feature } from '../navigation/feature';

export const prices: Feature = { screens: [] };
