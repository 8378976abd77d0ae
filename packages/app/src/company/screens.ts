import type { Feature } from '../navigation/feature';

export const company: Feature = { screens: [] };
