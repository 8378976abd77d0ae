import type { Feature } from '../runtime/feature';

export const reports: Feature = {};
