import type { MapContainer } from '@haulyard/core/fleet/map-api';
import { jobName } from '@haulyard/core/orders/service';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { memo, type ReactNode, useState } from 'react';
import { FlatList } from 'react-native';
import { useFormat } from '../api';
import { SearchField } from '../forms';
import { useParams, useSetParams } from '../navigation';
import { dotted } from '../records/lists';
import { FillBadge } from '../sensors/FillBadge';
import { Badge, Divider, Empty, IconButton, ListRow, QueryView, Row, Stack, Tabs } from '../ui';
import type { Query } from '../ui/QueryView';
import { type LiveTruck, STATES, type TruckState } from './markers';

interface Props {
  trucks: readonly LiveTruck[];
  containers: Query<MapContainer[]>;
  now: Date;
}

const LIST = {
  windowSize: 3,
  ItemSeparatorComponent: Divider,
  keyboardShouldPersistTaps: 'handled',
} as const;

/** What the map shows, as text. */
export function FleetList({ trucks, containers, now }: Props): ReactNode {
  const { list, container } = useParams();
  const setParams = useSetParams();
  const format = useFormat();
  const [search, setSearch] = useState('');
  const matches = (...texts: (string | null)[]): boolean =>
    texts.join(' ').toLowerCase().includes(search.trim().toLowerCase());

  function doing({ stop, position }: LiveTruck): string {
    if (position?.stale) return `Last seen ${format.ago(position.recordedAt, now)}`;
    if (!stop) return 'No stops left';
    return `${stop.status === 'assigned' ? 'Next: ' : ''}${jobName(stop)}, ${stop.customerName}`;
  }

  return (
    <>
      <Row padding={8}>
        <Tabs
          label="List"
          value={list}
          onChange={(chosen) => setParams({ list: chosen, state: undefined, container: undefined })}
          options={[
            { value: undefined, label: 'Trucks' },
            { value: 'containers', label: 'Containers' },
          ]}
        />
        <Stack grow>
          <SearchField label="Find" width={undefined} value={search} onChange={setSearch} />
        </Stack>
      </Row>
      <Divider />
      {list === 'containers' ? (
        <QueryView query={containers}>
          {(rows) => (
            <FlatList
              {...LIST}
              data={rows.filter(({ code, customerName, address }) => matches(code, customerName, address))}
              ListEmptyComponent={
                <Empty title={search ? 'No container matches' : 'No containers on sites'} />
              }
              renderItem={({ item }) => <ContainerRow container={item} selected={item.id === container} />}
            />
          )}
        </QueryView>
      ) : (
        <FlatList
          {...LIST}
          data={trucks.filter(({ name, driverName }) => matches(name, driverName))}
          ListEmptyComponent={
            <Empty title="No truck matches" message="Clear the search or the filter above." />
          }
          renderItem={({ item }) => (
            <TruckRow
              id={item.id}
              state={item.state}
              title={dotted(item.name, item.driverName)}
              subtitle={doing(item)}
            />
          )}
        />
      )}
    </>
  );
}

// Positions come twice a second, and change the words of very few rows.
const TruckRow = memo(function TruckRow(props: {
  id: string;
  state: TruckState;
  title: string;
  subtitle: string;
}) {
  const { id, state, ...texts } = props;
  const setParams = useSetParams();
  return (
    <ListRow {...texts} trailing={<Badge {...STATES[state]} />} onPress={() => setParams({ truck: id })} />
  );
});

const ContainerRow = memo(function ContainerRow({
  container,
  selected,
}: {
  container: MapContainer;
  selected: boolean;
}) {
  const { id, code, size, customerName, address } = container;
  const setParams = useSetParams();
  return (
    <ListRow
      title={`${code} · ${size} yd`}
      subtitle={`${customerName}, ${address}`}
      trailing={<FillBadge {...container} />}
      selected={selected}
      onPress={() => setParams({ container: id })}
      actions={<IconButton icon={ChevronRight} label={`Open container ${code}`} to={`/containers/${id}`} />}
    />
  );
});
