import type { Feature } from '../navigation/feature';

export const recurring: Feature = { screens: [] };
