import { containersApi } from '@haulyard/core/containers/api';
import { MAKE_NAMES, type Sensor, sensorsApi } from '@haulyard/core/sensors/api';
import type { ReactNode } from 'react';
import { useApi, useFormat } from '../api';
import { FormDialog, IntegerField, SelectField, TextField, useApiForm } from '../forms';
import { Columns, optionsOf, Text } from '../ui';

interface Props {
  containerId?: string | null;
  sensor?: Sensor | null;
  onClose: () => void;
}

/** Links a sensor to a container, asking for whichever is not given, or changes its calibration. */
export function SensorDialog({ containerId, sensor, onClose }: Props): ReactNode {
  const format = useFormat();
  const containers = useApi(containersApi.choices, containerId ? null : {}).data ?? [];
  const taken = new Set(useApi(sensorsApi.list, containerId ? null : {}).data?.map((one) => one.containerId));
  const linked = Boolean(sensor?.containerId);
  const form = useApiForm(sensorsApi.link, {
    values: {
      id: containerId ?? null,
      deviceId: sensor?.deviceId ?? '',
      make: sensor?.make ?? (sensor?.provider === 'external' ? 'milesight' : 'haulyard'),
      emptyMm: linked ? sensor!.emptyMm : null,
      fullMm: linked ? sensor!.fullMm : null,
    },
    done: linked ? 'Calibration saved' : 'Sensor linked',
    onDone: onClose,
  });
  const optional = form.values.make === 'haulyard';
  return (
    <FormDialog
      title={linked ? 'Calibrate sensor' : 'Link a sensor'}
      form={form}
      submit={linked ? 'Save' : 'Link sensor'}
      onClose={onClose}
    >
      <TextField
        label="Device ID"
        kind="code"
        hint={sensor ? undefined : 'On its label. For a LoRaWAN sensor this is the DevEUI.'}
        autoFocus={!sensor}
        disabled={Boolean(sensor)}
        {...form.field('deviceId')}
      />
      {!containerId && (
        <SelectField
          label="Container"
          options={containers
            .filter(({ id }) => !taken.has(id))
            .map(({ id, code, size }) => ({ value: id, label: `${code} · ${size} yd` }))}
          {...form.field('id')}
        />
      )}
      <SelectField label="Make" options={optionsOf(MAKE_NAMES)} {...form.field('make')} />
      <Text muted>
        {optional ? 'If it sends a distance in place of a fill, measure' : 'Measure'} down from the sensor.
        {sensor?.lastDistanceMm ? ` It last measured ${format.number(sensor.lastDistanceMm)} mm.` : ''}
      </Text>
      <Columns>
        <IntegerField label="To the floor" suffix="mm" optional={optional} {...form.field('emptyMm')} />
        <IntegerField label="To a full load" suffix="mm" optional={optional} {...form.field('fullMm')} />
      </Columns>
    </FormDialog>
  );
}
