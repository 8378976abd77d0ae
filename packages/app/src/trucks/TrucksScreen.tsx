import { trucksApi } from '@haulyard/core/trucks/api';
import TruckIcon from 'lucide-react-native/icons/truck';
import type { ReactNode } from 'react';
import { useApi } from '../api';
import { ExportButton } from '../exports/ExportButton';
import { AddButton, archivedLast, dotted, useFlag } from '../records/lists';
import { archivedBadge } from '../records/RecordPage';
import { Empty, Page, QueryView, Table } from '../ui';
import { TruckDialog } from './TruckDialog';
import { useTruckFacts } from './useTruckFacts';

export function TrucksScreen(): ReactNode {
  const trucks = useApi(trucksApi.list, {});
  const facts = useTruckFacts();
  const [adding, setAdding] = useFlag('add');
  return (
    <Page
      fill
      title="Trucks"
      actions={
        <>
          <ExportButton list="trucks" />
          <AddButton kind="main" title="Add truck" />
        </>
      }
    >
      <QueryView query={trucks}>
        {(rows) => (
          <Table
            fill
            label="Trucks"
            rows={archivedLast(rows)}
            to={({ id }) => `/trucks/${id}`}
            columns={[
              { title: 'Name', flex: 2, cell: ({ name }) => name, sortBy: ({ name }) => name },
              { title: 'Plate', mono: true, cell: ({ plate }) => plate },
              { title: 'Usual driver', flex: 2, cell: facts.driver, sortBy: facts.driver },
              { title: 'Carries', flex: 2, muted: true, cell: facts.sizes },
              { title: 'Height', align: 'right', cell: facts.height },
              { title: 'Loaded weight', width: 130, align: 'right', cell: facts.weight },
              rows.some(({ archived }) => archived) && { title: 'Status', width: 100, cell: archivedBadge },
            ]}
            phone={(truck) => ({
              title: truck.name,
              subtitle: dotted(truck.plate, facts.driver(truck)),
              trailing: archivedBadge(truck),
            })}
            empty={
              <Empty
                icon={TruckIcon}
                title="No trucks — add a truck"
                message="Each truck gets a lane on the dispatch board."
                action={<AddButton title="Add your first truck" />}
              />
            }
          />
        )}
      </QueryView>
      {adding && <TruckDialog onClose={() => setAdding(false)} />}
    </Page>
  );
}
