import { count } from '@haulyard/core/company/format';
import { allStops, type Board } from '@haulyard/core/dispatch/board';
import { jobName, SERVICE_STEPS } from '@haulyard/core/orders/service';
import { MAX_OVERTIME_HOURS, type Plan } from '@haulyard/core/planner/api';
import { type Lack, type Proposal, proposedStops } from '@haulyard/core/planner/proposal';
import { type ReactNode, useState } from 'react';
import { useFormat } from '../api';
import { go } from '../navigation';
import { Banner, Button, Dialog, Divider, Stack, Text } from '../ui';
import { startPlan } from './actions';

interface PlanWarningsProps {
  plan: Plan;
  proposal: Proposal;
  board: Board;
}

function warningsOf({ plan, proposal, board }: PlanWarningsProps): string {
  const { leftOut, routes, unusedTrucks } = proposal;
  const planned = proposedStops(proposal);
  const dropped = leftOut.filter(({ orderId }) => routes.some(({ was }) => was.includes(orderId))).length;
  const offMap = [...planned.values()].filter((stop) => stop.offMap).length;
  const untaken = allStops(board)
    .filter(
      ({ id, serviceType }) => SERVICE_STEPS[serviceType].collects && planned.get(id)?.facilityId === null,
    )
    .map(({ material }) => material);
  const leftovers = plan.truckId ? 0 : board.leftovers.length;
  const warnings = [
    leftOut.length > 0 && `${count(leftOut.length, 'stop')} left out.`,
    dropped > 0 && `Accepting unassigns ${count(dropped, 'stop')}.`,
    ...unusedTrucks,
    untaken.length > 0 &&
      `No facility takes ${[...new Set(untaken)].join(' or ')}, so the times allow nothing for tipping it.`,
    offMap > 0 && `Drives are straight-line estimates for ${count(offMap, 'stop')} off the map.`,
    leftovers > 0 && `${count(leftovers, 'stop')} from an earlier day can be planned once moved to this one.`,
  ];
  return warnings.filter(Boolean).join(' ');
}

/** What a proposal leaves out or only estimates. */
export function PlanWarnings(props: PlanWarningsProps): ReactNode {
  const [listing, setListing] = useState(false);
  const leftOut = props.proposal.leftOut.length;
  const warnings = warningsOf(props);
  if (!warnings) return null;
  return (
    <>
      <Banner
        flush
        tone="amber"
        action={leftOut > 0 && <Button size="small" title="See why" onPress={() => setListing(true)} />}
      >
        {warnings}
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
  const lacking = (what: Lack): boolean => leftOut.some(({ lacks }) => lacks === what);
  const mayExtend = lacking('time') && overtimeHours < MAX_OVERTIME_HOURS;
  const extend = (): void => {
    onClose();
    startPlan({ date, truckId, overtimeHours: overtimeHours + 1 });
  };
  const openFacilities = (): void => {
    onClose();
    go('/facilities');
  };
  const remedies = [
    lacking('facility') && <Button key="facility" title="Open facilities" onPress={openFacilities} />,
    mayExtend && <Button key="time" kind="main" title="Plan with an hour more" onPress={extend} />,
  ].filter(Boolean);
  return (
    <Dialog
      title={`${count(leftOut.length, 'stop')} left out`}
      onClose={onClose}
      notice={mayExtend && <Text muted>This plan has the trucks back by {format.time(endsAt)}.</Text>}
      footer={remedies.length > 0 && remedies}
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
