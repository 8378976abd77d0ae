import { plannerApi } from '@haulyard/core/planner/api';
import Route from 'lucide-react-native/icons/route';
import type { ReactNode } from 'react';
import { useAction } from '../api';
import { Button, useTheme } from '../ui';
import { isRunning, type Planning } from './usePlanning';

export function PlanButton({ date, planning }: { date: string; planning: Planning }): ReactNode {
  const { wide } = useTheme();
  const start = useAction(plannerApi.start);
  return (
    <Button
      icon={Route}
      title={wide ? 'Plan day' : undefined}
      aria-label="Plan day"
      disabled={!planning.hasStops}
      loading={start.pending || isRunning(planning.plan)}
      onPress={() => void start.run({ date })}
    />
  );
}
