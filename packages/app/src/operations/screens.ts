import type { Feature } from '../navigation/feature';

export const operations: Feature = { screens: [] };
