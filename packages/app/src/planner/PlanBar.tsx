import type { Board } from '@haulyard/core/dispatch/board';
import { type Plan, plannerApi } from '@haulyard/core/planner/api';
import type { ReactNode } from 'react';
import { refreshTopics, useAction } from '../api';
import {
  Button,
  makeStyles,
  ProgressBar,
  Row,
  Stack,
  Text,
  toast,
  toastError,
  type Tone,
  useTheme,
} from '../ui';
import { startPlan, undoPlan } from './actions';
import { Comparison } from './Comparison';
import { PlanWarnings } from './PlanWarnings';
import { isRunning } from './usePlanning';

/** Above the lanes: a plan's progress, and then its proposal. */
export function PlanBar({ plan, board }: { plan: Plan; board: Board }): ReactNode {
  const { id, date, truckId, overtimeHours, status, proposal } = plan;
  const discard = useAction(plannerApi.discard);
  const accept = useAction(plannerApi.accept, {
    onDone: () => toast('Plan accepted', { action: { label: 'Undo', onPress: () => undoPlan(id) } }),
    onError(error) {
      toastError(error);
      refreshTopics(['orders']);
    },
  });
  const dismiss = (title: string): ReactNode => (
    <Button title={title} loading={discard.pending} onPress={() => void discard.run({ id })} />
  );
  const truck = board.lanes.find((lane) => lane.truckId === truckId)?.name;

  if (isRunning(plan))
    return (
      <Bar
        title={`Planning ${truck ?? 'the day'}…`}
        note={status === 'measuring' ? 'Measuring the roads' : 'Comparing routes'}
        actions={dismiss('Cancel')}
      >
        <ProgressBar label="Planning" tone="blue" value={plan.progress} />
      </Bar>
    );

  if (status !== 'proposed' || !proposal)
    return (
      <Bar
        tone={status === 'failed' ? 'red' : 'amber'}
        title={
          status === 'failed'
            ? 'Planning stopped before it was done'
            : 'The board changed, so this plan is out of date'
        }
        note="The plan moved nothing."
        actions={
          <>
            {dismiss('Discard')}
            <Button
              kind="main"
              title="Plan again"
              onPress={() => startPlan({ date, truckId, overtimeHours })}
            />
          </>
        }
      />
    );

  const isEmpty = proposal.routes.every(({ proposed }) => proposed.stops.length === 0);
  return (
    <>
      {proposal.improves ? (
        <Bar
          title={truck ? `Proposed plan for ${truck}` : 'Proposed plan'}
          note="Nothing moves until you accept."
          actions={
            <>
              {dismiss('Discard')}
              <Button
                kind="main"
                title="Accept plan"
                loading={accept.pending}
                onPress={() => void accept.run({ id })}
              />
            </>
          }
        >
          <Comparison routes={proposal.routes} />
        </Bar>
      ) : (
        <Bar
          title={isEmpty ? 'No stop could be planned' : 'No better plan was found'}
          note="The routes stay as they are."
          actions={dismiss('Close')}
        />
      )}
      <PlanWarnings {...{ plan, proposal, board }} />
    </>
  );
}

interface BarProps {
  tone?: Tone;
  title: string;
  note: string;
  actions: ReactNode;
  children?: ReactNode;
}

function Bar({ tone = 'blue', title, note, actions, children }: BarProps): ReactNode {
  const styles = useStyles();
  const { tones, wide } = useTheme();
  return (
    <Stack
      role="region"
      aria-label="Plan"
      gap={8}
      style={[styles.bar, { backgroundColor: tones[tone].fill }]}
    >
      <Row gap={wide ? 32 : 8}>
        <Stack role="status" gap={0} grow={!wide}>
          <Text weight="semibold" tone={tone}>
            {title}
          </Text>
          <Text variant="caption" muted>
            {note}
          </Text>
        </Stack>
        {wide && <Stack grow>{children}</Stack>}
        <Row>{actions}</Row>
      </Row>
      {!wide && children}
    </Stack>
  );
}

const useStyles = makeStyles(({ colors, gutter }) => ({
  bar: { paddingHorizontal: gutter, paddingVertical: 8, borderBottomWidth: 1, borderColor: colors.line },
}));
