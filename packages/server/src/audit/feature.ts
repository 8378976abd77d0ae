import type { Feature } from '../runtime/feature';

export const audit: Feature = {};
