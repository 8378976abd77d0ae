import type { Feature } from '../runtime/feature';

export const imports: Feature = {};
