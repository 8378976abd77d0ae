import { ENDED, type OrderStatus } from '@haulyard/core/orders/lifecycle';
import { isUnderWay, type Leg } from '@haulyard/core/planner/legs';
import Factory from 'lucide-react-native/icons/factory';
import Undo from 'lucide-react-native/icons/undo-2';
import Warehouse from 'lucide-react-native/icons/warehouse';
import type { ReactNode } from 'react';
import type { ViewStyle } from 'react-native';
import { Icon, Row, Stack, Text } from '../ui';

const ICONS = { yard: Warehouse, facility: Factory, return: Undo };

interface StopErrandsProps {
  legs: Leg[];
  stop: { id: string; status: OrderStatus };
  style?: ViewStyle;
}

/** For a driver: the calls before and after a stop's site. The status decides, since with no signal the legs are old. */
export function StopErrands({ legs, stop, style }: StopErrandsProps): ReactNode {
  const rows = legs.flatMap(({ kind, orderId, task }) =>
    orderId !== stop.id || kind === 'site' || (kind === 'yard' && isUnderWay(stop)) ? (
      []
    ) : (
      <Row key={kind}>
        <Icon icon={ICONS[kind]} />
        <Text weight="medium">
          <Text muted>{kind === 'yard' ? 'Before' : 'After'} · </Text>
          {task}
        </Text>
      </Row>
    ),
  );
  if (rows.length === 0 || ENDED.includes(stop.status)) return null;
  return (
    <Stack gap={4} style={style}>
      {rows}
    </Stack>
  );
}
