import { count } from '@haulyard/core/company/format';
import { containersApi, type SiteStock } from '@haulyard/core/containers/api';
import { siteName } from '@haulyard/core/customers/site';
import { type ReactNode, useMemo, useState } from 'react';
import { useApi, useMe } from '../api';
import { MapView } from '../maps';
import type { MapMarker } from '../maps/map-types';
import { go } from '../navigation';
import { SizeChips, useSizeFilter } from '../records/lists';
import { Dialog, List, ListRow, QueryView, Spacer, Text } from '../ui';
import { Filters } from './Filters';

type Held = SiteStock['held'][number];

const nameOf = ({ code, size }: Held): string => code ?? `${size} yd`;
const open = ({ containerId, rentalId }: Held): void =>
  go(containerId ? `/containers/${containerId}` : `/rentals/${rentalId}`);

export function ContainerMap(): ReactNode {
  const { yard } = useMe().company;
  const sites = useApi(containersApi.onSites, { size: useSizeFilter() }, { keepPrevious: true });
  const [chosen, setChosen] = useState<SiteStock>();
  const markers = useMemo(
    (): MapMarker[] => [
      ...(yard ? [{ id: 'yard', kind: 'yard', point: yard, caption: 'Yard' } as const] : []),
      ...(sites.data ?? []).map(({ id, lat, lon, held }): MapMarker => ({
        id,
        kind: 'container',
        tone: 'violet',
        point: { lat, lon },
        label: held.length > 1 ? `×${held.length}` : String(held[0]!.size),
        caption: held.slice(0, 3).map(nameOf).join(', '),
      })),
    ],
    [sites.data, yard],
  );
  const press = ({ id }: MapMarker): void => {
    const site = sites.data?.find((one) => one.id === id);
    if (site?.held.length === 1) open(site.held[0]!);
    else setChosen(site);
  };
  const row = (held: Held): ReactNode => (
    <ListRow
      key={held.containerId ?? held.rentalId}
      title={held.code ?? 'No number'}
      trailing={`${held.size} yd`}
      onPress={() => {
        setChosen(undefined);
        open(held);
      }}
    />
  );
  return (
    <>
      <Filters>
        <SizeChips />
        <Spacer />
        {sites.data && (
          <Text muted>
            {count(sites.data.flatMap(({ held }) => held).length, 'container')} on{' '}
            {count(sites.data.length, 'site')}
          </Text>
        )}
      </Filters>
      <QueryView query={sites}>
        {() => <MapView label="Containers on sites" markers={markers} onMarkerPress={press} />}
      </QueryView>
      {chosen && (
        <Dialog title={siteName(chosen)} onClose={() => setChosen(undefined)}>
          <List>{chosen.held.map(row)}</List>
        </Dialog>
      )}
    </>
  );
}
