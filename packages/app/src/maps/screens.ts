import type { Feature } from '../navigation/feature';

export const maps: Feature = { screens: [] };
