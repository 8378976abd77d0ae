import type { Board, Lane } from '@haulyard/core/dispatch/board';
import type { StopTest } from '@haulyard/core/dispatch/problems';
import Truck from 'lucide-react-native/icons/truck';
import { type ReactNode, useCallback, useEffect, useEffectEvent, useRef } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { usePositions } from '../fleet/usePositions';
import { Button, Empty, useTheme } from '../ui';
import { useDesk } from './desk';
import { usePane } from './drag/usePane';
import { useSetting } from './setting';
import { TruckLane } from './TruckLane';

interface LanesProps {
  board: Board;
  filter?: StopTest;
  isLate: StopTest;
  hidesCompleted: boolean;
}

export function Lanes({ board, filter, isLate, hidesCompleted }: LanesProps): ReactNode {
  const { wide } = useTheme();
  const desk = useDesk();
  const { format, today } = useSetting();
  const { positions, now } = usePositions();
  const list = useRef<FlatList<Lane>>(null);
  const scrollTo = useCallback(
    (offset: number) => list.current?.scrollToOffset({ offset, animated: false }),
    [],
  );
  const { frame, scrolling } = usePane('lanes', scrollTo);

  // While a match is waiting for a truck, every lane stays, to be dropped on.
  const keepsAll = !filter || [...board.unassigned, ...board.leftovers].some(filter);
  const lanes = keepsAll ? board.lanes : board.lanes.filter(({ stops }) => stops.some(filter));

  const reveal = useEffectEvent(() => {
    const index = lanes.findIndex(({ truckId }) => truckId === desk.followed.get());
    const [lane, pane] = [
      desk.dragger.lanes.get(desk.followed.get() ?? ''),
      desk.dragger.panes.get('lanes'),
    ].map((one) => one?.view.getBoundingClientRect());
    const inView = lane && pane && lane.top < pane.bottom - 40 && lane.bottom > pane.top + 40;
    if (index >= 0 && !inView) list.current?.scrollToIndex({ index });
  });
  useEffect(() => desk.followed.subscribe(() => reveal()), [desk]);

  const draw = ({ item: lane }: { item: Lane }): ReactNode => {
    const position = board.date === today ? positions.get(lane.truckId) : undefined;
    return (
      <TruckLane
        {...{ lane, filter, isLate, hidesCompleted }}
        lastPing={position && format.ago(position.recordedAt, now)}
        stale={position?.stale}
      />
    );
  };
  return (
    <View ref={frame} style={styles.lanes}>
      {board.lanes.length === 0 ? (
        <Empty
          icon={Truck}
          title="No trucks — add a truck"
          message="Each truck gets a lane here, to drag orders onto."
          action={<Button title="Add truck" to="/trucks?add=1" />}
        />
      ) : (
        <FlatList
          ref={list}
          data={lanes}
          keyExtractor={({ truckId }) => truckId}
          renderItem={(row) => <>{draw(row)}</>}
          ListEmptyComponent={<Empty title="No stops match" message="Change the filter to see the rest." />}
          initialNumToRender={wide ? 4 : 2}
          maxToRenderPerBatch={2}
          windowSize={3}
          onScrollToIndexFailed={({ index, averageItemLength }) => scrollTo(index * averageItemLength)}
          contentContainerStyle={styles.content}
          {...scrolling}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ lanes: { flex: 1 }, content: { flexGrow: 1, paddingBottom: 72 } });
