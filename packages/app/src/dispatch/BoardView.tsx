import type { Board } from '@haulyard/core/dispatch/board';
import type { StopTest } from '@haulyard/core/dispatch/problems';
import { memo, type ReactNode, useDeferredValue, useEffect, useMemo, useState } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { useFormat, useToday } from '../api';
import { makeStyles, useTheme } from '../ui';
import { SIDEBAR_WIDTH } from '../ui/theme';
import { widthsIn } from './Band';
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

  const widths = widthsIn(useWindowDimensions().width - SIDEBAR_WIDTH);
  const cardWidth = wide ? widths.card : undefined;
  const showsCards = wide || !showsMap;
  const { date } = board;
  const setting = useMemo(
    (): Setting => ({ date, today, format, locked, cardWidth }),
    [date, today, format, locked, cardWidth],
  );
  return (
    <DeskContext value={desk}>
      <SettingContext value={setting}>
        <View style={styles.fill}>
          <DragSurface handlers={desk.dragger}>
            {showsCards && <Waiting {...{ board, filter, isLate }} />}
            <View style={styles.below}>
              {showsCards && <Lanes {...{ board, filter, isLate, hidesCompleted }} />}
              {showsMap && (
                <View style={wide ? [styles.side, { width: widths.map }] : styles.fill}>
                  {mapMayStart && <BoardMap {...{ board, filter, isLate }} />}
                </View>
              )}
            </View>
            <SelectionBar board={board} />
          </DragSurface>
          <Ghost board={board} />
        </View>
        <BoardDialogs board={board} />
      </SettingContext>
    </DeskContext>
  );
});

const useStyles = makeStyles(({ colors }) => ({
  fill: { flex: 1 },
  below: { flex: 1, flexDirection: 'row', backgroundColor: colors.ground },
  side: { borderLeftWidth: 1, borderColor: colors.line },
}));
