import { isOpen } from '@haulyard/core/driver/changes';
import type { Day, Stop } from '@haulyard/core/driver/day';
import { jobName } from '@haulyard/core/orders/service';
import { WINDOW_NAMES } from '@haulyard/core/orders/window';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Smartphone from 'lucide-react-native/icons/smartphone';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useFormat, useNow } from '../api';
import { StatusBadge } from '../orders/StatusBadge';
import { StopErrands } from '../planner/StopErrands';
import { dotted } from '../records/lists';
import { Badge, Icon, ListRow, makeStyles, RADIUS, Row, Stack, Text, Touchable } from '../ui';
import { useQueuedStops } from './commands';
import { useDay } from './useDay';

/** With no signal an ETA is not renewed, and one this far past says nothing. */
const ETA_LAPSES_MS = 5 * 60_000;

export function placeOf({ site }: Stop): string {
  return [...new Set([site.label, site.address])].filter(Boolean).join(', ');
}

/** Its status, its time, and whether the office has heard of it. */
export function StopStanding({ stop }: { stop: Stop }): ReactNode {
  const format = useFormat();
  const now = useNow();
  const queued = useQueuedStops().has(stop.id);
  const { status, etaAt, endedAt, window } = stop;
  const due = etaAt && status !== 'onSite' && +now - Date.parse(etaAt) < ETA_LAPSES_MS;
  const times = isOpen(stop)
    ? [due && `ETA ${format.time(etaAt)}`, WINDOW_NAMES[window]]
    : [endedAt && format.time(endedAt)];
  return (
    <Row wrap>
      {status !== 'assigned' && <StatusBadge status={status} />}
      <Text weight="medium">{dotted(...times)}</Text>
      {queued && <Badge icon={Smartphone} label="Saved on this phone" />}
    </Row>
  );
}

export function NextStop({ day, stop }: { day: Day; stop: Stop }): ReactNode {
  const styles = useStyles();
  return (
    <Touchable to={`/stops/${stop.id}`} style={styles.next}>
      <Stack gap={4} grow>
        <Text weight="medium" muted>
          Stop {day.stops.indexOf(stop) + 1} · Order {stop.number}
        </Text>
        <Text variant="job">{jobName(stop)}</Text>
        <Text variant="heading">{stop.customerName}</Text>
        <Text variant="heading" weight="regular">
          {placeOf(stop)}
        </Text>
        <StopStanding stop={stop} />
        <StopErrands legs={day.legs} stop={stop} style={styles.errand} />
      </Stack>
      <Icon icon={ChevronRight} size={28} />
    </Touchable>
  );
}

export function StopRow({ stop, place }: { stop: Stop; place: number }): ReactNode {
  const styles = useStyles();
  const legs = useDay().data?.legs ?? [];
  return (
    <ListRow
      to={`/stops/${stop.id}`}
      leading={
        <View style={styles.place}>
          <Text weight="semibold">{place}</Text>
        </View>
      }
      title={<Text variant="heading">{jobName(stop)}</Text>}
      subtitle={
        <Stack gap={2}>
          <Text lines={2}>
            {stop.customerName} · {placeOf(stop)}
          </Text>
          <StopStanding stop={stop} />
          <StopErrands {...{ legs, stop }} />
        </Stack>
      }
    />
  );
}

const useStyles = makeStyles(({ colors, tones }) => ({
  next: {
    flexDirection: 'row',
    alignItems: 'center',
    padding: 16,
    paddingRight: 8,
    borderRadius: RADIUS,
    borderWidth: 2,
    borderColor: colors.main,
  },
  errand: { marginTop: 8, paddingTop: 12, borderTopWidth: 1, borderColor: colors.line },
  place: {
    minWidth: 32,
    minHeight: 32,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 16,
    backgroundColor: tones.neutral.fill,
  },
}));
