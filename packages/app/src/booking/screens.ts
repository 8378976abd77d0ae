import type { Feature } from '../navigation/feature';

export const booking: Feature = { screens: [] };
