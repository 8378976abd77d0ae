import type { BoardStop } from '@haulyard/core/dispatch/board';
import { jobName } from '@haulyard/core/orders/service';
import Check from 'lucide-react-native/icons/check';
import { memo, type ReactNode, useMemo } from 'react';
import { View } from 'react-native';
import { STATUS_TONES } from '../orders/StatusBadge';
import { Icon, makeStyles, Menu, RADIUS, Text, Touchable, useTheme } from '../ui';
import { CARD_GAP } from './Band';
import { useDesk, useFact } from './desk';
import { listIn } from './drag/dragger';
import { isMovable, type Neighbours, stopMenu } from './menus';
import { useSetting } from './setting';
import { StopSummary } from './StopSummary';

interface StopCardProps extends Neighbours {
  stop: BoardStop;
  /** Its number in the route. */
  place?: number;
  late: boolean;
  /** The last card of its lane, after which a drop at the end is marked. */
  last?: boolean;
}

export const StopCard = memo(function StopCard({
  stop,
  place,
  late,
  last,
  truckId,
  ...around
}: StopCardProps): ReactNode {
  const { id, status } = stop;
  const styles = useStyles();
  const { tones } = useTheme();
  const desk = useDesk();
  const { dragger } = desk;
  const setting = useSetting();
  const movable = isMovable(stop, setting);
  const listed = useMemo(
    () => (movable ? listIn(dragger.cards, id, { truckId }) : undefined),
    [dragger, id, truckId, movable],
  );
  const selected = useFact(desk.selected, (ids) => movable && ids.includes(id));
  const marked = useFact(desk.marked, (markedId) => markedId === id);
  const lifted = useFact(dragger.drag, (drag) => !!drag?.ids.includes(id));
  const dropsBefore = useFact(dragger.drag, (drag) => drag?.over?.beforeId === id);
  const dropsAfter = useFact(
    dragger.drag,
    (drag) => !!last && drag?.over?.truckId === truckId && !drag.over.beforeId,
  );

  const done = status === 'completed';
  const active = status === 'enRoute' || status === 'onSite';
  return (
    <View
      ref={listed}
      style={[
        styles.card,
        { width: setting.cardWidth },
        done && styles.done,
        active && { borderColor: tones[STATUS_TONES[status]].text },
        marked && styles.marked,
        selected && styles.selected,
        lifted && styles.lifted,
      ]}
    >
      <Tick {...{ stop, place, movable, selected }} />
      <StopSummary {...{ stop, late }} />
      <View style={styles.menu}>
        <Menu
          size="small"
          label={`Actions for order ${stop.number}`}
          items={stopMenu(desk, setting, stop, { truckId, ...around })}
        />
      </View>
      {(dropsBefore || dropsAfter) && (
        <View style={[styles.line, dropsBefore ? styles.before : styles.after]} />
      )}
    </View>
  );
});

interface TickProps extends Pick<StopCardProps, 'stop' | 'place'> {
  movable: boolean;
  selected: boolean;
}

/** The stop's number, as on the map, which is also its checkbox. */
function Tick({ stop, place, movable, selected }: TickProps): ReactNode {
  const styles = useStyles();
  const { colors, tones } = useTheme();
  const desk = useDesk();
  const tone = stop.status === 'assigned' ? 'neutral' : STATUS_TONES[stop.status];
  const fill = selected ? tones.blue.text : place ? tones[tone].fill : undefined;
  const disc = (
    <View style={[styles.disc, fill ? { backgroundColor: fill } : styles.ring]}>
      {selected ? (
        <Icon icon={Check} size={12} color={colors.surface} />
      ) : (
        <Text variant="caption" weight="semibold" tone={tone}>
          {place}
        </Text>
      )}
    </View>
  );
  if (!movable) return <View style={styles.tick}>{disc}</View>;
  const others = (): string[] => desk.selected.get().filter((id) => id !== stop.id);
  return (
    <Touchable
      fade
      role="checkbox"
      aria-checked={selected}
      aria-label={`Select ${place ? `stop ${place}, ` : ''}order ${stop.number}, ${jobName(stop)}`}
      onPress={() => desk.selected.set(selected ? others() : [...others(), stop.id])}
      style={styles.tick}
    >
      {disc}
    </Touchable>
  );
}

const useStyles = makeStyles(({ colors, tones, wide }) => {
  const disc = wide ? 18 : 24;
  const outside = -(CARD_GAP + 5) / 2;
  return {
    card: { borderRadius: RADIUS, borderWidth: 1, borderColor: colors.line, backgroundColor: colors.surface },
    done: { backgroundColor: 'transparent' },
    marked: { borderColor: colors.muted },
    selected: { borderColor: tones.blue.text, backgroundColor: tones.blue.fill },
    lifted: { opacity: 0.4 },
    tick: {
      position: 'absolute',
      zIndex: 1,
      top: 0,
      left: 0,
      alignItems: 'center',
      justifyContent: 'center',
      ...(wide ? { width: 32, height: 28 } : { width: 44, bottom: 0 }),
    },
    disc: {
      minWidth: disc,
      height: disc,
      borderRadius: disc / 2,
      alignItems: 'center',
      justifyContent: 'center',
    },
    ring: { borderWidth: 1, borderColor: colors.fieldLine, transform: [{ scale: 0.85 }] },
    menu: { position: 'absolute', right: 0, ...(wide ? { top: 0 } : { bottom: 0 }) },
    line: {
      position: 'absolute',
      borderRadius: 2,
      backgroundColor: tones.blue.text,
      ...(wide ? { top: -1, bottom: -1, width: 3 } : { left: -1, right: -1, height: 3 }),
    },
    before: wide ? { left: outside } : { top: outside },
    after: wide ? { right: outside } : { bottom: outside },
  };
});
