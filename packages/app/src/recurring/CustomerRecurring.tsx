import { siteName } from '@haulyard/core/customers/site';
import { jobName } from '@haulyard/core/orders/service';
import { recurringApi } from '@haulyard/core/recurring/api';
import { patternText } from '@haulyard/core/recurring/pattern';
import type { ReactNode } from 'react';
import { usePages } from '../api';
import { AddButton, dotted, PagedRows, useFlag } from '../records/lists';
import { ListRow, Section } from '../ui';
import { RecurringDialog } from './RecurringDialog';
import { ServiceBadge } from './ServiceBadge';

export function CustomerRecurring({ customerId }: { customerId: string }): ReactNode {
  const services = usePages(recurringApi.list, { customerId, limit: 10 });
  const [adding, setAdding] = useFlag('add');
  return (
    <Section title="Recurring service" actions={<AddButton title="New service" />}>
      <PagedRows pages={services} empty="None.">
        {(service) => (
          <ListRow
            key={service.id}
            to={`/recurring/${service.id}`}
            title={siteName(service.site)}
            subtitle={dotted(jobName(service), patternText(service.pattern))}
            trailing={<ServiceBadge service={service} />}
          />
        )}
      </PagedRows>
      {adding && <RecurringDialog customerId={customerId} onClose={() => setAdding(false)} />}
    </Section>
  );
}
