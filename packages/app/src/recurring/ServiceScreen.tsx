import { addDays } from '@haulyard/core/calendar/dates';
import type { OutputOf } from '@haulyard/core/contract/endpoint';
import { jobName } from '@haulyard/core/orders/service';
import { WINDOW_NAMES } from '@haulyard/core/orders/window';
import { recurringApi } from '@haulyard/core/recurring/api';
import { patternText } from '@haulyard/core/recurring/pattern';
import { hasEnded, ON_HOLIDAY_NAMES } from '@haulyard/core/recurring/visits';
import { type ReactNode, useState } from 'react';
import { useAction, useApi, useFormat, useToday } from '../api';
import { History } from '../audit/History';
import { useParams } from '../navigation';
import { dotted } from '../records/lists';
import { RecordPage } from '../records/RecordPage';
import { OrderRows } from '../rentals/OrderRows';
import { Banner, Button, Details, Link, Menu, Page } from '../ui';
import { Pauses } from './Pauses';
import { RecurringDialog } from './RecurringDialog';
import { ServiceBadge } from './ServiceBadge';

export function ServiceScreen(): ReactNode {
  const { id } = useParams<{ id: string }>();
  return (
    <RecordPage noun="Recurring service" query={useApi(recurringApi.get, { id })}>
      {(service) => <ServicePage {...service} />}
    </RecordPage>
  );
}

function ServicePage({ orders, ...service }: OutputOf<typeof recurringApi.get>): ReactNode {
  const { id, site, nextOn, endsOn, problem } = service;
  const format = useFormat();
  const today = useToday();
  const [editing, setEditing] = useState(false);
  const end = useAction(recurringApi.update, {
    confirm: {
      title: 'End this service now?',
      message:
        'Its orders from today on are cancelled, unless they have started. The container stays until you book its pickup. To end it on a later day, edit it.',
      action: 'End service',
      danger: true,
    },
    done: 'Service ended',
  });
  const ended = hasEnded(service, today);
  return (
    <Page
      title={jobName(service)}
      subtitle={patternText(service.pattern)}
      actions={
        <>
          <Button title="Edit" onPress={() => setEditing(true)} />
          <Menu
            items={[
              !ended && {
                label: 'End service',
                danger: true,
                onPress: () => void end.run({ id, endsOn: addDays(today, -1) }),
              },
            ]}
          />
        </>
      }
    >
      {problem && !ended ? (
        <Banner tone="red" title="No new orders are being made">
          {problem}
        </Banner>
      ) : null}
      <Details
        items={{
          Status: <ServiceBadge service={service} />,
          Customer: <Link to={`/customers/${service.customerId}`}>{service.customerName}</Link>,
          Site: dotted(site.label, site.address),
          Material: service.material,
          'Next visit': nextOn && dotted(format.day(nextOn, today), WINDOW_NAMES[service.window]),
          Truck: service.truckName ?? 'Left unassigned',
          Starts: format.date(service.startsOn),
          Ends: endsOn && format.date(endsOn),
          'On a holiday': ON_HOLIDAY_NAMES[service.onHoliday],
          'PO number': service.poNumber,
          Notes: service.notes,
        }}
      />
      {!ended && <Pauses service={service} />}
      <OrderRows orders={orders} />
      <History recordId={id} />
      {editing && <RecurringDialog service={service} onClose={() => setEditing(false)} />}
    </Page>
  );
}
