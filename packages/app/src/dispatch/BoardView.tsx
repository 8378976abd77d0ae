import type { Board } from '@haulyard/core/dispatch/board';
import type { StopTest } from '@haulyard/core/dispatch/problems';
import { memo, type ReactNode, useDeferredValue, useEffect, useMemo, useState } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { useFormat, useToday } from '../api';
import { makeStyles, useTheme } from '../ui';
import { SIDEBAR_WIDTH } from '../ui/theme';
import { BoardDialogs } from './BoardDialogs';
import { BoardMap } from './BoardMap';
import { createDesk, DeskContext } from './desk';
import { DragSurface } from './drag/DragSurface';
import { Ghost } from './drag/Ghost';
import { Lanes } from './Lanes';
import { SelectionBar } from './SelectionBar';
import { type Setting, SettingContext } from './setting';
import { useMoves } from './useMoves';
import { Waiting } from './Waiting';

export interface BoardViewProps {
  board: Board;
  /** Nothing can be moved: the day is over, or the board is only a proposal. */
  locked: boolean;
  isLate: StopTest;
  filter?: StopTest;
  hidesCompleted: boolean;
  showsMap: boolean;
  showMap: () => void;
}

const MAP_SHARE = 0.3;

/** The unassigned strip, the lanes and the map. */
export const BoardView = memo(function BoardView(props: BoardViewProps): ReactNode {
  const { locked, isLate, filter, hidesCompleted, showsMap, showMap } = props;
  const styles = useStyles();
  const { wide } = useTheme();
  const format = useFormat();
  const today = useToday();
  const [desk] = useState(createDesk);
  const board = useMoves(desk, props.board);
  // The cards are drawn first, since starting a map holds the page up.
  const mapMayStart = useDeferredValue(true, false);
  useEffect(() => desk.followed.subscribe(() => desk.followed.get() && showMap()), [desk, showMap]);

  const room = useWindowDimensions().width - (wide ? SIDEBAR_WIDTH : 0);
  const mapWidth = wide && showsMap ? Math.round(room * MAP_SHARE) : 0;
  const { date } = board;
  const setting = useMemo(
    (): Setting => ({ date, today, format, locked, width: room - mapWidth }),
    [date, today, format, locked, room, mapWidth],
  );
  return (
    <DeskContext value={desk}>
      <SettingContext value={setting}>
        <View style={styles.board}>
          {(wide || !showsMap) && (
            <DragSurface handlers={desk.dragger}>
              <Waiting {...{ board, filter, isLate }} />
              <Lanes {...{ board, filter, isLate, hidesCompleted }} />
              <SelectionBar board={board} />
            </DragSurface>
          )}
          {showsMap && (
            <View style={wide ? [styles.side, { width: mapWidth }] : styles.board}>
              {mapMayStart && <BoardMap {...{ board, filter, isLate }} />}
            </View>
          )}
          <Ghost board={board} />
        </View>
        <BoardDialogs board={board} />
      </SettingContext>
    </DeskContext>
  );
});

const useStyles = makeStyles(({ colors }) => ({
  board: { flex: 1, flexDirection: 'row', backgroundColor: colors.ground },
  side: { borderLeftWidth: 1, borderColor: colors.line },
}));
