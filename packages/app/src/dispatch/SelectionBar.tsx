import { allStops, type Board } from '@haulyard/core/dispatch/board';
import Calendar from 'lucide-react-native/icons/calendar';
import Inbox from 'lucide-react-native/icons/inbox';
import X from 'lucide-react-native/icons/x';
import { type ReactNode, useEffect } from 'react';
import { useStore } from '../store';
import { Button, IconButton, makeStyles, Row, Spacer, Text, useTheme } from '../ui';
import { useDesk } from './desk';
import { isMovable, NO_TRUCK } from './menus';
import { useSetting } from './setting';

export function SelectionBar({ board }: { board: Board }): ReactNode {
  const styles = useStyles();
  const { wide } = useTheme();
  const desk = useDesk();
  const setting = useSetting();
  const ids = useStore(desk.selected);
  // A stop that is finished or taken off the day meanwhile leaves the selection.
  useEffect(() => {
    const left = allStops(board).filter((stop) => ids.includes(stop.id) && isMovable(stop, setting));
    if (left.length < ids.length) desk.selected.set(left.map(({ id }) => id));
  }, [board, desk, ids, setting]);
  if (ids.length === 0) return null;

  const assigned = board.lanes.some(({ stops }) => stops.some(({ id }) => ids.includes(id)));
  const named = (title: string): object => (wide ? { title } : { 'aria-label': title });
  return (
    <Row role="toolbar" aria-label="Selected stops" style={styles.bar}>
      <IconButton icon={X} label="Clear the selection" onPress={() => desk.selected.set([])} />
      <Text weight="semibold" lines={1}>
        {ids.length} selected
      </Text>
      <Spacer />
      {assigned && <Button icon={Inbox} {...named('Unassign')} onPress={() => desk.move(ids, NO_TRUCK)} />}
      <Button
        icon={Calendar}
        {...named('Reschedule…')}
        onPress={() => desk.question.set({ ask: 'date', ids })}
      />
      <Button kind="main" title="Assign to…" onPress={() => desk.question.set({ ask: 'truck', ids })} />
    </Row>
  );
}

const useStyles = makeStyles(({ colors, wide }) => ({
  bar: {
    gap: wide ? 8 : 4,
    paddingLeft: wide ? 12 : 0,
    paddingRight: 12,
    paddingVertical: 8,
    borderTopWidth: 1,
    borderColor: colors.line,
    backgroundColor: colors.surface,
  },
}));
