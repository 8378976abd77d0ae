import type { Feature } from '../runtime/feature';

export const driver: Feature = {};
