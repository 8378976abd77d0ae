import type { Board } from '@haulyard/core/dispatch/board';
import { needsTruckOn, type StopTest } from '@haulyard/core/dispatch/problems';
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

/** The orders with no truck for this day, leftovers included. They stay at the top while the lanes scroll. */
export function Waiting({ board, ...tests }: { board: Board } & Tests): ReactNode {
  const styles = useStyles();
  const scroller = useRef<ScrollViewInstance>(null);
  const scrollTo = useCallback((y: number) => scroller.current?.scrollTo({ y, animated: false }), []);
  const { frame, scrolling } = usePane('strip', scrollTo);
  return (
    <View ref={frame} style={styles.strip}>
      <ScrollView ref={scroller} {...scrolling}>
        <Pile board={board} {...tests} />
      </ScrollView>
    </View>
  );
}

/** The pile draws this many cards until it is asked for the rest. */
const FIRST_CARDS = 40;

function Pile({ board: { unassigned, leftovers }, filter, isLate }: { board: Board } & Tests): ReactNode {
  const { wide } = useTheme();
  const desk = useDesk();
  const setting = useSetting();
  const [limit, setLimit] = useState(FIRST_CARDS);
  const targeted = useFact(desk.dragger.drag, (drag) => drag?.over?.truckId === null);
  const stops = [...unassigned, ...leftovers];
  const shown = filter ? stops.filter(filter) : stops;
  const movable = shown.filter((stop) => isMovable(stop, setting));
  const leftOver = leftovers.length > 0 && (
    <Text variant="caption" tone="red">
      {leftovers.length} left over
    </Text>
  );
  const head = (
    <>
      <Row gap={6} style={{ minHeight: wide ? 26 : 44 }}>
        <Text weight="semibold" level={2}>
          Unassigned
        </Text>
        <Text weight="medium" muted>
          {stops.filter(needsTruckOn(setting.date)).length}
        </Text>
        {!wide && leftOver}
        <Spacer />
        {!wide && shown.length > 0 && (
          <IconButton
            icon={limit > 0 ? ChevronUp : ChevronDown}
            label={limit > 0 ? 'Fold these away' : 'Unfold these'}
            onPress={() => setLimit(limit > 0 ? 0 : FIRST_CARDS)}
          />
        )}
        <Menu size="small" label="Actions for Unassigned" items={waitingMenu(desk, setting, movable)} />
      </Row>
      {wide && leftOver}
    </>
  );
  const note = stops.length === 0 ? 'Nothing is waiting for a truck' : shown.length === 0 && 'No matches';
  return (
    <Band label="Unassigned" {...{ head, targeted, note }}>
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
