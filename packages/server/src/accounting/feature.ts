import type { Feature } from '../runtime/feature';

export const accounting: Feature = {};
