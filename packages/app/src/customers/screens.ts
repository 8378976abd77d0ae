import type { Feature } from '../navigation/feature';

export const customers: Feature = { screens: [] };
