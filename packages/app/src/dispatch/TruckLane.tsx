import { count } from '@haulyard/core/company/format';
import { isFinished, type Lane, remaining } from '@haulyard/core/dispatch/board';
import type { StopTest } from '@haulyard/core/dispatch/problems';
import { memo, type ReactNode, useMemo } from 'react';
import { LanePreview } from '../planner/PreviewNotes';
import { Badge, Menu, ProgressBar, Row, Spacer, Stack, Text, Touchable, useTheme, webProps } from '../ui';
import { Band } from './Band';
import { useDesk, useFact } from './desk';
import { listIn } from './drag/dragger';
import { laneMenu } from './menus';
import { useSetting } from './setting';
import { StopCard } from './StopCard';

interface HeadProps {
  lane: Lane;
  /** "3 min ago". */
  lastPing?: string;
  stale?: boolean;
}

interface TruckLaneProps extends HeadProps {
  filter?: StopTest;
  isLate: StopTest;
  hidesCompleted: boolean;
}

export const TruckLane = memo(function TruckLane({
  filter,
  isLate,
  hidesCompleted,
  ...head
}: TruckLaneProps): ReactNode {
  const { truckId, name, stops } = head.lane;
  const { dragger } = useDesk();
  const { locked } = useSetting();
  const listed = useMemo(() => listIn(dragger.lanes, truckId, {}), [dragger, truckId]);
  const targeted = useFact(dragger.drag, (drag) => drag?.over?.truckId === truckId);
  const toDo = remaining(stops);
  const shown = stops.filter((stop) =>
    filter ? filter(stop) : !hidesCompleted || stop.status !== 'completed',
  );
  const note =
    stops.length > 0 ? `${count(stops.length, 'stop')} hidden` : locked ? 'No stops' : 'Drag an order here';
  return (
    <Band
      ref={listed}
      label={name}
      head={
        <>
          <Head {...head} />
          <LanePreview truckId={truckId} />
        </>
      }
      targeted={targeted}
      note={shown.length === 0 && note}
    >
      {shown.map((stop) => {
        const at = toDo.indexOf(stop.id);
        return (
          <StopCard
            key={stop.id}
            {...{ stop, truckId }}
            place={stops.indexOf(stop) + 1}
            late={isLate(stop)}
            last={stop === shown.at(-1)}
            previousId={toDo[at - 1]}
            nextId={at < 0 ? undefined : toDo[at + 1]}
          />
        );
      })}
    </Band>
  );
});

function Head({ lane, lastPing, stale }: HeadProps): ReactNode {
  const { truckId, name, driverName, stops } = lane;
  const { wide } = useTheme();
  const desk = useDesk();
  const setting = useSetting();
  const followed = useFact(desk.followed, (id) => id === truckId);
  const done = stops.filter(isFinished).length;
  const thumb = !wide && ({ minHeight: 44, justifyContent: 'center' } as const);

  const truck = (
    <Touchable
      fade
      {...webProps({ 'aria-pressed': followed, title: 'Show its route on the map' })}
      onPress={() => desk.followed.set(followed && wide ? null : truckId)}
      style={[{ flexShrink: 1 }, thumb]}
    >
      <Text weight="semibold" tone={followed && wide ? 'blue' : undefined} lines={1}>
        {name}
      </Text>
    </Touchable>
  );
  const driver = (
    <Touchable
      fade
      disabled={setting.locked}
      {...webProps({ title: 'Change the driver for this day' })}
      onPress={() => desk.question.set({ ask: 'driver', truckId })}
      style={[{ flexShrink: 3 }, thumb]}
    >
      <Text variant="caption" muted tone={driverName || stops.length === 0 ? undefined : 'amber'} lines={1}>
        {driverName ?? 'No driver'}
      </Text>
    </Touchable>
  );
  const progress = stops.length > 0 && (
    <Text variant="caption" muted style={{ flexShrink: 0 }}>
      {done} of {stops.length}
    </Text>
  );
  const menu = <Menu size="small" label={`Actions for ${name}`} items={laneMenu(desk, setting, lane)} />;

  if (!wide)
    return (
      <Row>
        {truck}
        {driver}
        <Spacer />
        {stale && <Badge tone="amber" label="Stale" />}
        {progress}
        {menu}
      </Row>
    );
  return (
    <Stack gap={2}>
      <Row gap={4} justify="space-between" style={{ marginBottom: -4 }}>
        {truck}
        {menu}
      </Row>
      {driver}
      {progress && (
        <Row style={{ paddingRight: 6 }}>
          {progress}
          <Stack grow>
            <ProgressBar label={`${name}'s progress`} tone="green" value={done / stops.length} />
          </Stack>
        </Row>
      )}
      {lastPing && (
        <Text variant="caption" muted tone={stale ? 'amber' : undefined} lines={1}>
          {stale ? 'Stale' : 'Ping'} · {lastPing}
        </Text>
      )}
    </Stack>
  );
}
