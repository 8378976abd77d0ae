import type { Feature } from '../runtime/feature';

export const messages: Feature = {};
