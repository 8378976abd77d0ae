import { siteName } from '@haulyard/core/customers/site';
import { jobName } from '@haulyard/core/orders/service';
import { recurringApi } from '@haulyard/core/recurring/api';
import { patternText } from '@haulyard/core/recurring/pattern';
import { DAYS_AHEAD } from '@haulyard/core/recurring/visits';
import CalendarOff from 'lucide-react-native/icons/calendar-off';
import Repeat from 'lucide-react-native/icons/repeat';
import type { ReactNode } from 'react';
import { useFormat, usePages, useToday } from '../api';
import { ExportButton } from '../exports/ExportButton';
import { AddButton, dotted, useFlag } from '../records/lists';
import { Button, Empty, Page, QueryView, Spacer, Table, Tabs } from '../ui';
import { RecurringDialog } from './RecurringDialog';
import { ServiceBadge } from './ServiceBadge';

const VIEWS = [
  { value: false, label: 'Current' },
  { value: true, label: 'Ended' },
];

export function RecurringScreen(): ReactNode {
  const format = useFormat();
  const today = useToday();
  const [ended, setEnded] = useFlag('ended');
  const [adding, setAdding] = useFlag('add');
  const shown = { ended };
  const services = usePages(recurringApi.list, shown);
  return (
    <Page
      fill
      title="Recurring"
      actions={
        <>
          <ExportButton list="recurring" filter={shown} />
          <AddButton kind="main" title="New service" />
        </>
      }
      toolbar={
        <>
          <Tabs label="Recurring services" options={VIEWS} value={ended} onChange={setEnded} />
          <Spacer />
          <Button kind="quiet" icon={CalendarOff} title="Holidays" to="/recurring/holidays" />
        </>
      }
    >
      <QueryView query={services}>
        {(rows) => (
          <Table
            fill
            label="Recurring services"
            rows={rows}
            more={services}
            to={({ id }) => `/recurring/${id}`}
            columns={[
              { title: 'Customer', flex: 3, cell: ({ customerName }) => customerName },
              { title: 'Site', flex: 4, muted: true, cell: ({ site }) => siteName(site) },
              { title: 'Job', flex: 3, cell: jobName },
              { title: 'Repeats', flex: 4, cell: ({ pattern }) => patternText(pattern) },
              { title: 'Next visit', width: 110, cell: ({ nextOn }) => nextOn && format.day(nextOn, today) },
              { title: 'Truck', width: 100, muted: true, cell: ({ truckName }) => truckName },
              { title: 'Status', width: 90, cell: (service) => <ServiceBadge service={service} /> },
            ]}
            phone={(service) => ({
              title: service.customerName,
              subtitle: dotted(jobName(service), patternText(service.pattern), siteName(service.site)),
              trailing: <ServiceBadge service={service} />,
            })}
            empty={
              <Empty
                icon={Repeat}
                title={ended ? 'No services have ended' : 'No recurring services yet'}
                message={`Set a timetable once, and its orders appear on the board ${DAYS_AHEAD} days ahead.`}
                action={!ended && <AddButton title="Start your first service" />}
              />
            }
          />
        )}
      </QueryView>
      {adding && <RecurringDialog onClose={() => setAdding(false)} />}
    </Page>
  );
}
