import type { Feature } from '../navigation/feature';

export const portal: Feature = { screens: [] };
