import type { Feature } from '../runtime/feature';

export const billing: Feature = {};
