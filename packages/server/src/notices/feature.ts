import type { Feature } from '../runtime/feature';

export const notices: Feature = {};
