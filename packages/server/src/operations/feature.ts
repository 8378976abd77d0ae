import type { Feature } from '../runtime/feature';

export const operations: Feature = {};
