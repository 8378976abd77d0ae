import { siteName } from '@haulyard/core/customers/site';
import { ordersApi } from '@haulyard/core/orders/api';
import { jobName } from '@haulyard/core/orders/service';
import { WINDOW_NAMES } from '@haulyard/core/orders/window';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import type { ReactNode } from 'react';
import { useFormat, usePages, useToday } from '../api';
import { ExportButton } from '../exports/ExportButton';
import { useParams, useSetParams } from '../navigation';
import { AddButton } from '../records/lists';
import { Button, Empty, Page, QueryView, Table, Text } from '../ui';
import { OrderFilters, useOrderFilter } from './OrderFilters';
import { StatusBadge } from './StatusBadge';

export function OrdersScreen(): ReactNode {
  const format = useFormat();
  const today = useToday();
  const setParams = useSetParams();
  const descending = useParams().direction !== 'asc';
  const { filter, active, clear } = useOrderFilter();
  const shown = { ...filter, direction: descending ? 'desc' : 'asc' } as const;
  const orders = usePages(ordersApi.list, shown);
  const empty =
    active > 0 ? (
      <Empty title="No orders match" action={<Button title="Clear the filters" onPress={clear} />} />
    ) : (
      <Empty
        icon={ClipboardList}
        title="No orders yet — create your first order"
        action={<Button title="Create an order" to="/orders/new" />}
      />
    );
  return (
    <Page
      fill
      title="Orders"
      toolbar={<OrderFilters />}
      actions={
        <>
          <ExportButton list="orders" filter={shown} />
          <AddButton kind="main" title="New order" to="/orders/new" />
        </>
      }
    >
      <QueryView query={orders}>
        {(rows) => (
          <Table
            fill
            label="Orders"
            {...{ rows, empty }}
            more={orders}
            to={({ id }) => `/orders/${id}`}
            sort={{ key: 'date', descending }}
            onSort={(sort) => setParams({ direction: sort.descending ? undefined : 'asc' })}
            columns={[
              { title: 'Order', width: 80, mono: true, cell: (order) => order.number },
              {
                title: 'Date',
                width: 116,
                sortKey: 'date',
                cell: (order) => format.day(order.requestedDate, today),
              },
              {
                title: 'Window',
                minor: true,
                width: 88,
                muted: true,
                cell: (order) => WINDOW_NAMES[order.window],
              },
              { title: 'Job', flex: 3, cell: jobName },
              { title: 'Customer', flex: 4, cell: (order) => order.customerName },
              { title: 'Site', flex: 4, muted: true, cell: (order) => siteName(order.site) },
              { title: 'PO', minor: true, flex: 2, mono: true, muted: true, cell: (order) => order.poNumber },
              { title: 'Truck', minor: true, flex: 2, cell: (order) => order.truckName },
              { title: 'Status', width: 100, cell: (order) => <StatusBadge status={order.status} /> },
            ]}
            phone={(order) => ({
              title: order.customerName,
              subtitle: (
                <Text variant="caption" muted lines={1}>
                  {jobName(order)} · {siteName(order.site)}
                </Text>
              ),
              trailing: (
                <>
                  <StatusBadge status={order.status} />
                  <Text variant="caption" muted>
                    {format.day(order.requestedDate, today)}
                  </Text>
                </>
              ),
            })}
          />
        )}
      </QueryView>
    </Page>
  );
}
