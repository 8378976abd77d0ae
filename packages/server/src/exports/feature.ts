import type { Feature } from '../runtime/feature';

export const exporting: Feature = {};
