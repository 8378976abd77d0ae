import { count } from '@haulyard/core/company/format';
import { customersApi } from '@haulyard/core/customers/api';
import Users from 'lucide-react-native/icons/users';
import type { ReactNode } from 'react';
import { usePages } from '../api';
import { ExportButton } from '../exports/ExportButton';
import { SearchField } from '../forms';
import { AddButton, dotted, FlagChip, useFlag, useSearch } from '../records/lists';
import { Button, Empty, Page, QueryView, Row, Table } from '../ui';
import { CustomerDialog } from './CustomerDialog';
import { standingBadge } from './standing';

export function CustomersScreen(): ReactNode {
  const [q, search] = useSearch();
  const [archived] = useFlag('archived');
  const [creditHold] = useFlag('hold');
  const [adding, setAdding] = useFlag('add');
  const shown = { q, archived, creditHold };
  const customers = usePages(customersApi.list, shown, { persist: !q });
  const empty =
    q || archived || creditHold ? (
      <Empty icon={Users} title="No customers match" message="Try another word, or turn a filter off." />
    ) : (
      <Empty
        icon={Users}
        title="No customers yet"
        message="Add one here, or as you take their first order."
        action={
          <Row>
            <AddButton title="Add your first customer" />
            <Button kind="quiet" title="Import" to="/import" />
          </Row>
        }
      />
    );
  return (
    <Page
      fill
      title="Customers"
      actions={
        <>
          <ExportButton list="customers" filter={shown} />
          <AddButton kind="main" title="Add customer" />
        </>
      }
      toolbar={
        <>
          <SearchField label="Name, email or phone" {...search} />
          <FlagChip name="hold" label="On credit hold" />
          <FlagChip name="archived" label="Archived" />
        </>
      }
    >
      <QueryView query={customers}>
        {(rows) => (
          <Table
            fill
            label="Customers"
            rows={rows}
            more={customers}
            to={({ id }) => `/customers/${id}`}
            columns={[
              { title: 'Name', flex: 2, cell: ({ name }) => name },
              { title: 'Billing email', flex: 2, muted: true, cell: ({ billingEmail }) => billingEmail },
              { title: 'Phone', width: 160, muted: true, cell: ({ phone }) => phone },
              { title: 'Standing', width: 120, cell: standingBadge },
              { title: 'Sites', width: 80, align: 'right', cell: ({ siteCount }) => siteCount },
              {
                title: 'Containers out',
                width: 130,
                align: 'right',
                cell: ({ containersOut }) => containersOut,
              },
            ]}
            phone={(customer) => ({
              title: customer.name,
              subtitle: dotted(
                customer.phone,
                count(customer.siteCount, 'site'),
                customer.containersOut > 0 && `${customer.containersOut} out`,
              ),
              trailing: standingBadge(customer),
            })}
            empty={empty}
          />
        )}
      </QueryView>
      {adding && <CustomerDialog onClose={() => setAdding(false)} />}
    </Page>
  );
}
