import type { Feature } from '../runtime/feature';

export const search: Feature = {};
