import { SENSOR_KINDS } from '@haulyard/core/fleet/sources';
import { sourcesApi } from '@haulyard/core/fleet/sources-api';
import { type Sensor, sensorsApi } from '@haulyard/core/sensors/api';
import Plus from 'lucide-react-native/icons/plus';
import X from 'lucide-react-native/icons/x';
import { type ReactNode, useState } from 'react';
import { useAction, useApi, useFormat, useNow } from '../api';
import { ExportButton } from '../exports/ExportButton';
import { LongList } from '../fleet/sources/LongList';
import { Sources } from '../fleet/sources/Sources';
import { KEEP_COUNTING } from '../fleet/sources/words';
import { Button, IconButton, ListRow, Page, QueryView, Section } from '../ui';
import { SensorBadges } from './FillBadge';
import { SensorDialog } from './SensorDialog';

export function SensorsScreen(): ReactNode {
  const listed = useApi(sourcesApi.list, {}, KEEP_COUNTING);
  const sensors = useApi(sensorsApi.list, {});
  const forget = useAction(sensorsApi.forget);
  const format = useFormat();
  const now = useNow();
  const [linking, setLinking] = useState<{ sensor?: Sensor }>();

  function row(sensor: Sensor): ReactNode {
    const { id, deviceId, name, containerId, containerCode, lastSeenAt } = sensor;
    const subtitle = `${deviceId} · ${lastSeenAt ? `Heard ${format.ago(lastSeenAt, now)}` : 'Not heard yet'}`;
    return containerId ? (
      <ListRow
        key={id}
        title={`Container ${containerCode}`}
        subtitle={subtitle}
        trailing={<SensorBadges sensor={sensor} />}
        to={`/containers/${containerId}`}
      />
    ) : (
      <ListRow
        key={id}
        title={name ?? 'Not linked'}
        subtitle={subtitle}
        actions={
          <>
            <Button size="small" title="Link to container" onPress={() => setLinking({ sensor })} />
            <IconButton
              icon={X}
              label={`Take ${deviceId} off the list`}
              onPress={() => void forget.run({ id })}
            />
          </>
        }
      />
    );
  }

  return (
    <Page narrow title="Container sensors">
      <QueryView query={listed}>
        {({ sources }) => (
          <>
            <Sources
              title="Sensor providers"
              invitation="Connect the network that your sensors report through. It gets an address and a key of its own."
              kinds={SENSOR_KINDS}
              sources={sources}
            />
            <Section
              title="Sensors"
              actions={
                <>
                  <ExportButton list="sensors" />
                  <Button icon={Plus} title="Link sensor" onPress={() => setLinking({})} />
                </>
              }
            >
              <QueryView query={sensors}>
                {(rows) => (
                  <LongList
                    rows={rows}
                    row={row}
                    empty="Sensors that report through a connected provider show here, ready to link."
                  />
                )}
              </QueryView>
            </Section>
          </>
        )}
      </QueryView>
      {linking && <SensorDialog {...linking} onClose={() => setLinking(undefined)} />}
    </Page>
  );
}
