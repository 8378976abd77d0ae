import type { Feature } from '../runtime/feature';

export const sensors: Feature = {};
