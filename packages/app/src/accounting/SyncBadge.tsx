import type { SyncState } from '@haulyard/core/billing/invoice';
import type { ReactNode } from 'react';
import { Badge, type BadgeProps } from '../ui/Badge';

const BADGES: Record<SyncState, BadgeProps> = {
  pending: { label: 'Syncing' },
  synced: { label: 'Synced' },
  error: { label: 'Sync error', tone: 'red' },
};

export function SyncBadge({ state }: { state: SyncState }): ReactNode {
  return <Badge {...BADGES[state]} />;
}
