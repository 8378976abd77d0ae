import type { DefaultTimestamp } from '../database/columns';

export interface OperationTables {
  processes: { id: string; secretCheck: string; jobRunner: string | null; seenAt: DefaultTimestamp };
}
