import type { Feature } from '../navigation/feature';

export const alerts: Feature = { screens: [] };
