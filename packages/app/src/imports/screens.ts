import type { Feature } from '../navigation/feature';

export const imports: Feature = { screens: [] };
