import { MAKE_NAMES, type Sensor, sensorsApi } from '@haulyard/core/sensors/api';
import { type ReactNode, useState } from 'react';
import { useAction, useApi, useFormat, useNow } from '../api';
import { Badge, Banner, Button, Details, Menu, ProgressBar, QueryView, Row, Section, Text } from '../ui';
import { BookedHaul } from './BookedHaul';
import { FillChart } from './FillChart';
import { OrderButtons } from './OrderButtons';
import { SensorDialog } from './SensorDialog';

/** A container's fill, its history and the sensor that measures it. */
export function SensorSection({ containerId: id }: { containerId: string }): ReactNode {
  const query = useApi(sensorsApi.ofContainer, { id });
  const sensor = query.data?.sensor;
  const [editing, setEditing] = useState(false);
  const edit = (): void => setEditing(true);
  const unlink = useAction(sensorsApi.unlink, {
    confirm: {
      title: 'Unlink this sensor?',
      message: 'The container keeps its fill history.',
      action: 'Unlink',
    },
  });
  const actions = sensor ? (
    <Menu
      label="Sensor actions"
      items={[
        { label: 'Calibrate', onPress: edit },
        { label: 'Unlink', danger: true, onPress: () => void unlink.run({ id }) },
      ]}
    />
  ) : (
    sensor === null && <Button title="Link sensor" onPress={edit} />
  );
  return (
    <Section title="Sensor" actions={actions}>
      <QueryView query={query}>
        {({ readings, haul, onSite }) => (
          <>
            {sensor ? (
              <Fill sensor={sensor} />
            ) : (
              <Text muted>With a sensor, dispatch is told when it is full.</Text>
            )}
            {sensor?.ready && onSite && !haul && <OrderButtons containerId={id} />}
            {sensor?.ready && haul && <BookedHaul haul={haul} />}
            {readings.length > 1 && <FillChart readings={readings} />}
            {sensor && <SensorFacts sensor={sensor} />}
          </>
        )}
      </QueryView>
      {editing && <SensorDialog containerId={id} sensor={sensor} onClose={() => setEditing(false)} />}
    </Section>
  );
}

function Fill({ sensor }: { sensor: Sensor }): ReactNode {
  const { lastFillPct, lastDistanceMm, emptyMm, provider, ready, offline, batteryLow } = sensor;
  return (
    <>
      <Row wrap>
        {lastFillPct === null ? (
          <Text muted>No reading yet</Text>
        ) : (
          <Text variant="figure">{lastFillPct}%</Text>
        )}
        {ready && <Badge label="Ready for pickup" tone="amber" />}
        {offline && <Badge label="Offline" tone="red" />}
        {batteryLow && <Badge label="Low battery" tone="amber" />}
      </Row>
      {lastFillPct !== null && (
        <ProgressBar label="Fill" value={lastFillPct / 100} tone={ready ? 'amber' : undefined} />
      )}
      {emptyMm === null && (provider === 'external' || (lastDistanceMm !== null && lastFillPct === null)) && (
        <Banner tone="amber">This sensor measures distance. Calibrate it to see the fill.</Banner>
      )}
    </>
  );
}

function SensorFacts({ sensor }: { sensor: Sensor }): ReactNode {
  const format = useFormat();
  const now = useNow();
  const { deviceId, make, lastFillAt, lastSeenAt, lastBattery } = sensor;
  return (
    <Details
      items={{
        'Device ID': (
          <Text mono selectable>
            {deviceId}
          </Text>
        ),
        Make: make && MAKE_NAMES[make],
        'Last reading': lastFillAt && format.ago(lastFillAt, now),
        'Last heard': lastSeenAt ? lastSeenAt !== lastFillAt && format.ago(lastSeenAt, now) : 'Not yet',
        Battery: lastBattery !== null && `${lastBattery}%`,
      }}
    />
  );
}
