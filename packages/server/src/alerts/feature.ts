import type { Feature } from '../runtime/feature';

export const alerts: Feature = {};
