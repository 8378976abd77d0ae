import type { Feature } from '../navigation/feature';

export const dispatch: Feature = { screens: [] };
