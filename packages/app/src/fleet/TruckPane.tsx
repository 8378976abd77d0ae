import type { RouteLeg } from '@haulyard/core/fleet/map-api';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import Play from 'lucide-react-native/icons/play';
import type { ReactNode } from 'react';
import { ScrollView } from 'react-native';
import { useFormat } from '../api';
import { StatusBadge } from '../orders/StatusBadge';
import { dotted } from '../records/lists';
import {
  Badge,
  Banner,
  Button,
  Divider,
  Empty,
  IconButton,
  ListRow,
  QueryView,
  Row,
  Stack,
  Text,
} from '../ui';
import type { Query } from '../ui/QueryView';
import { type LiveTruck, STATES } from './markers';
import { speedText } from './speed';

interface Props {
  truck: LiveTruck;
  route: Query<RouteLeg[]>;
  now: Date;
  onClose: () => void;
}

/** One truck and the route that it has left. */
export function TruckPane({ truck, route, now, onClose }: Props): ReactNode {
  const format = useFormat();
  const { id, name, driverName, position, state } = truck;
  const age = position && format.ago(position.recordedAt, now);
  const facts = [driverName, position && !position.stale && speedText(position.speedKph, format), age];
  return (
    <Stack grow gap={0} role="region" aria-label={name}>
      <Row padding={8}>
        <IconButton icon={ArrowLeft} label="All trucks" onPress={onClose} />
        <Stack grow gap={0}>
          <Row>
            <Text variant="heading" level={2} lines={1}>
              {name}
            </Text>
            <Badge {...STATES[state]} />
          </Row>
          <Text variant="caption" muted>
            {dotted(...facts)}
          </Text>
        </Stack>
        <Button size="small" icon={Play} title="Replay" to={`/fleet/${id}/replay`} />
      </Row>
      <Divider />
      <ScrollView>
        {(!position || position.stale) && (
          <Banner flush>
            {position
              ? `Its last position was ${age}, so there are no arrival times.`
              : 'It shows on the map once its driver starts a shift, or its tracker reports.'}
          </Banner>
        )}
        <QueryView query={route}>
          {(legs) =>
            legs.length === 0 ? (
              <Empty title="No stops left today" action={<Button title="Open dispatch" to="/dispatch" />} />
            ) : (
              legs.map((leg, at) => <LegRow key={at} leg={leg} />)
            )
          }
        </QueryView>
      </ScrollView>
    </Stack>
  );
}

function LegRow({ leg: { order, task, eta } }: { leg: RouteLeg }): ReactNode {
  const format = useFormat();
  return (
    <ListRow
      to={order ? `/orders/${order.id}` : undefined}
      leading={
        <Text weight="semibold" muted={!order} align="center" style={{ width: 24 }}>
          {order?.sequence ?? '·'}
        </Text>
      }
      title={order ? task : <Text muted>{task}</Text>}
      subtitle={order && `${order.customerName}, ${order.address}`}
      trailing={
        <>
          {eta && order?.status !== 'onSite' && (
            <Text muted={!order}>
              {eta.source === 'straightLine' && 'roughly '}
              {format.time(eta.at)}
            </Text>
          )}
          {order && order.status !== 'assigned' && <StatusBadge status={order.status} />}
        </>
      }
    />
  );
}
