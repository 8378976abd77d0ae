import { siteName } from '@haulyard/core/customers/site';
import { ordersApi } from '@haulyard/core/orders/api';
import { jobName } from '@haulyard/core/orders/service';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import type { ReactNode } from 'react';
import { useFormat, usePages, useToday } from '../api';
import { StatusBadge } from '../orders/StatusBadge';
import { dotted } from '../records/lists';
import { Empty, QueryView, Table } from '../ui';

export function CustomerOrders({ customerId }: { customerId: string }): ReactNode {
  const orders = usePages(ordersApi.list, { customerId });
  const format = useFormat();
  const today = useToday();
  return (
    <QueryView query={orders}>
      {(rows) => (
        <Table
          label="Orders"
          rows={rows}
          more={orders}
          to={({ id }) => `/orders/${id}`}
          columns={[
            { title: 'Order', width: 80, mono: true, cell: ({ number }) => number },
            { title: 'Date', width: 120, cell: ({ requestedDate }) => format.day(requestedDate, today) },
            { title: 'Job', flex: 2, cell: jobName },
            { title: 'Site', flex: 3, muted: true, cell: ({ site }) => siteName(site) },
            { title: 'PO', mono: true, muted: true, cell: ({ poNumber }) => poNumber },
            { title: 'Status', width: 110, cell: ({ status }) => <StatusBadge status={status} /> },
            {
              title: 'Price',
              width: 100,
              align: 'right',
              cell: ({ quote }) => quote && format.money(quote.price),
            },
          ]}
          phone={(order) => ({
            title: jobName(order),
            subtitle: dotted(format.day(order.requestedDate, today), siteName(order.site)),
            trailing: <StatusBadge status={order.status} />,
          })}
          empty={
            <Empty icon={ClipboardList} title="No orders yet" message="Take their first with New order." />
          }
        />
      )}
    </QueryView>
  );
}
