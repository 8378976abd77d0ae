import { type Sensor, sensorsApi } from '@haulyard/core/sensors/api';
import BatteryLow from 'lucide-react-native/icons/battery-low';
import type { ReactNode } from 'react';
import { useApi } from '../api';
import { Badge, Row } from '../ui';

export function FillBadge({
  fillPct,
  ready,
  offline,
}: {
  fillPct: number | null;
  ready: boolean;
  offline: boolean;
}): ReactNode {
  if (offline) return <Badge label="Offline" tone="red" />;
  return fillPct !== null && <Badge label={`${fillPct}% full`} tone={ready ? 'amber' : 'neutral'} />;
}

export function SensorBadges({ sensor }: { sensor: Sensor }): ReactNode {
  const { lastFillPct, offline, batteryLow } = sensor;
  return (
    <Row gap={4}>
      {lastFillPct === null && !offline ? (
        <Badge label="No reading" />
      ) : (
        <FillBadge {...sensor} fillPct={lastFillPct} />
      )}
      {batteryLow && <Badge label="Battery" icon={BatteryLow} tone="amber" />}
    </Row>
  );
}

/** For a row of a list. However many rows there are, they share one read. */
export function SensorState({ sensorId }: { sensorId: string | null }): ReactNode {
  const sensor = useApi(sensorsApi.list, sensorId ? {} : null).data?.find(({ id }) => id === sensorId);
  return sensor ? <SensorBadges sensor={sensor} /> : null;
}
