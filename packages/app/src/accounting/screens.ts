import type { Feature } from '../navigation/feature';

export const accounting: Feature = { screens: [] };
