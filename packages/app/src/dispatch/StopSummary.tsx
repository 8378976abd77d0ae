import type { BoardStop } from '@haulyard/core/dispatch/board';
import { STATUS_NAMES } from '@haulyard/core/orders/lifecycle';
import type { ServiceType } from '@haulyard/core/orders/service';
import Pin from 'lucide-react-native/icons/pin';
import { memo, type ReactNode } from 'react';
import { View } from 'react-native';
import { STATUS_TONES } from '../orders/StatusBadge';
import { StopPreview } from '../planner/PreviewNotes';
import { Icon, makeStyles, RADIUS, Text, type Tone, Touchable } from '../ui';
import { useDesk } from './desk';
import { type Setting, useSetting } from './setting';

const SERVICES: Record<ServiceType, string> = {
  delivery: 'DELIVERY',
  swap: 'SWAP',
  pickup: 'PICKUP',
  dumpAndReturn: 'D&R',
};
const WINDOWS = { am: 'AM', pm: 'PM', any: 'Any' };

/** The one thing that a dispatcher most needs to know about a stop. */
function newsOf(stop: BoardStop, late: boolean, { format, date, today }: Setting): [string, Tone?] {
  const { status, etaAt, arrivedAt, endedAt } = stop;
  const moment = endedAt ?? arrivedAt ?? etaAt;
  const timed = (word: string): string => (moment ? `${word} ${format.time(moment)}` : word);
  if (stop.heldReport) return ['Needs review', 'amber'];
  if (stop.requestedDate < date)
    return [`${status === 'failed' ? 'Failed' : 'Due'} · ${format.day(stop.requestedDate, today)}`, 'red'];
  if (late) return [etaAt ? timed('Late ·') : 'Late', 'red'];
  if (stop.creditHold && !endedAt) return ['Credit hold', 'amber'];
  if (status === 'assigned') return [etaAt ? timed('ETA') : STATUS_NAMES.assigned];
  return [timed(STATUS_NAMES[status]), STATUS_TONES[status]];
}

/** A card's words, which need no redrawing when it only changes places. */
export const StopSummary = memo(function StopSummary({
  stop,
  late,
}: {
  stop: BoardStop;
  late: boolean;
}): ReactNode {
  const { id } = stop;
  const styles = useStyles();
  const { dragger, marked } = useDesk();
  const setting = useSetting();
  const [news, tone] = newsOf(stop, late, setting);
  const done = stop.status === 'completed';
  return (
    <Touchable
      fade
      to={`/orders/${id}`}
      onHoverIn={() => dragger.drag.get() || marked.set(id)}
      onHoverOut={() => marked.set(null)}
      style={styles.body}
    >
      <Text variant="caption" weight="semibold" muted={done} lines={1} style={styles.job}>
        {SERVICES[stop.serviceType]} {stop.size} yd
      </Text>
      <Text weight="medium" muted={done} lines={1} style={styles.customer}>
        {stop.customerName}
      </Text>
      <Text variant="caption" muted lines={1}>
        {stop.address.replace(/,[^,\d]*$/, '')}
      </Text>
      <StopPreview id={id} />
      <View style={styles.news}>
        <Text variant="caption" weight="medium" muted tone={tone} lines={1}>
          {news}
        </Text>
        {stop.pinned && !stop.endedAt && (
          <View role="img" aria-label="Pinned" style={styles.pin}>
            <Icon icon={Pin} size={12} />
          </View>
        )}
        {!stop.endedAt && stop.requestedDate === setting.date && (
          <Text
            variant="caption"
            weight={stop.window === 'any' ? 'regular' : 'semibold'}
            muted={stop.window === 'any'}
            style={styles.window}
          >
            {WINDOWS[stop.window]}
          </Text>
        )}
      </View>
    </Touchable>
  );
});

const useStyles = makeStyles(({ wide }) => ({
  body: wide
    ? { paddingHorizontal: 8, paddingVertical: 6, borderRadius: RADIUS }
    : { paddingHorizontal: 44, paddingVertical: 8, borderRadius: RADIUS },
  job: wide ? { marginLeft: 22, marginRight: 14 } : {},
  customer: wide ? { marginTop: 2, lineHeight: 18 } : {},
  news: {
    flexDirection: 'row',
    justifyContent: 'space-between',
    gap: wide ? 4 : 8,
    ...(!wide && { position: 'absolute', top: 8, right: 12, maxWidth: '52%' }),
  },
  pin: { marginLeft: 'auto', alignSelf: 'center' },
  window: { flexShrink: 0 },
}));
