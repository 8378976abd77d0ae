import type { Feature } from '../navigation/feature';

export const containers: Feature = { screens: [] };
