import type { Feature } from '../runtime/feature';
import { forgetOldKeys } from './idempotency';

export const http: Feature = { schedules: [forgetOldKeys] };
