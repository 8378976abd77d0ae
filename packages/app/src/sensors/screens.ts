import type { Feature } from '../navigation/feature';

export const sensors: Feature = { screens: [] };
