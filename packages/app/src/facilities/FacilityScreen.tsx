import { facilitiesApi, FACILITY_KIND_NAMES } from '@haulyard/core/facilities/api';
import { WEEKDAY_NAMES } from '@haulyard/core/recurring/pattern';
import { type ReactNode, useState } from 'react';
import { useApi, useFormat } from '../api';
import { History } from '../audit/History';
import { MapView } from '../maps';
import { useParams } from '../navigation';
import { archivedBadge, oneOf, RecordActions, RecordPage } from '../records/RecordPage';
import { Details, Page, Section, Table, Text } from '../ui';
import { FacilityDialog } from './FacilityDialog';
import { useHoursText } from './useHoursText';

export function FacilityScreen(): ReactNode {
  const { id } = useParams<{ id: string }>();
  const query = oneOf(useApi(facilitiesApi.list, {}), id);
  const format = useFormat();
  const hoursText = useHoursText();
  const [editing, setEditing] = useState(false);
  return (
    <RecordPage noun="Facility" query={query}>
      {(facility) => (
        <Page
          title={facility.name}
          badge={archivedBadge(facility)}
          actions={
            <RecordActions
              api={facilitiesApi}
              record={facility}
              name={facility.name}
              onEdit={() => setEditing(true)}
            />
          }
        >
          <MapView height={180} focus={facility} markers={[{ id, kind: 'facility', point: facility }]} />
          <Details
            items={{
              Kind: FACILITY_KIND_NAMES[facility.kind],
              Address: facility.address,
              Diverts: facility.diversionPct && `${facility.diversionPct}% of mixed loads`,
              'Landfill cover': facility.coverPct && `${facility.coverPct} of those points`,
            }}
          />
          <Section title="Tipping rates">
            <Table
              label="Tipping rates"
              rows={facility.rates}
              keyOf={({ material }) => material}
              columns={[
                { title: 'Material', flex: 2, cell: ({ material }) => material },
                { title: 'A ton', align: 'right', cell: ({ perTon }) => format.money(perTon) },
                { title: 'Minimum', align: 'right', cell: ({ minimum }) => format.money(minimum) },
              ]}
              empty={<Text muted>It takes any material. Add rates to see what each load costs.</Text>}
            />
          </Section>
          <Section title="Hours">
            <Details
              items={Object.fromEntries(
                WEEKDAY_NAMES.map((day, index) => [day, hoursText(facility, index + 1)]),
              )}
            />
          </Section>
          <History recordId={id} />
          {editing && <FacilityDialog facility={facility} onClose={() => setEditing(false)} />}
        </Page>
      )}
    </RecordPage>
  );
}
