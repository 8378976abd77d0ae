import { allStops, type Board, type BoardStop, isFinished, type Lane } from '@haulyard/core/dispatch/board';
import type { StopTest } from '@haulyard/core/dispatch/problems';
import { facilitiesApi } from '@haulyard/core/facilities/api';
import X from 'lucide-react-native/icons/x';
import { type ReactNode, useDeferredValue, useMemo } from 'react';
import { View } from 'react-native';
import { useApi, useDebounced, useMe } from '../api';
import { usePositions } from '../fleet/usePositions';
import { type MapLine, type MapMarker, MapView } from '../maps';
import { go } from '../navigation';
import { STATUS_TONES } from '../orders/StatusBadge';
import { useStore } from '../store';
import { IconButton, makeStyles, RADIUS, Row, Stack, Text, useTheme } from '../ui';
import { useDesk } from './desk';
import { useSetting } from './setting';
import { type Road, useRoads } from './useRoads';

/** More lines than this hide the map, so a larger fleet shows one truck's at a time. */
const MAX_ROUTES = 12;

interface BoardMapProps {
  board: Board;
  filter?: StopTest;
  isLate: StopTest;
}

export function BoardMap({ filter, isLate, ...props }: BoardMapProps): ReactNode {
  const { wide } = useTheme();
  const { yard } = useMe().company;
  const { today } = useSetting();
  const desk = useDesk();
  const board = useDeferredValue(props.board);
  const markedId = useDebounced(useStore(desk.marked), 100);
  const selected = useDeferredValue(useStore(desk.selected));
  const followedId = useStore(desk.followed);
  const followed = board.lanes.find(({ truckId }) => truckId === followedId);
  const { positions } = usePositions();
  const allFacilities = useApi(facilitiesApi.list, {}).data;
  const facilities = useMemo(() => allFacilities?.filter(({ archived }) => !archived), [allFacilities]);

  const lanes = useMemo(() => (followed ? [followed] : board.lanes), [board.lanes, followed]);
  const routed = useMemo(() => {
    const working = lanes.filter(({ stops }) => stops.length > 0);
    return working.length > MAX_ROUTES ? [] : working;
  }, [lanes]);
  const roads = useRoads(routed, facilities);
  const alone = !!followed;
  const lines = useMemo(
    () =>
      roads
        .flatMap(({ legs }) => legs)
        .map(({ line, byRoad }, at): MapLine => ({
          id: String(at),
          path: line,
          dashed: !byRoad,
          tone: 'blue',
          faint: !alone,
        })),
    [roads, alone],
  );

  const stops = useMemo(() => {
    // While the whole fleet is shown at work, what it has completed is only clutter.
    const busy = !alone && lanes.some((lane) => !lane.stops.every(isFinished));
    const markerOf = (stop: BoardStop, place?: number): MapMarker | [] =>
      (filter ? !filter(stop) : busy && stop.status === 'completed' && stop.id !== markedId)
        ? []
        : {
            id: stop.id,
            kind: 'stop',
            point: stop,
            label: place?.toString(),
            tone: isLate(stop) ? 'red' : place ? STATUS_TONES[stop.status] : 'amber',
            caption: stop.id === markedId ? stop.customerName : undefined,
            selected: stop.id === markedId || selected.includes(stop.id),
          };
    return [
      ...[...board.leftovers, ...board.unassigned].flatMap((stop) => markerOf(stop)),
      ...lanes.flatMap((lane) => lane.stops.flatMap((stop, at) => markerOf(stop, at + 1))),
    ];
  }, [board, lanes, alone, filter, isLate, markedId, selected]);

  const markers = useMemo(() => {
    const trucks = (board.date === today ? lanes : []).flatMap(({ truckId: id, name }): MapMarker | [] => {
      const point = positions.get(id);
      if (!point) return [];
      const { stale, heading } = point;
      return { id, kind: 'truck', point, heading, tone: stale ? 'neutral' : undefined, caption: name };
    });
    const places = (facilities ?? []).map((point): MapMarker => ({
      id: point.id,
      kind: 'facility',
      point,
      caption: alone ? point.name : undefined,
    }));
    return [
      ...stops,
      ...trucks,
      ...places,
      ...(yard ? [{ id: 'yard', kind: 'yard', point: yard } as const] : []),
    ];
  }, [stops, lanes, positions, facilities, yard, alone, board.date, today]);

  function press({ id, kind }: MapMarker): void {
    if (kind === 'truck') desk.followed.set(id);
    if (kind !== 'stop') return;
    if (!wide || id === markedId) return go(`/orders/${id}`);
    desk.marked.set(id);
    const lane = board.lanes.find((one) => one.stops.some((stop) => stop.id === id));
    if (lane) desk.followed.set(lane.truckId);
  }

  const framed = followed?.stops ?? allStops(board);
  const ends = alone ? lines.flatMap(({ path }) => path.slice(-1)).map(([lon, lat]) => ({ lon, lat })) : [];
  return (
    <View style={{ flex: 1 }}>
      <MapView
        label="Map of the day's stops"
        {...{ markers, lines }}
        fit={framed.length > 0 ? [...framed, ...ends, ...(yard ? [yard] : [])] : undefined}
        fitKey={`${followed?.truckId} ${framed.length > 0} ${ends.length > 0}`}
        onMarkerPress={press}
      />
      {followed && <RouteSummary lane={followed} road={roads[0]} />}
    </View>
  );
}

function RouteSummary({ lane, road }: { lane: Lane; road?: Road }): ReactNode {
  const styles = useStyles();
  const desk = useDesk();
  const { format } = useSetting();
  const total = (of: 'meters' | 'seconds'): number => road?.legs.reduce((sum, leg) => sum + leg[of], 0) ?? 0;
  const rough = road?.legs.some(({ byRoad }) => !byRoad) ? 'About ' : '';
  const left = lane.stops.every(isFinished) ? '' : ' left';
  return (
    <Row style={styles.summary}>
      <Stack gap={0} grow>
        <Text weight="semibold" lines={1}>
          {lane.name}
        </Text>
        <Text variant="caption" muted lines={1}>
          {road
            ? `${rough}${format.distance(total('meters'))} · ${format.duration(total('seconds'))} of driving${left}`
            : (lane.driverName ?? 'No driver')}
        </Text>
      </Stack>
      <IconButton icon={X} label="Show every truck" onPress={() => desk.followed.set(null)} />
    </Row>
  );
}

const useStyles = makeStyles(({ colors, shadow }) => ({
  summary: {
    position: 'absolute',
    top: 10,
    left: 10,
    right: 56,
    paddingLeft: 12,
    paddingRight: 4,
    paddingVertical: 6,
    borderRadius: RADIUS,
    backgroundColor: colors.surface,
    boxShadow: shadow,
  },
}));
