import { siteName } from '@haulyard/core/customers/site';
import { type Order, ordersApi } from '@haulyard/core/orders/api';
import { ENDED, OPEN } from '@haulyard/core/orders/lifecycle';
import { jobName } from '@haulyard/core/orders/service';
import { rentalsApi } from '@haulyard/core/rentals/api';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { type Pages, useFormat, usePages, useToday } from '../api';
import { StatusBadge } from '../orders/StatusBadge';
import { PagedRows } from '../records/lists';
import { Button, Columns, Empty, ListRow, QueryView, Section, Stack, useTheme } from '../ui';
import { ContainerCard } from './ContainerCard';
import { CreditHold, useOwnCustomer } from './own-account';
import { PortalPage } from './PortalPage';

export function MyOrdersScreen(): ReactNode {
  const { wide } = useTheme();
  const containers = usePages(rentalsApi.list, {});
  const open = usePages(ordersApi.list, { status: [...OPEN], direction: 'asc', limit: 10 });
  const past = usePages(ordersApi.list, { status: [...ENDED], limit: 10 });
  const newOrder = !useOwnCustomer()?.creditHold && (
    <Button kind="main" icon={Plus} title="New order" to="/orders/new" />
  );
  return (
    <PortalPage title="Orders" {...(wide ? { actions: newOrder } : { footer: newOrder })}>
      <CreditHold />
      <QueryView query={containers}>
        {(rentals) => (
          <Columns min={420} gap={24}>
            {rentals.length > 0 && (
              <Section title="My containers">
                <PagedRows pages={containers} empty="">
                  {(rental) => <ContainerCard key={rental.id} rental={rental} />}
                </PagedRows>
              </Section>
            )}
            <Stack gap={24}>
              <Orders title="Upcoming" orders={open} />
              <Orders title="Past orders" orders={past} />
              {[rentals, open.data, past.data].every((items) => items?.length === 0) && (
                <Empty
                  icon={ClipboardList}
                  title="No orders yet — create your first order"
                  message="Once a container is delivered, you can swap it or have it picked up from here."
                />
              )}
            </Stack>
          </Columns>
        )}
      </QueryView>
    </PortalPage>
  );
}

function Orders({ title, orders }: { title: string; orders: Pages<typeof ordersApi.list> }): ReactNode {
  const format = useFormat();
  const today = useToday();
  const row = (order: Order): ReactNode => (
    <ListRow
      key={order.id}
      to={`/orders/${order.id}`}
      title={jobName(order)}
      subtitle={`${format.day(order.requestedDate, today)} · ${siteName(order.site)}`}
      trailing={<StatusBadge status={order.status} />}
    />
  );
  return (
    orders.data?.length !== 0 && (
      <Section title={title}>
        <PagedRows pages={orders} empty="">
          {row}
        </PagedRows>
      </Section>
    )
  );
}
