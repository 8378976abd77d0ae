import type { RecurringService } from '@haulyard/core/recurring/api';
import { hasEnded, pauseOn } from '@haulyard/core/recurring/visits';
import type { ReactNode } from 'react';
import { useToday } from '../api';
import { Badge } from '../ui';

export function ServiceBadge({ service }: { service: RecurringService }): ReactNode {
  const today = useToday();
  if (hasEnded(service, today)) return <Badge label="Ended" />;
  if (service.problem) return <Badge tone="red" label="Stopped" />;
  if (pauseOn(service, today)) return <Badge tone="amber" label="Paused" />;
  return <Badge tone="green" label="Running" />;
}
