import type { Feature } from '../navigation/feature';

export const driver: Feature = { screens: [] };
