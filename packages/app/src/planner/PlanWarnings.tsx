import { count } from '@haulyard/core/company/format';
import { allStops, type Board } from '@haulyard/core/dispatch/board';
import { jobName } from '@haulyard/core/orders/service';
import { MAX_OVERTIME_HOURS, type Plan } from '@haulyard/core/planner/api';
import { type Proposal, proposedStops } from '@haulyard/core/planner/proposal';
import { type ReactNode, useState } from 'react';
import { useFormat } from '../api';
import { Banner, Button, Dialog, Divider, Stack, Text } from '../ui';
import { startPlan } from './actions';

interface PlanWarningsProps {
  plan: Plan;
  proposal: Proposal;
  board: Board;
}

/** What a proposal leaves out or only estimates. */
export function PlanWarnings(props: PlanWarningsProps): ReactNode {
  const { plan, proposal, board } = props;
  const [listing, setListing] = useState(false);
  const leftOut = proposal.leftOut.length;
  const offMap = [...proposedStops(proposal).values()].filter((stop) => stop.offMap).length;
  const warnings = [
    leftOut > 0 && `${count(leftOut, 'stop')} left out.`,
    ...proposal.unusedTrucks,
    offMap > 0 && `Drives are straight-line estimates for ${count(offMap, 'stop')} off the map.`,
    !plan.truckId && board.leftovers.length > 0 && 'Move left-over stops to this day to plan them.',
  ].filter(Boolean);
  if (warnings.length === 0) return null;
  return (
    <>
      <Banner
        flush
        tone="amber"
        action={leftOut > 0 && <Button size="small" title="See why" onPress={() => setListing(true)} />}
      >
        {warnings.join(' ')}
      </Banner>
      {listing && <LeftOutDialog {...props} onClose={() => setListing(false)} />}
    </>
  );
}

function LeftOutDialog({
  plan,
  proposal,
  board,
  onClose,
}: PlanWarningsProps & { onClose: () => void }): ReactNode {
  const { date, truckId, overtimeHours } = plan;
  const { leftOut, endsAt } = proposal;
  const format = useFormat();
  const stops = new Map(allStops(board).map((stop) => [stop.id, stop]));
  const mayExtend = leftOut.some(({ needsTime }) => needsTime) && overtimeHours < MAX_OVERTIME_HOURS;
  const extend = (): void => {
    onClose();
    startPlan({ date, truckId, overtimeHours: overtimeHours + 1 });
  };
  return (
    <Dialog
      title={`${count(leftOut.length, 'stop')} left out`}
      onClose={onClose}
      notice={mayExtend && <Text muted>This plan has the trucks back by {format.time(endsAt)}.</Text>}
      footer={mayExtend && <Button kind="main" title="Plan with an hour more" onPress={extend} />}
    >
      <Stack role="list" gap={10}>
        {leftOut.map(({ orderId, reason }, at) => {
          const stop = stops.get(orderId);
          return (
            <Stack key={orderId} role="listitem" gap={10}>
              {at > 0 && <Divider />}
              <Stack gap={0}>
                <Text weight="medium">
                  {stop && `Order ${stop.number} · ${jobName(stop)} · ${stop.customerName}`}
                </Text>
                <Text muted>{reason}</Text>
              </Stack>
            </Stack>
          );
        })}
      </Stack>
    </Dialog>
  );
}
