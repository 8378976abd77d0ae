import { type Inspection, type Verdict, verdictOf } from '@haulyard/core/inspections/inspection';
import type { ReactNode } from 'react';
import { Badge, type BadgeProps } from '../ui/Badge';

const VERDICTS: Record<Verdict, BadgeProps> = {
  passed: { label: 'No defects', tone: 'green' },
  needsRepair: { label: 'Needs repair', tone: 'amber' },
  unsafe: { label: 'Not safe to drive', tone: 'red' },
  settled: { label: 'Defects closed', tone: 'neutral' },
};

export function VerdictBadge({ inspection }: { inspection: Inspection }): ReactNode {
  return <Badge {...VERDICTS[verdictOf(inspection)]} />;
}
