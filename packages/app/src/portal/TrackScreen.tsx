import { siteName } from '@haulyard/core/customers/site';
import { ordersApi } from '@haulyard/core/orders/api';
import { NOT_STARTED } from '@haulyard/core/orders/lifecycle';
import { jobName } from '@haulyard/core/orders/service';
import type { ActiveTracking } from '@haulyard/core/tracking/api';
import { wordingOf } from '@haulyard/core/tracking/wording';
import Truck from 'lucide-react-native/icons/truck';
import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { useApi, useFormat, useMe, useToday } from '../api';
import { type MapMarker, MapView } from '../maps';
import { STATUS_TONES } from '../orders/StatusBadge';
import { useActiveTracking } from '../tracking/useActiveTracking';
import { Button, Empty, makeStyles, QueryView, Row, Stack, Text, Touchable, useTheme } from '../ui';
import { PortalPage } from './PortalPage';

function markersOf({
  orderId,
  number,
  status,
  site,
  truck,
  address,
  stale,
}: ActiveTracking & { stale: boolean }): MapMarker[] {
  const tone = stale ? 'neutral' : STATUS_TONES[status];
  const markers: (MapMarker | null)[] = [
    site && { id: orderId, kind: 'container', point: site, caption: address.split(',')[0] },
    truck && {
      id: `truck ${orderId}`,
      kind: 'truck',
      point: truck,
      heading: truck.heading,
      tone,
      caption: `Order ${number}`,
    },
  ];
  return markers.filter((marker) => marker !== null);
}

export function TrackScreen(): ReactNode {
  const styles = useStyles();
  const tracking = useActiveTracking();
  const markers = tracking.data?.flatMap(markersOf) ?? [];
  return (
    <PortalPage fill title="Track">
      <QueryView query={tracking}>
        {(orders) =>
          orders.length === 0 ? (
            <NoTruckYet />
          ) : (
            <View style={styles.panes}>
              <ScrollView style={styles.list}>
                {orders.map((order) => (
                  <Progress key={order.orderId} order={order} now={tracking.now} />
                ))}
              </ScrollView>
              <MapView
                label="Your trucks and sites"
                markers={markers}
                fitKey={markers.map(({ id }) => id).join()}
              />
            </View>
          )
        }
      </QueryView>
    </PortalPage>
  );
}

function Progress({ order, now }: { order: ActiveTracking; now: Date }): ReactNode {
  const styles = useStyles();
  const { tones } = useTheme();
  const { headline, detail, steps, age, stale } = wordingOf({ ...order, company: useMe().company }, now);
  return (
    <Touchable to={`/orders/${order.orderId}`} style={styles.order}>
      <Stack gap={2}>
        <Text muted lines={2}>
          {order.job} · {order.address}
        </Text>
        <Text variant="title">{headline}</Text>
        <Text>{detail}</Text>
      </Stack>
      <Row gap={4} align="flex-start">
        {steps.map(({ name, reached }) => (
          <Stack key={name} gap={4} grow>
            <View
              style={[styles.step, reached && { backgroundColor: tones[STATUS_TONES[order.status]].text }]}
            />
            <Text variant="caption" muted={!reached}>
              {name}
            </Text>
          </Stack>
        ))}
      </Row>
      <Text variant="caption" muted tone={stale ? 'amber' : undefined}>
        Order {order.number} · {age}
      </Text>
    </Touchable>
  );
}

function NoTruckYet(): ReactNode {
  const format = useFormat();
  const today = useToday();
  const next = useApi(ordersApi.list, { status: [...NOT_STARTED], from: today, direction: 'asc', limit: 1 })
    .data?.items[0];
  return (
    <Empty
      icon={Truck}
      title="No truck is on the way"
      message={[
        'It shows here, with its arrival time, as soon as the driver sets off.',
        next && `Next: ${jobName(next)} at ${siteName(next.site)} · ${format.day(next.requestedDate, today)}`,
      ]
        .filter(Boolean)
        .join('\n\n')}
      action={next && <Button title="See the order" to={`/orders/${next.id}`} />}
    />
  );
}

const useStyles = makeStyles(({ colors, gutter, wide }) => ({
  panes: { flex: 1, flexDirection: wide ? 'row' : 'column' },
  list: {
    flexGrow: 0,
    borderColor: colors.line,
    ...(wide ? { width: 380, borderRightWidth: 1 } : { maxHeight: '50%' }),
  },
  order: { gap: 12, padding: gutter, borderBottomWidth: 1, borderColor: colors.line },
  step: { height: 4, borderRadius: 2, backgroundColor: colors.line },
}));
