import type { Board, BoardStop } from '@haulyard/core/dispatch/board';
import type { StopTest } from '@haulyard/core/dispatch/problems';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { type ReactNode, useCallback, useRef, useState } from 'react';
import { ScrollView, type ScrollViewInstance, View } from 'react-native';
import { Button, IconButton, makeStyles, Menu, Row, Spacer, Text, useTheme } from '../ui';
import { Band } from './Band';
import { useDesk, useFact } from './desk';
import { usePane } from './drag/usePane';
import { isMovable, waitingMenu } from './menus';
import { useSetting } from './setting';
import { StopCard } from './StopCard';

interface Tests {
  filter?: StopTest;
  isLate: StopTest;
}

/** The orders that have no truck. They stay at the top while the lanes scroll. */
export function Waiting({ board, ...tests }: { board: Board } & Tests): ReactNode {
  const styles = useStyles();
  const scroller = useRef<ScrollViewInstance>(null);
  const scrollTo = useCallback((y: number) => scroller.current?.scrollTo({ y, animated: false }), []);
  const { frame, scrolling } = usePane('strip', scrollTo);
  return (
    <View ref={frame} style={styles.strip}>
      <ScrollView ref={scroller} {...scrolling}>
        <Pile title="Unassigned" stops={board.unassigned} {...tests} />
        {board.leftovers.length > 0 && <Pile leftOver title="Left over" stops={board.leftovers} {...tests} />}
      </ScrollView>
    </View>
  );
}

/** A pile draws this many cards until it is asked for the rest. */
const FIRST_CARDS = 40;

interface PileProps extends Tests {
  title: string;
  stops: BoardStop[];
  leftOver?: boolean;
}

function Pile({ title, stops, leftOver = false, filter, isLate }: PileProps): ReactNode {
  const { wide } = useTheme();
  const desk = useDesk();
  const setting = useSetting();
  const [limit, setLimit] = useState(FIRST_CARDS);
  const targeted = useFact(desk.dragger.drag, (drag) => !leftOver && drag?.over?.truckId === null);
  const shown = filter ? stops.filter(filter) : stops;
  const movable = shown.filter((stop) => isMovable(stop, setting));
  const head = (
    <>
      <Row gap={6} style={{ minHeight: wide ? 26 : 44 }}>
        <Text weight="semibold" level={2}>
          {title}
        </Text>
        <Text weight="medium" muted>
          {stops.length}
        </Text>
        <Spacer />
        {!wide && shown.length > 0 && (
          <IconButton
            icon={limit > 0 ? ChevronUp : ChevronDown}
            label={`${limit > 0 ? 'Fold' : 'Unfold'} ${title}`}
            onPress={() => setLimit(limit > 0 ? 0 : FIRST_CARDS)}
          />
        )}
        <Menu size="small" label={`Actions for ${title}`} items={waitingMenu(desk, setting, movable)} />
      </Row>
      {leftOver && wide && (
        <Text variant="caption" muted>
          From earlier days
        </Text>
      )}
    </>
  );
  const note = stops.length === 0 ? 'Nothing is waiting for a truck' : shown.length === 0 && 'No matches';
  return (
    <Band label={title} {...{ head, targeted, note }}>
      {shown.slice(0, limit).map((stop) => (
        <StopCard key={stop.id} stop={stop} truckId={null} late={isLate(stop)} />
      ))}
      {limit > 0 && shown.length > limit && (
        <Button
          title={`Show ${shown.length - limit} more`}
          onPress={() => setLimit(Infinity)}
          style={{ width: setting.cardWidth }}
        />
      )}
    </Band>
  );
}

const useStyles = makeStyles(({ colors, wide }) => ({
  strip: {
    maxHeight: wide ? '38%' : '40%',
    marginBottom: -1,
    zIndex: 1,
    borderBottomWidth: 1,
    borderColor: colors.fieldLine,
    backgroundColor: colors.surface,
  },
}));
