import type { Feature } from '../navigation/feature';

export const orders: Feature = { screens: [] };
