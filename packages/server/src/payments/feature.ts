import type { Feature } from '../runtime/feature';

export const payments: Feature = {};
