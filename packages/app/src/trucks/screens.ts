import type { Feature } from '../navigation/feature';

export const trucks: Feature = { screens: [] };
