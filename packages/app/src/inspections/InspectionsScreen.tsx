import { inspectionsApi } from '@haulyard/core/inspections/api';
import { type Inspection, INSPECTION_NAMES, PART_NAMES } from '@haulyard/core/inspections/inspection';
import { trucksApi } from '@haulyard/core/trucks/api';
import ClipboardCheck from 'lucide-react-native/icons/clipboard-check';
import type { ReactNode } from 'react';
import { useApi, useFormat, usePages } from '../api';
import { ExportButton } from '../exports/ExportButton';
import { SelectField } from '../forms';
import { useParams, useSetParams } from '../navigation';
import { Chip, Empty, Page, QueryView, Table } from '../ui';
import { VerdictBadge } from './VerdictBadge';

const partsOf = ({ defects }: Inspection): string => defects.map(({ part }) => PART_NAMES[part]).join('; ');

export function InspectionsScreen(): ReactNode {
  const format = useFormat();
  const { truckId, show } = useParams();
  const setParams = useSetParams();
  const needsRepair = show === 'open';
  const shown = { truckId, needsRepair };
  const inspections = usePages(inspectionsApi.list, shown);
  const trucks = useApi(trucksApi.list, {}).data ?? [];
  const toolbar = (
    <>
      <SelectField<string | undefined>
        hideLabel
        label="Truck"
        width={180}
        options={[
          { value: undefined, label: 'All trucks' },
          ...trucks.map(({ id, name }) => ({ value: id, label: name })),
        ]}
        value={truckId}
        onChange={(id) => setParams({ truckId: id })}
      />
      <Chip
        label="Open defects"
        tone="amber"
        count={inspections.firstPage?.openDefects}
        selected={needsRepair}
        onPress={() => setParams({ show: needsRepair ? undefined : 'open' })}
      />
    </>
  );
  return (
    <Page
      fill
      title="Inspections"
      toolbar={toolbar}
      actions={<ExportButton list="inspections" filter={shown} />}
    >
      <QueryView query={inspections}>
        {(rows) => (
          <Table
            fill
            label="Inspections"
            rows={rows}
            more={inspections}
            to={({ id }) => `/inspections/${id}`}
            columns={[
              { title: 'When', width: 180, cell: ({ at }) => format.dateTime(at) },
              { title: 'Truck', cell: ({ truckName }) => truckName },
              { title: 'Result', width: 140, cell: (row) => <VerdictBadge inspection={row} /> },
              { title: 'Defects', flex: 2, cell: partsOf },
              { title: 'Kind', width: 90, cell: ({ kind }) => INSPECTION_NAMES[kind] },
              { title: 'Driver', cell: ({ driverName }) => driverName },
              {
                title: 'Odometer',
                width: 100,
                align: 'right',
                cell: ({ odometer }) => odometer !== null && format.number(odometer),
              },
            ]}
            phone={(row) => ({
              title: `${row.truckName} · ${INSPECTION_NAMES[row.kind]}`,
              subtitle: `${format.dateTime(row.at)} · ${partsOf(row) || row.driverName}`,
              trailing: <VerdictBadge inspection={row} />,
            })}
            empty={
              <Empty
                icon={ClipboardCheck}
                title={needsRepair ? 'Nothing needs a repair' : 'No inspections yet'}
                message="Drivers inspect their truck in the app, before and after each shift."
              />
            }
          />
        )}
      </QueryView>
    </Page>
  );
}
