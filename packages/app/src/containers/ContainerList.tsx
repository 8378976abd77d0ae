import { count } from '@haulyard/core/company/format';
import { CONTAINER_STATUS_NAMES, containersApi, ContainerStatus } from '@haulyard/core/containers/api';
import ContainerIcon from 'lucide-react-native/icons/container';
import QrCode from 'lucide-react-native/icons/qr-code';
import { type ReactNode, useState } from 'react';
import { ScrollView } from 'react-native';
import { useFormat, usePages, useToday } from '../api';
import { ExportButton } from '../exports/ExportButton';
import { printDownload } from '../files';
import { SearchField } from '../forms';
import { useParams, useSetParams } from '../navigation';
import { AddButton, dotted, FlagChip, SizeChips, useFlag, useSearch, useSizeFilter } from '../records/lists';
import { SensorState } from '../sensors/FillBadge';
import { Button, Chip, Empty, QueryView, Spacer, Table, useTheme } from '../ui';
import { Filters } from './Filters';
import { containerBadge, placeText } from './whereabouts';

export function ContainerList(): ReactNode {
  const { wide } = useTheme();
  const format = useFormat();
  const today = useToday();
  const setParams = useSetParams();
  const [ticked, setTicked] = useState<string[]>([]);
  const [q, search] = useSearch(30);
  const status = ContainerStatus.safeParse(useParams().status).data;
  const size = useSizeFilter();
  const [archived] = useFlag('archived');
  const shown = { q, status, size, archived, limit: 100 };
  const containers = usePages(containersApi.list, shown, { persist: !q });

  const controls = (
    <>
      {ContainerStatus.options.map((one) => (
        <Chip
          key={one}
          label={CONTAINER_STATUS_NAMES[one]}
          selected={one === status}
          onPress={() => setParams({ status: one === status ? undefined : one })}
        />
      ))}
      <SizeChips />
      <FlagChip name="archived" label="Archived" />
      <Spacer />
      <ExportButton list="containers" filter={shown} />
      <Button
        icon={QrCode}
        title={
          ticked.length > 0
            ? `Print ${count(ticked.length, 'label')}`
            : `Print ${size ? `${size} yd` : 'all'} labels`
        }
        onPress={() =>
          void printDownload(
            containersApi.labels,
            ticked.length > 0 ? { ids: ticked } : { size },
            'container-labels.pdf',
          )
        }
      />
    </>
  );
  const empty =
    q || status || size || archived ? (
      <Empty
        icon={ContainerIcon}
        title="No containers match"
        message="Try another number, or turn a filter off."
      />
    ) : (
      <Empty
        icon={ContainerIcon}
        title="No containers yet"
        message="Add a whole numbered range at once, then print their QR labels."
        action={<AddButton title="Add your first containers" />}
      />
    );
  return (
    <>
      <Filters>
        <SearchField label="Container number" width={wide ? 180 : undefined} {...search} />
        {wide ? (
          controls
        ) : (
          <ScrollView horizontal showsHorizontalScrollIndicator={false} contentContainerStyle={{ gap: 8 }}>
            {controls}
          </ScrollView>
        )}
      </Filters>
      <QueryView query={containers}>
        {(rows) => (
          <Table
            fill
            label="Containers"
            rows={rows}
            more={containers}
            selected={ticked}
            onSelect={wide ? setTicked : undefined}
            to={({ id }) => `/containers/${id}`}
            columns={[
              { title: 'Number', width: 110, mono: true, cell: ({ code }) => code },
              { title: 'Size', width: 72, cell: (container) => `${container.size} yd` },
              { title: 'Status', width: 150, cell: containerBadge },
              { title: 'Where', flex: 3, cell: placeText },
              { title: 'Customer', flex: 2, muted: true, cell: ({ site }) => site?.customerName },
              rows.some(({ sensorId }) => sensorId) && {
                title: 'Sensor',
                width: 170,
                cell: ({ sensorId }) => <SensorState sensorId={sensorId} />,
              },
              {
                title: 'Since',
                width: 120,
                muted: true,
                cell: ({ movedAt }) => movedAt && format.day(movedAt, today),
              },
            ]}
            phone={(container) => ({
              title: dotted(container.code, `${container.size} yd`),
              subtitle: dotted(container.site?.customerName, placeText(container)),
              trailing: (
                <>
                  {containerBadge(container)}
                  <SensorState sensorId={container.sensorId} />
                </>
              ),
            })}
            empty={empty}
          />
        )}
      </QueryView>
    </>
  );
}
