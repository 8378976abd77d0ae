import { z } from 'zod';

export const MoveKind = z.enum(['dropped', 'collected', 'tipped', 'corrected']);
export type MoveKind = z.infer<typeof MoveKind>;
