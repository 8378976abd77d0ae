import type { Feature } from '../navigation/feature';

export const payments: Feature = { screens: [] };
