import type { ImportStatus, ImportSummary } from '@haulyard/core/imports/api';
import type { ReactNode } from 'react';
import { Badge, type Tone } from '../ui';

const BADGES: Record<ImportStatus, { label: string; tone?: Tone }> = {
  checking: { label: 'Checking', tone: 'blue' },
  checked: { label: 'Preview' },
  importing: { label: 'Importing', tone: 'blue' },
  done: { label: 'Imported', tone: 'green' },
  failed: { label: 'Failed', tone: 'red' },
};

export function ImportBadge({ kind, status }: ImportSummary): ReactNode {
  return kind === 'tickets' && status === 'checked' ? (
    <Badge label="Compared" />
  ) : (
    <Badge {...BADGES[status]} />
  );
}
