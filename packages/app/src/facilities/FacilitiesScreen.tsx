import { weekdayOf } from '@haulyard/core/calendar/dates';
import { facilitiesApi, type Facility, FACILITY_KIND_NAMES } from '@haulyard/core/facilities/api';
import Factory from 'lucide-react-native/icons/factory';
import type { ReactNode } from 'react';
import { useApi, useToday } from '../api';
import { ExportButton } from '../exports/ExportButton';
import { AddButton, archivedLast, dotted, useFlag } from '../records/lists';
import { archivedBadge } from '../records/RecordPage';
import { Empty, Page, QueryView, Table } from '../ui';
import { FacilityDialog } from './FacilityDialog';
import { useHoursText } from './useHoursText';

const kindOf = ({ kind }: Facility): string => FACILITY_KIND_NAMES[kind];
const takes = ({ rates }: Facility): string => rates.map(({ material }) => material).join(', ') || 'Anything';

export function FacilitiesScreen(): ReactNode {
  const facilities = useApi(facilitiesApi.list, {});
  const hoursText = useHoursText();
  const weekday = weekdayOf(useToday());
  const [adding, setAdding] = useFlag('add');
  return (
    <Page
      fill
      title="Facilities"
      actions={
        <>
          <ExportButton list="facilities" />
          <AddButton kind="main" title="Add facility" />
        </>
      }
    >
      <QueryView query={facilities}>
        {(rows) => (
          <Table
            fill
            label="Facilities"
            rows={archivedLast(rows)}
            to={({ id }) => `/facilities/${id}`}
            columns={[
              { title: 'Name', flex: 2, cell: ({ name }) => name, sortBy: ({ name }) => name },
              { title: 'Kind', width: 130, cell: kindOf, sortBy: kindOf },
              { title: 'Address', flex: 2, muted: true, cell: ({ address }) => address },
              { title: 'Takes', flex: 3, muted: true, cell: takes },
              {
                title: 'Hours today',
                width: 170,
                cell: (facility) => archivedBadge(facility) ?? hoursText(facility, weekday),
              },
            ]}
            phone={(facility) => ({
              title: facility.name,
              subtitle: dotted(kindOf(facility), hoursText(facility, weekday)),
              trailing: archivedBadge(facility),
            })}
            empty={
              <Empty
                icon={Factory}
                title="No facilities yet"
                message="Add the landfills, transfer stations and recyclers where your trucks tip. Drivers pick one on each ticket."
                action={<AddButton title="Add your first facility" />}
              />
            }
          />
        )}
      </QueryView>
      {adding && <FacilityDialog onClose={() => setAdding(false)} />}
    </Page>
  );
}
