import { GPS_KINDS } from '@haulyard/core/fleet/sources';
import { type DeviceLink, type GpsDevice, sourcesApi } from '@haulyard/core/fleet/sources-api';
import { trucksApi } from '@haulyard/core/trucks/api';
import Plus from 'lucide-react-native/icons/plus';
import { type ReactNode, useState } from 'react';
import { useAction, useApi, useFormat, useMe, useNow } from '../../api';
import { type Draft, FormDialog, SelectField, TextField, useApiForm } from '../../forms';
import { dotted } from '../../records/lists';
import { Banner, Button, ListRow, Menu, QueryView, Section } from '../../ui';
import { LongList } from './LongList';
import { dropsText, KEEP_COUNTING, OWN_TRACKER, PORT_CLOSED } from './words';

/** The company's GPS devices with those that wait to be linked, or one truck's. */
export function GpsDevices({ truckId }: { truckId?: string }): ReactNode {
  const devices = useApi(sourcesApi.devices, { truckId }, KEEP_COUNTING);
  const isAdmin = useMe().user.role === 'admin';
  const format = useFormat();
  const now = useNow();
  const [linking, setLinking] = useState<Draft<DeviceLink>>();
  const remove = useAction(sourcesApi.removeDevice, {
    confirm: {
      title: 'Remove this device?',
      message: 'Its positions will no longer be taken. Those it has sent are kept.',
      action: 'Remove',
      danger: true,
    },
  });

  function row(device: GpsDevice): ReactNode {
    const { id, sourceId, deviceId, name, truckName, lastHeardAt } = device;
    const link = (): void => setLinking({ sourceId, deviceId, truckId: device.truckId });
    const facts = [
      device.sourceName ?? OWN_TRACKER,
      lastHeardAt ? `Heard ${format.ago(lastHeardAt, now)}` : 'Not heard yet',
      dropsText(device.dropped, format),
    ];
    return (
      <ListRow
        key={id}
        title={dotted(!truckId && (truckName ?? name), deviceId)}
        subtitle={dotted(...facts)}
        actions={
          isAdmin && (
            <>
              {!truckName && <Button size="small" title="Link to truck" onPress={link} />}
              <Menu
                label={`Actions for ${deviceId}`}
                items={[
                  truckName !== null && { label: 'Move to another truck', onPress: link },
                  { label: 'Remove', danger: true, onPress: () => void remove.run({ id }) },
                ]}
              />
            </>
          )
        }
      />
    );
  }

  const add = (): void => setLinking({ sourceId: null, deviceId: '', truckId: truckId ?? null });
  return (
    <Section title="GPS devices" actions={isAdmin && <Button icon={Plus} title="Add device" onPress={add} />}>
      <QueryView query={devices}>
        {(rows) => (
          <LongList
            rows={rows}
            row={row}
            empty={
              truckId
                ? "None. Its position comes from the driver's phone during a shift."
                : 'Devices that report through a connected system show here, ready to link. Add a Haulyard tracker by its IMEI.'
            }
          />
        )}
      </QueryView>
      {linking && <LinkDialog values={linking} onClose={() => setLinking(undefined)} />}
    </Section>
  );
}

function LinkDialog({ values, onClose }: { values: Draft<DeviceLink>; onClose: () => void }): ReactNode {
  const listed = useApi(sourcesApi.list, {}).data;
  const trucks = useApi(trucksApi.list, {}).data?.filter(({ archived }) => !archived) ?? [];
  const form = useApiForm(sourcesApi.linkDevice, { values, done: 'Device linked', onDone: onClose });
  const systems = listed?.sources.filter(({ kind }) => GPS_KINDS.some((one) => one === kind)) ?? [];
  const named = ({ id, name }: { id: string; name: string }): { value: string; label: string } => ({
    value: id,
    label: name,
  });
  const { sourceId } = form.values;
  return (
    <FormDialog
      title={values.deviceId ? `Link ${values.deviceId}` : 'Add a GPS device'}
      form={form}
      submit="Link device"
      onClose={onClose}
    >
      {!values.deviceId && (
        <>
          <SelectField
            label="Reports through"
            options={[{ value: OWN_TRACKER, label: OWN_TRACKER }, ...systems.map(named)]}
            value={sourceId ?? OWN_TRACKER}
            onChange={(chosen) => form.set('sourceId', chosen === OWN_TRACKER ? null : chosen)}
          />
          <TextField
            label={sourceId ? 'Device ID' : 'IMEI'}
            kind="code"
            autoFocus
            {...form.field('deviceId')}
          />
        </>
      )}
      <SelectField label="Truck" options={trucks.map(named)} {...form.field('truckId')} />
      {!sourceId && listed?.trackerPort === null && <Banner tone="amber">{PORT_CLOSED}</Banner>}
    </FormDialog>
  );
}
